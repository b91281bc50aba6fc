import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PhotoCamera } from '@/components/camera/photo_camera';
import { Text } from '@/components/ui/text';
import {
  addPhoto,
  applyPhotoEdits,
  moveId,
  removePhoto,
  type PhotoEdits,
} from '@/hooks/photo_edits';
import { useItemPhotos } from '@/hooks/use_item_photos';
import { createLocalPhoto, type ItemPhoto } from '@/sync/photos/item_photos';
import { spacing } from '@/theme/tokens';
import type { Photo } from '@domain/model';
import { MAX_PHOTOS_PER_ITEM } from '@domain/photos';

import { PhotoActionsSheet } from './photo_actions_sheet';
import { PhotoSourceTile, PhotoTile } from './photo_tiles';
import { UploadFailureNotice } from './upload_failure';
import { useLibraryPicker } from './use_library_picker';

interface PhotoStripProps {
  itemId: string;
  /** The saved item's photos; none for a new item. */
  photos: Photo[];
  /** The web image that a new item will be created with. */
  imageUrl?: string;
  edits: PhotoEdits;
  onChange(edits: PhotoEdits): void;
}

function useEditedPhotos({ itemId, photos, imageUrl, edits }: PhotoStripProps): ItemPhoto[] {
  const savedPhotos = useItemPhotos({ id: itemId, photos });
  const webPhotos = imageUrl ? [{ ...createLocalPhoto(itemId), sourceUrl: imageUrl }] : [];
  const basePhotos = [...webPhotos, ...savedPhotos];
  const baseIds = basePhotos.map((photo) => photo.id);
  return applyPhotoEdits(baseIds, edits).map(
    (id) => basePhotos.find((photo) => photo.id === id) ?? createLocalPhoto(id),
  );
}

/** The editor's photos. Nothing changes on the item until `edits` are submitted with it. */
export function PhotoStrip(props: PhotoStripProps): ReactElement {
  const { edits, onChange } = props;
  const photos = useEditedPhotos(props);
  const { pickPhotos, progressOverlay } = useLibraryPicker();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [menu, setMenu] = useState<{ photo: ItemPhoto; photoIndex: number; isOpen: boolean }>();
  const remainingCount = MAX_PHOTOS_PER_ITEM - photos.length;

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  async function addFromLibrary(): Promise<void> {
    const photoIds = await pickPhotos(remainingCount);
    if (photoIds.length > 0) onChange(photoIds.reduce(addPhoto, edits));
  }

  function movePhoto(photoId: string, targetIndex: number): void {
    const photoIds = photos.map((photo) => photo.id);
    onChange({ ...edits, orderedIds: moveId(photoIds, photoId, targetIndex) });
  }

  return (
    <View style={styles.strip}>
      <View style={styles.tiles}>
        {photos.map((photo, photoIndex) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={`Edit photo ${photoIndex + 1} of ${photos.length}`}
            isCover={photoIndex === 0 && photos.length > 1}
            onPress={() => setMenu({ photo, photoIndex, isOpen: true })}
          />
        ))}
        {remainingCount > 0 && (
          <View style={styles.sources}>
            <PhotoSourceTile icon="camera-outline" label="Camera" onPress={openCamera} />
            <PhotoSourceTile icon="image-outline" label="Library" onPress={addFromLibrary} />
          </View>
        )}
        <Text variant="caption" color="textSecondary" align="right" style={styles.count}>
          {`${photos.length} of ${MAX_PHOTOS_PER_ITEM}`}
        </Text>
      </View>
      <UploadFailureNotice photos={photos} />
      {progressOverlay}
      {menu && (
        <PhotoActionsSheet
          {...menu}
          photoCount={photos.length}
          onMove={(targetIndex) => movePhoto(menu.photo.id, targetIndex)}
          onRemove={() => onChange(removePhoto(edits, menu.photo.id))}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
      {isCameraOpen && (
        <PhotoCamera
          photos={photos}
          onPhotoTaken={(photoId) => onChange(addPhoto(edits, photoId))}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  sources: { flexDirection: 'row', gap: spacing.sm },
  count: { flexGrow: 1 },
});
