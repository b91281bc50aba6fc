import { createStore, type StoreApi } from 'zustand';

export interface SelectionState {
  /** Selection mode stays active with no item selected, until `exit` is called. */
  isActive: boolean;
  itemIds: ReadonlySet<string>;
  /** Activates selection mode with exactly `itemIds` selected. */
  select: (itemIds: string[]) => void;
  toggle: (itemId: string) => void;
  exit: () => void;
}

export type SelectionStore = StoreApi<SelectionState>;

/** One store per list. Each row subscribes to its own state, so a toggle renders one row. */
export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    isActive: false,
    itemIds: new Set(),
    select: (itemIds) => set({ isActive: true, itemIds: new Set(itemIds) }),
    toggle: (itemId) => {
      const itemIds = new Set(get().itemIds);
      if (!itemIds.delete(itemId)) itemIds.add(itemId);
      set({ isActive: true, itemIds });
    },
    exit: () => set({ isActive: false, itemIds: new Set() }),
  }));
}
