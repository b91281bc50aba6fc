import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

import { Divider } from './divider';
import { ListRow } from './list_row';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  /** Starts a new group. */
  hasDivider?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'children'> {
  actions: SheetAction[];
}

/** A menu that closes before it runs the chosen action. `children` appear above the actions. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View>
        {actions.map(({ label, description, hasDivider, onPress, ...rowProps }, index) => (
          <Fragment key={index}>
            {hasDivider && index > 0 && <Divider style={styles.divider} />}
            <ListRow
              {...rowProps}
              isFlush
              title={label}
              subtitle={description}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: spacing.xs } });
