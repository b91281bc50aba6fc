import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeError } from '@/api/error_messages';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { confirm } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon_button';
import { ListRow } from '@/components/ui/list_row';
import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import type { UnsentPhoto } from '@/database/schema/photos';
import { getPhotoAccess, usePhotoStore } from '@/hooks/photo_store';
import { useFormatters } from '@/hooks/use_formatters';
import { useItem } from '@/hooks/use_items';
import { createLocalPhoto } from '@/sync/photos/item_photos';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

import { PhotoImage } from './photo_image';
import { UnavailablePhoto, UploadWarningBadge } from './photo_placeholders';
import { describeUploadFailure, retryUploads } from './upload_failure';

const MAX_LISTED_PHOTOS = 20;

async function discardPhoto(photoId: string): Promise<void> {
  const isConfirmed = await confirm({
    title: 'Discard this photo?',
    message: 'It has not been uploaded, so it will be gone for good.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  try {
    if (isConfirmed) await getPhotoAccess().sync.discardPhoto(photoId);
  } catch (error) {
    showErrorToast(describeError(error));
  }
}

function UnsentPhotoRow({ photo }: { photo: UnsentPhoto }): ReactElement {
  const styles = useStyles();
  const item = useItem(photo.collectionId, photo.itemId).data;
  const problemCode = photo.errorCode;
  const waitingText = item === null ? 'Waiting for its item to be sent' : 'Waiting to upload';
  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      label="Discard photo"
      onPress={() => discardPhoto(photo.id)}
    />
  );
  return (
    <ListRow
      title={item?.name ?? 'Photo'}
      subtitle={problemCode ? describeUploadFailure(problemCode) : waitingText}
      leading={
        <View style={styles.thumbnail}>
          <PhotoImage photo={createLocalPhoto(photo.id)} fallback={<UnavailablePhoto />} />
          {problemCode ? <UploadWarningBadge /> : null}
        </View>
      }
      trailing={problemCode ? discardButton : undefined}
    />
  );
}

/** The photos that exist only on this device, failed ones first. Renders nothing without any. */
export function UnsentPhotoList(): ReactElement | null {
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const photos = usePhotoStore((state) => state.unsentPhotos);
  if (photos.length === 0) return null;

  const failedPhotos = photos.filter((photo) => photo.errorCode);
  const waitingPhotos = photos.filter((photo) => !photo.errorCode);
  const listedPhotos = [...failedPhotos, ...waitingPhotos].slice(0, MAX_LISTED_PHOTOS);
  const retryButton = failedPhotos.length > 0 && (
    <Button
      variant="text"
      size="compact"
      label="Retry"
      onPress={() => retryUploads(failedPhotos.map(({ id }) => id))}
    />
  );
  return (
    <View style={styles.section}>
      <SectionLabel
        trailing={retryButton}
      >{`${formatCount(photos.length, 'photo')} to upload`}</SectionLabel>
      <CardList>
        {listedPhotos.map((photo) => (
          <UnsentPhotoRow key={photo.id} photo={photo} />
        ))}
      </CardList>
      {photos.length > MAX_LISTED_PHOTOS && (
        <Text variant="caption" color="textSecondary">
          {`The first ${MAX_LISTED_PHOTOS} are listed.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
