import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { COLLECTION_ICON_NAMES } from '@domain/collection_icons';
import { COLLECTION_COLORS, COLLECTION_ICONS } from '@domain/model';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { FieldFrame } from '@/components/ui/field_frame';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createStyles } from '@/theme/create_styles';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { CollectionCover } from './collection_cover';
import type { CollectionForm } from './collection_form';

export function AppearancePicker({ control }: { control: Control<CollectionForm> }): ReactElement {
  const styles = useStyles();
  const { colors, collectionColors } = useTheme();
  const colorField = useController({ control, name: 'color' }).field;
  const iconField = useController({ control, name: 'icon' }).field;
  const palette = collectionColors[colorField.value];

  return (
    <FieldFrame label="Colour and icon">
      <Card>
        <CollectionCover color={colorField.value} icon={iconField.value} />
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {COLLECTION_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={color}
              aria-checked={color === colorField.value}
              style={styles.cell}
              onPress={() => colorField.onChange(color)}
            >
              <View style={[styles.ring, color === colorField.value && styles.selectedRing]}>
                <View
                  style={[styles.swatch, { backgroundColor: collectionColors[color].accent }]}
                />
              </View>
            </Touchable>
          ))}
        </View>
        <Divider />
        <View role="radiogroup" aria-label="Icon" style={styles.grid}>
          {COLLECTION_ICONS.map((icon) => {
            const isSelected = icon === iconField.value;
            return (
              <Touchable
                key={icon}
                role="radio"
                aria-label={icon}
                aria-checked={isSelected}
                style={styles.cell}
                onPress={() => iconField.onChange(icon)}
              >
                <View style={[styles.iconTile, isSelected && { backgroundColor: palette.tint }]}>
                  <Icon
                    name={COLLECTION_ICON_NAMES[icon]}
                    tintColor={isSelected ? palette.text : colors.textSecondary}
                  />
                </View>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { width: '16.6%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 28, height: 28, borderRadius: radius.pill },
  iconTile: { padding: spacing.sm, borderRadius: radius.control, overflow: 'hidden' },
}));
