import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

import { Divider } from './divider';
import { Touchable } from './touchable';

interface CardProps {
  isPadded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isPadded, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (props.onPress) return <Touchable {...props} style={cardStyle} />;
  return (
    <View testID={props.testID} style={cardStyle}>
      {props.children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ style, children }: Pick<CardProps, 'style' | 'children'>): ReactElement {
  return (
    <Card style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
