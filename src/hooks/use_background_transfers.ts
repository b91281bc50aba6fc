import { create } from 'zustand';

/** Server jobs whose outcome is announced in a toast, whichever screen is open by then. */
interface BackgroundTransfers {
  importIds: string[];
  /** Collections with a running export to Drive. */
  exportIds: string[];
  watch: (list: 'importIds' | 'exportIds', id: string) => void;
  unwatch: (list: 'importIds' | 'exportIds', id: string) => void;
}

export const useBackgroundTransfers = create<BackgroundTransfers>((set) => ({
  importIds: [],
  exportIds: [],
  watch: (list, id) => set((state) => ({ [list]: [...new Set([...state[list], id])] })),
  unwatch: (list, id) => set((state) => ({ [list]: state[list].filter((other) => other !== id) })),
}));
