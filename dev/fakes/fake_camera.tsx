import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';

import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
  PhotoCameraViewProps,
  ScannedCode,
  ScannerViewProps,
} from '@/services/camera_service';

import { FakePhotoScene, FakeScannerScene, getScenePictureUri } from './fake_camera_scenes';

export interface FakeCamera extends CameraService {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  isPromptAccepted: boolean;
  /** Makes a view report an error, as on a device without a camera. */
  isBroken: boolean;
  /** Whether a scanner view is active. */
  isScanning(): boolean;
  /** Shows one frame with the code to the active scanner. */
  scanCode(value: string, format?: ScannedCode['format']): void;
}

function guessFormat(value: string): ScannedCode['format'] {
  if (!/^\d+$/.test(value)) return 'qr-code';
  if (value.length === 8) return 'ean-8';
  return value.length === 12 ? 'upc-a' : 'ean-13';
}

export function createFakeCamera(): FakeCamera {
  const scanListeners = new Set<(code: ScannedCode) => void>();
  let captureCount = 0;

  function useCameraStart({ isActive, onReady, onError }: CameraViewProps): void {
    const reportStart = useEffectEvent(() => {
      if (camera.isBroken) onError(new Error('No camera device is available'));
      else onReady({ hasTorch: true });
    });
    useEffect(() => {
      if (isActive) reportStart();
    }, [isActive]);
  }

  function takePicture(): string {
    captureCount += 1;
    return getScenePictureUri(captureCount - 1);
  }

  function PhotoView({ ref, ...props }: PhotoCameraViewProps): ReactElement {
    useCameraStart(props);
    useImperativeHandle(ref, () => ({ capturePhoto: async () => takePicture() }), []);
    return <FakePhotoScene sceneIndex={captureCount} />;
  }

  function ScannerView(props: ScannerViewProps): ReactElement {
    const { isActive, onCodeScanned } = props;
    useCameraStart(props);
    useEffect(() => {
      if (isActive) scanListeners.add(onCodeScanned);
      return () => void scanListeners.delete(onCodeScanned);
    }, [isActive, onCodeScanned]);
    return <FakeScannerScene isTorchOn={props.isTorchOn} onSelectCode={camera.scanCode} />;
  }

  const camera: FakeCamera = {
    permission: 'undetermined',
    isPromptAccepted: true,
    isBroken: false,
    getPermission: () => camera.permission,
    async requestPermission() {
      camera.permission = camera.isPromptAccepted ? 'granted' : 'denied';
      return camera.isPromptAccepted;
    },
    isScanning: () => scanListeners.size > 0,
    scanCode(value, format = guessFormat(value)) {
      for (const listener of [...scanListeners]) listener({ value, format });
    },
    PhotoView,
    ScannerView,
  };
  return camera;
}
