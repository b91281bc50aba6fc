import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemPhoto } from '@/sync/photos/item_photos';
import { darkColors } from '@/theme/colors';

import { PhotoImage } from './photo_image';
import { UnavailablePhoto } from './photo_placeholders';

const BLUR_RADIUS = 32;

/** The whole photo, uncropped. Its thumbnail shows while it loads, and offline. */
export function FullPhoto({ photo }: { photo: ItemPhoto }): ReactElement {
  const [loadedPhotoId, setLoadedPhotoId] = useState<string>();
  return (
    <>
      {loadedPhotoId !== photo.id && (
        <PhotoImage
          photo={photo}
          contentFit="contain"
          fallback={<UnavailablePhoto iconSize={48} />}
        />
      )}
      <PhotoImage
        photo={photo}
        variant="full"
        contentFit="contain"
        onLoad={() => setLoadedPhotoId(photo.id)}
      />
    </>
  );
}

/** The whole photo over a blurred copy that fills the rest of its parent. */
export function BackedPhoto({ photo }: { photo: ItemPhoto }): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.backdrop}>
        <PhotoImage photo={photo} contentFit="fill" blurRadius={BLUR_RADIUS} />
      </View>
      <FullPhoto photo={photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.background },
  // Dimmed, so that it never competes with the photo. A blur fades at its edges, which are cut off.
  backdrop: { position: 'absolute', inset: -BLUR_RADIUS, opacity: 0.55 },
});
