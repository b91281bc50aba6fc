import { createSelectionStore } from './selection_store';

describe('createSelectionStore', () => {
  it('activates selection mode on the first toggle', () => {
    const store = createSelectionStore();

    store.getState().toggle('a');

    expect(store.getState()).toMatchObject({ isActive: true, itemIds: new Set(['a']) });
  });

  it('stays active when the last item is deselected', () => {
    const store = createSelectionStore();
    store.getState().select(['a']);

    store.getState().toggle('a');

    expect(store.getState()).toMatchObject({ isActive: true, itemIds: new Set() });
  });

  it('clears the selection on exit', () => {
    const store = createSelectionStore();
    store.getState().select(['a', 'b']);

    store.getState().exit();

    expect(store.getState()).toMatchObject({ isActive: false, itemIds: new Set() });
  });
});
