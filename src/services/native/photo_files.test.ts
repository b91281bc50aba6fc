import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { nativePhotoFiles } from './photo_files';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** Makes the manipulator decode an image of the given size and save it in the cache directory. */
function mockDecodedImage(width: number, height: number) {
  const outputFile = new File(Paths.cache, 'output.jpg');
  outputFile.write('jpeg');
  const image = { width, height, release: jest.fn(), saveAsync: async () => outputFile };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

async function importPhoto(isSquare = false) {
  const { originals } = await nativePhotoFiles.openDirectories('account');
  await originals.importPhoto('photo', 'file:///source.heic', { isSquare });
  return originals;
}

afterEach(() => nativePhotoFiles.deleteDirectories('account'));

it.each([
  [3024, 4032, { width: 1536, height: 2048 }],
  [4032, 3024, { width: 2048, height: 1536 }],
  [800, 600, { width: 800, height: 600 }],
])('resizes %i x %i to %j', async (width, height, expectedSize) => {
  const context = mockDecodedImage(width, height);
  await importPhoto();
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('crops to the central square', async () => {
  const context = mockDecodedImage(3024, 4032);
  await importPhoto(true);
  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 504,
    width: 3024,
    height: 3024,
  });
});

it('moves the photo from the cache to the document directory', async () => {
  mockDecodedImage(800, 600);
  const originals = await importPhoto();
  expect(originals.findUri('photo')?.startsWith(Paths.document.uri)).toBe(true);
  expect(originals.listPhotoIds()).toEqual(['photo']);
});

it('deletes the temporary source file', async () => {
  mockDecodedImage(800, 600);
  const sourceFile = new File(Paths.cache, 'source.heic');
  sourceFile.write('heic');
  const { originals } = await nativePhotoFiles.openDirectories('account');
  await originals.importPhoto('photo', sourceFile.uri, { isSquare: false });
  expect(sourceFile.exists).toBe(false);
});

it('appends a form part that React Native can stream', async () => {
  mockDecodedImage(800, 600);
  const originals = await importPhoto();
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();
  originals.appendToForm('photo', form, 'file');
  const expectedPart = { uri: originals.findUri('photo'), name: 'photo.jpg', type: 'image/jpeg' };
  expect(append).toHaveBeenCalledWith('file', expectedPart);
});

it('removes the files of an account', async () => {
  mockDecodedImage(800, 600);
  const originals = await importPhoto();
  await nativePhotoFiles.deleteDirectories('account');
  expect(originals.findUri('photo')).toBeNull();
});
