import type { ViewStyle } from 'react-native';

import { useBottomInset } from '@/components/ui/use_bottom_inset';
import { spacing } from '@/theme/tokens';

/** The content padding of a list that fills a screen without a floating action. */
export function useListPadding(): ViewStyle {
  return { paddingHorizontal: spacing.lg, paddingBottom: useBottomInset() + spacing.xl };
}
