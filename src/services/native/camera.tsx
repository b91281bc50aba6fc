import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { PRODUCT_CODE_FORMATS } from '@domain/barcodes';

import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
  PhotoCameraViewProps,
  ScannedCode,
  ScannerViewProps,
} from '../camera_service';

/** A module constant, because a new array makes the library create a new scanner. */
const SCANNED_FORMATS: ScannedCode['format'][] = [...PRODUCT_CODE_FORMATS, 'qr-code'];

const PERMISSIONS = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
} as const satisfies Record<string, CameraPermission>;

function BackCamera(props: CameraViewProps & { output: CameraOutput }): ReactElement {
  const { isActive, isTorchOn, onReady, onError, output } = props;
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const cameraRef = useRef<CameraRef>(null);

  // The `torchMode` prop would report to `onError` each time that Android cancels a torch change,
  // which it does for a camera that is starting or stopping.
  useEffect(() => {
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({ hasTorch })}
      onError={onError}
    />
  );
}

function PhotoView({ ref, ...props }: PhotoCameraViewProps): ReactElement {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
        return `file://${filePath}`;
      },
    }),
    [output],
  );
  return <BackCamera {...props} output={output} />;
}

function ScannerView({ onCodeScanned, ...props }: ScannerViewProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: SCANNED_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const barcode of barcodes) {
        const format = SCANNED_FORMATS.find((candidate) => candidate === barcode.format);
        if (format && barcode.rawValue) onCodeScanned({ value: barcode.rawValue, format });
      }
    },
    onError: props.onError,
  });
  return <BackCamera {...props} output={output} />;
}

export const nativeCamera: CameraService = {
  getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  PhotoView,
  ScannerView,
};
