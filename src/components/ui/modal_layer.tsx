import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenModalCount = create(() => 0);

/** While `isOpen`, Android's back action calls `onClose` and `ModalBackground` is hidden. */
export function useModalLayer(isOpen: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    useOpenModalCount.setState((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      subscription.remove();
      useOpenModalCount.setState((count) => count - 1);
    };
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
