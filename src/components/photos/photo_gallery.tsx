import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { useItemPhotos, type PhotoOwner } from '@/hooks/use_item_photos';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';
import type { Collection, Item } from '@domain/model';

import { BackedPhoto } from './full_photo';
import { ItemThumbnail } from './item_thumbnail';
import { UploadWarningBadge } from './photo_placeholders';
import { UploadFailureNotice } from './upload_failure';

const PHOTO_ASPECT_RATIO = 6 / 5;

interface PhotoGalleryProps {
  item: PhotoOwner & Pick<Item, 'collectionId'>;
  collection: Pick<Collection, 'color' | 'icon'>;
}

/** The item's photos as pages, each uncropped over a blurred copy. A tap opens the viewer. */
export function PhotoGallery({ item, collection }: PhotoGalleryProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const photos = useItemPhotos(item);
  const [width, setWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.min(scrolledIndex, photos.length - 1);

  if (photos.length === 0) {
    return <ItemThumbnail item={item} collection={collection} style={styles.placeholder} />;
  }

  function openViewer(photoIndex: number): void {
    const { id: itemId, collectionId } = item;
    navigation.navigate('PhotoViewer', { collectionId, itemId, photoIndex });
  }

  return (
    <View style={styles.gallery}>
      <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setScrolledIndex(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))
          }
          renderItem={({ item: photo, index }) => (
            <Touchable
              aria-label={`View photo ${index + 1} of ${photos.length}`}
              style={{ width, height: width / PHOTO_ASPECT_RATIO }}
              onPress={() => openViewer(index)}
            >
              <BackedPhoto photo={photo} />
              {photo.uploadErrorCode ? <UploadWarningBadge /> : null}
            </Touchable>
          )}
        />
      </View>
      {photos.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
      <UploadFailureNotice photos={photos} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gallery: { gap: spacing.sm },
  placeholder: { aspectRatio: 5 / 2, borderRadius: radius.card },
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  currentDot: { width: 18, backgroundColor: colors.primary },
}));
