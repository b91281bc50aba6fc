import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { PhotoCameraHandle } from '../camera_service';
import { nativeCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { PhotoView, ScannerView } = nativeCamera;
const viewProps = { isActive: true, isTorchOn: true, onReady: jest.fn(), onError: jest.fn() };

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reads the permission status %s as %s', (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });
  expect(nativeCamera.getPermission()).toBe(expected);
});

it('returns a captured photo as a file URI', async () => {
  const ref = createRef<PhotoCameraHandle>();
  await render(<PhotoView ref={ref} {...viewProps} />);
  expect(await ref.current?.capturePhoto()).toBe('file:///tmp/photo.jpg');
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s sets torchMode to %s', async (hasTorch, expected) => {
  (useCameraDevice as jest.Mock).mockReturnValue({ hasTorch });
  await render(<PhotoView ref={createRef()} {...viewProps} />);
  expect(jest.mocked(Camera).mock.lastCall?.[0].torchMode).toBe(expected);
});

it('reports only decoded codes of the requested formats', async () => {
  const onCodeScanned = jest.fn();
  await render(<ScannerView {...viewProps} onCodeScanned={onCodeScanned} />);

  (useBarcodeScannerOutput as jest.Mock).mock.lastCall[0].onBarcodeScanned([
    { format: 'unknown', rawValue: '1' },
    { format: 'ean-13', rawValue: undefined },
    { format: 'upc-e', rawValue: '04252614' },
  ]);

  expect(onCodeScanned.mock.calls).toEqual([[{ value: '04252614', format: 'upc-e' }]]);
});
