import { create } from 'zustand';

/** The number of sheets and dialogs that are open. */
export const useOpenModalCount = create(() => 0);
