import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { computePhotoGeometry } from '../photo_geometry';
import type { PhotoDirectory, PhotoFileService } from '../photo_services';

const FILE_EXTENSION = '.jpg';
const JPEG_QUALITY = 0.85;

/** Returns the URI of a new file in the cache directory. */
async function resizePhoto(sourceUri: string, isSquare: boolean): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Only the decoded image has upright dimensions; a picker may report them before rotation.
  const original = await context.renderAsync();
  const { crop, outputSize } = computePhotoGeometry(original, isSquare);
  const resized = await context.crop(crop).resize(outputSize).renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo takes about 50 MB of native memory, which the garbage collector frees late.
    for (const nativeObject of [original, resized, context]) nativeObject.release();
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openDirectory(directory: Directory): PhotoDirectory {
  directory.create({ intermediates: true, idempotent: true });
  const getFile = (photoId: string): File => new File(directory, photoId + FILE_EXTENSION);

  return {
    findUri(photoId) {
      const file = getFile(photoId);
      return file.exists ? file.uri : null;
    },
    listPhotoIds: () => directory.list().map((file) => file.name.slice(0, -FILE_EXTENSION.length)),
    async importPhoto(photoId, sourceUri, { isSquare }) {
      await new File(await resizePhoto(sourceUri, isSquare)).move(getFile(photoId));
      // The camera's or picker's temporary copy has the full size, and may hold a location.
      deleteIfExists(new File(sourceUri));
    },
    async writeBytes(photoId, bytes) {
      getFile(photoId).write(bytes);
    },
    readDataUri: async (photoId) => `data:image/jpeg;base64,${await getFile(photoId).base64()}`,
    appendToForm(photoId, form, fieldName) {
      // React Native reads a form part from the `uri` of a plain object.
      const { uri, name } = getFile(photoId);
      form.append(fieldName, { uri, name, type: 'image/jpeg' } as unknown as Blob);
    },
    async deletePhoto(photoId) {
      deleteIfExists(getFile(photoId));
    },
  };
}

/** Resolved on every launch, because iOS moves the document directory during an app update. */
function getAccountDirectory(accountKey: string): Directory {
  return new Directory(Paths.document, 'photos', accountKey);
}

export const nativePhotoFiles: PhotoFileService = {
  async openDirectories(accountKey) {
    const accountDirectory = getAccountDirectory(accountKey);
    return {
      originals: openDirectory(new Directory(accountDirectory, 'originals')),
      thumbnails: openDirectory(new Directory(accountDirectory, 'thumbnails')),
    };
  },
  async deleteDirectories(accountKey) {
    deleteIfExists(getAccountDirectory(accountKey));
  },
};
