import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createSelectionStore, type SelectionStore } from '@/hooks/selection_store';
import { useServices } from '@/hooks/use_services';

interface Selection {
  selection: SelectionStore;
  isSelecting: boolean;
}

/** A screen's selection. It ends on Android's back action and when `canEdit` becomes false. */
export function useSelection(canEdit: boolean): Selection {
  const { backButton } = useServices();
  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, ({ isActive }) => isActive);

  useEffect(() => {
    if (!canEdit) selection.getState().exit();
  }, [canEdit, selection]);

  useFocusEffect(
    useCallback(() => {
      if (isSelecting) return backButton.subscribe(selection.getState().exit);
    }, [backButton, isSelecting, selection]),
  );

  return { selection, isSelecting };
}
