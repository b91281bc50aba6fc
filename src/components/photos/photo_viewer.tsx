import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { DarkScreen } from '@/components/camera/dark_screen';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { Text } from '@/components/ui/text';
import type { ItemPhoto } from '@/sync/photos/item_photos';

import { FullPhoto } from './full_photo';

const MAX_ZOOM = 4;

interface PhotoViewerProps {
  title: string;
  /** At least one. */
  photos: ItemPhoto[];
  initialIndex: number;
}

/** Swipe to page, and pinch or double-tap to zoom. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { title, photos } = props;
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const initialIndex = Math.min(props.initialIndex, photos.length - 1);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);

  const gallery = (
    <Gallery
      ref={galleryRef}
      data={photos}
      keyExtractor={(photo) => photo.id}
      initialIndex={initialIndex}
      windowSize={3}
      maxScale={MAX_ZOOM}
      tapOnEdgeToItem={false}
      onIndexChange={setPhotoIndex}
      renderItem={(photo, index) => (
        <View
          accessible
          role="img"
          aria-label={`Photo ${index + 1} of ${title}`}
          aria-hidden={index !== photoIndex}
          style={{ width, height }}
        >
          <FullPhoto photo={photo} />
        </View>
      )}
    />
  );
  const pager = photos.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        disabled={photoIndex === 0}
        onPress={() => galleryRef.current?.setIndex(photoIndex - 1)}
      />
      <Text aria-live="polite" variant="label">{`${photoIndex + 1} of ${photos.length}`}</Text>
      <IconButton
        icon="chevron-right"
        label="Next photo"
        disabled={photoIndex === photos.length - 1}
        onPress={() => galleryRef.current?.setIndex(photoIndex + 1)}
      />
    </View>
  );

  return (
    <DarkScreen
      backdrop={gallery}
      header={<Header leading="close" title={title} />}
      footer={pager}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
