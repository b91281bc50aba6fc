import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { createSelectionStore, type SelectionStore } from '@/hooks/selection_store';

interface Selection {
  selection: SelectionStore;
  isSelecting: boolean;
}

/** A screen's selection. It ends on Android's back action and when `canEdit` becomes false. */
export function useSelection(canEdit: boolean): Selection {
  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, ({ isActive }) => isActive);

  useEffect(() => {
    if (!canEdit) selection.getState().exit();
  }, [canEdit, selection]);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selection.getState().exit();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, selection]),
  );

  return { selection, isSelecting };
}
