import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenModalCount } from './open_modal_count';
import { hideToast } from './toast';
import { useBackAction } from './use_back_action';

/** While `isOpen`, Android's back action calls `onClose` and `ModalBackground` is hidden. */
export function useModalLayer(isOpen: boolean, onClose: () => void): void {
  useBackAction(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return;
    useOpenModalCount.setState((count) => count + 1);
    // A toast would cover the layer's buttons.
    hideToast();
    return () => useOpenModalCount.setState((count) => count - 1);
  }, [isOpen]);
}

/** Hides its children from screen readers while a sheet or a dialog covers them. */
export function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenModalCount((count) => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
