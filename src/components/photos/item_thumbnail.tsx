import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { useItemPhotos, type PhotoOwner } from '@/hooks/use_item_photos';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import type { Collection } from '@domain/model';

import { PhotoImage } from './photo_image';
import { UploadWarningBadge } from './photo_placeholders';

const TILE_GLYPH_SIZE = 96;

interface ItemThumbnailProps {
  item: PhotoOwner;
  collection: Pick<Collection, 'color' | 'icon'>;
  /** Without a size, the thumbnail is a square as wide as its parent, with square corners. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The item's cover photo, or the collection's icon on its tint. */
export function ItemThumbnail({ item, collection, size, style }: ItemThumbnailProps): ReactElement {
  const photos = useItemPhotos(item);
  const [cover] = photos;
  const { color, icon } = collection;
  const backgroundColor = useTheme().collectionColors[color].tint;
  const frame = size ? { width: size, height: size, borderRadius: radius.control } : styles.tile;
  const glyph = <CollectionGlyph color={color} icon={icon} size={size ?? TILE_GLYPH_SIZE} />;
  return (
    <View style={[styles.thumbnail, { backgroundColor }, frame, style]}>
      {cover ? <PhotoImage photo={cover} fallback={glyph} /> : glyph}
      {photos.some((photo) => photo.uploadErrorCode) && <UploadWarningBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tile: { width: '100%', aspectRatio: 1 },
});
