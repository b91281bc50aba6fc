import { useRef, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use_announcement';
import { useCamera } from '@/hooks/use_camera';
import { usePhotoImport } from '@/hooks/use_photo_import';
import { useServices } from '@/hooks/use_services';
import type { PhotoCameraHandle } from '@/services/camera_service';
import type { ItemPhoto } from '@/sync/photos/item_photos';
import { MAX_PHOTOS_PER_ITEM } from '@domain/photos';

import { CameraProblem } from './camera_problem';
import { DarkScreen } from './dark_screen';
import { ShutterBar } from './shutter_bar';
import { TorchButton } from './torch_button';

const SENSOR_ASPECT_RATIO = 3 / 4;

interface PhotoCameraProps {
  /** The item's photos, including those just taken. */
  photos: ItemPhoto[];
  onPhotoTaken(photoId: string): void;
  onClose(): void;
}

/** A full-screen camera that stays open for several shots. */
export function PhotoCamera(props: PhotoCameraProps): ReactElement {
  const { photos, onPhotoTaken, onClose } = props;
  const { camera: cameraService, haptics } = useServices();
  const camera = useCamera(true);
  const importPhoto = usePhotoImport();
  const windowWidth = useWindowDimensions().width;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [availableHeight, setAvailableHeight] = useState(0);
  const [isSquare, setIsSquare] = useState(false);
  const [captureStatus, setCaptureStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');
  const isAvailable = camera.status === 'available';
  const isCapturing = captureStatus === 'capturing';
  const isFull = photos.length >= MAX_PHOTOS_PER_ITEM;

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setCaptureStatus('capturing');
    haptics.play('impact');
    try {
      onPhotoTaken(await importPhoto(await cameraRef.current.capturePhoto(), { isSquare }));
      setCaptureStatus('idle');
    } catch {
      setCaptureStatus('failed');
    }
  }

  function closeWhenIdle(): void {
    if (!isCapturing) onClose();
  }

  function getHint(): string {
    if (captureStatus === 'failed') return 'That photo was not saved. Check your free space.';
    return isFull ? 'This item has room for no more photos' : 'Tap to focus, pinch to zoom';
  }

  // The viewfinder has the shape of the stored photo, so it shows exactly what will be kept.
  const aspectRatio = isSquare ? 1 : SENSOR_ASPECT_RATIO;
  const width = Math.min(windowWidth, availableHeight * aspectRatio);

  const actions = isAvailable && (
    <>
      <TorchButton torch={camera.torch} />
      <IconButton
        icon="crop-square"
        label={isSquare ? 'Turn square crop off' : 'Turn square crop on'}
        color={isSquare ? 'accentText' : 'text'}
        isSelected={isSquare}
        onPress={() => setIsSquare(!isSquare)}
      />
    </>
  );
  const footer = isAvailable && (
    <>
      <Text
        aria-live="polite"
        variant="caption"
        align="center"
        color={captureStatus === 'failed' ? 'error' : 'textSecondary'}
      >
        {getHint()}
      </Text>
      <ShutterBar
        lastPhoto={photos[photos.length - 1]}
        canCapture={!isFull}
        isCapturing={isCapturing}
        onCapture={capturePhoto}
        onDone={onClose}
      />
    </>
  );
  const title = isAvailable ? `${photos.length} of ${MAX_PHOTOS_PER_ITEM} photos` : 'Camera';
  useAnnouncement(captureStatus === 'failed' ? getHint() : title);

  return (
    <Modal
      aria-label="Camera"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeWhenIdle}
    >
      <DarkScreen
        header={
          <Header leading="close" title={title} actions={actions} onLeadingPress={closeWhenIdle} />
        }
        footer={footer}
      >
        {isAvailable && (
          <View
            style={styles.stage}
            onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
          >
            <View style={[styles.viewfinder, { width, aspectRatio }]}>
              <cameraService.PhotoView ref={cameraRef} {...camera.viewProps} />
            </View>
          </View>
        )}
        <CameraProblem camera={camera} purpose="photograph your items">
          <Button variant="secondary" label="Continue without the camera" onPress={onClose} />
        </CameraProblem>
      </DarkScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: { overflow: 'hidden' },
});
