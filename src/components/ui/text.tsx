import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { fonts, typography } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
}

const IsNestedTextContext = createContext(false);

/** Inside another `Text`, each omitted property is inherited. */
export function Text({
  variant,
  color,
  weight,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNestedTextContext);
  const scaleLimit = variant === 'title' ? 1.5 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={isNested ? undefined : scaleLimit}
      {...textProps}
      style={[
        !isNested && [typography.body, { color: colors.text }],
        variant && typography[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
    >
      <IsNestedTextContext value>{children}</IsNestedTextContext>
    </NativeText>
  );
}
