import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLLECTION_ICON_NAMES } from '@domain/collection_icons';
import type { Collection } from '@domain/model';

import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/theme/theme';

export const COVER_HEIGHT = 118;
const SLOT_COUNT = 3;

interface CollectionCoverProps extends Pick<Collection, 'color' | 'icon'> {
  /** Up to three pictures, each of which fills its slot. */
  pictures?: ReactNode[];
}

/** A shelf of three slots. A slot without a picture shows the collection's icon in a bell jar. */
export function CollectionCover({
  color,
  icon,
  pictures = [],
}: CollectionCoverProps): ReactElement {
  const { colors, collectionColors } = useTheme();
  const palette = collectionColors[color];
  const hasPictures = pictures.length > 0;

  function renderJar(isProminent: boolean): ReactElement {
    return (
      <View
        style={[
          styles.jar,
          isProminent ? styles.largeJar : styles.smallJar,
          { borderColor: palette.accent, backgroundColor: `${colors.surface}8C` },
        ]}
      >
        <Icon
          name={COLLECTION_ICON_NAMES[icon]}
          size={isProminent ? 42 : 28}
          tintColor={palette.text}
        />
      </View>
    );
  }

  return (
    <View
      aria-hidden
      style={[styles.cover, { backgroundColor: palette.tint, borderBottomColor: palette.accent }]}
    >
      {Array.from({ length: SLOT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.slot,
            hasPictures && index > 0 && [styles.dividedSlot, { borderLeftColor: colors.surface }],
          ]}
        >
          {pictures[index] ?? renderJar(!hasPictures && index === 1)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT + 4, flexDirection: 'row', borderBottomWidth: 4 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  dividedSlot: { borderLeftWidth: 2 },
  jar: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 10,
    borderWidth: 2,
    borderBottomWidth: 0,
  },
  largeJar: { width: 84, height: 98, borderTopLeftRadius: 42, borderTopRightRadius: 42 },
  smallJar: {
    width: 60,
    height: 70,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    opacity: 0.6,
  },
});
