import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

import { useModalLayer } from './modal_layer';
import { Text } from './text';
import { IsInSheetContext } from './text_input';

const ANIMATION = { duration: 220 };
const LIST_SNAP_POINTS = ['88%'];
const SCRIM_OPACITY = 0.55;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  footer?: ReactNode;
  /** `content` scrolls and fits its content. `list` is tall, for a `BottomSheetFlatList`. */
  layout?: 'content' | 'list';
  children?: ReactNode;
}

/** A modal bottom sheet. It renders in a portal, so contexts of its screen do not reach it. */
export function Sheet(props: SheetProps): ReactElement | null {
  // The sheet stays mounted until its closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);
  useEffect(() => {
    if (props.isOpen) return Keyboard.dismiss();
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [props.isOpen]);

  useModalLayer(props.isOpen, props.onClose);
  if (!isMounted) return null;
  return (
    <Portal>
      <IsInSheetContext value>
        <SheetPanel {...props} />
      </IsInSheetContext>
    </Portal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  layout = 'content',
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1) * SCRIM_OPACITY,
  }));

  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  const heading = title ? (
    <Text role="heading" variant="heading" numberOfLines={3}>
      {title}
    </Text>
  ) : null;
  const actions = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label="Dismiss" style={styles.fill} onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enableDynamicSizing={layout === 'content'}
        snapPoints={layout === 'list' ? LIST_SNAP_POINTS : undefined}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xl}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={styles.panel}
        onClose={isOpen ? onClose : undefined}
      >
        {layout === 'content' ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, bottomPadding]}>
              {heading}
              {children}
              {actions}
            </View>
          </BottomSheetScrollView>
        ) : (
          <View style={[styles.fill, styles.content, bottomPadding]}>
            {heading}
            {children}
            {actions}
          </View>
        )}
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.lg },
  handleBar: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.track },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.xs },
}));
