import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from './dialogs';

interface UnsavedChangesGuard {
  /** Leaves without asking, after a save. `navigate` defaults to going back. */
  leave: (navigate?: () => void) => void;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the back button, a swipe or Android's back action leaves an edited form. */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  onDiscard?: () => unknown,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingRef.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    leave(navigate = () => navigation.goBack()) {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
