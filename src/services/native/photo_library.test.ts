import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotoLibrary } from './photo_library';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function mockPicker(status: string, assets: { uri: string }[] | null): void {
  (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ status });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: assets === null, assets });
}

it('opens the system picker without a permission, and keeps to the limit', async () => {
  mockPicker('undetermined', [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }]);
  expect(await nativePhotoLibrary.pickPhotos(2)).toEqual({ status: 'picked', uris: ['a', 'b'] });
});

it('returns no photos when the user cancels', async () => {
  mockPicker('granted', null);
  expect(await nativePhotoLibrary.pickPhotos(2)).toEqual({ status: 'picked', uris: [] });
});

it('reports a denied library', async () => {
  mockPicker('denied', null);
  expect(await nativePhotoLibrary.pickPhotos(2)).toEqual({ status: 'denied' });
});
