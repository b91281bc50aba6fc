import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';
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

it('does not report a cancelled torch change as a camera failure', async () => {
  const setTorchMode = jest.fn().mockRejectedValue(new Error('Camera is not active.'));
  (Camera as unknown as jest.Mock).mockImplementationOnce(({ ref }) => {
    ref.current = { controller: { setTorchMode } };
    return null;
  });
  await render(<PhotoView ref={createRef()} {...viewProps} />);
  expect(setTorchMode).toHaveBeenCalledWith('on');
  expect(viewProps.onError).not.toHaveBeenCalled();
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
