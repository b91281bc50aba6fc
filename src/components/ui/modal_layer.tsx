import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useServices } from '@/hooks/use_services';

import { hideToast } from './toast';

const useOpenModalCount = create(() => 0);

/** While `isOpen`, Android's back action calls `onClose` and `ModalBackground` is hidden. */
export function useModalLayer(isOpen: boolean, onClose: () => void): void {
  const { backButton } = useServices();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    useOpenModalCount.setState((count) => count + 1);
    // A toast would cover the layer's buttons.
    hideToast();
    const unsubscribe = backButton.subscribe(() => close());
    return () => {
      unsubscribe();
      useOpenModalCount.setState((count) => count - 1);
    };
  }, [isOpen, backButton]);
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
