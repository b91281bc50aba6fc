import { computePhotoGeometry } from '@/services/photo_geometry';
import type { PhotoDirectory, PhotoFileService } from '@/services/photo_services';

async function resizePhoto(sourceUri: string, isSquare: boolean): Promise<Blob> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const { crop, outputSize } = computePhotoGeometry(image, isSquare);
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  const sourceRectangle = [crop.originX, crop.originY, crop.width, crop.height] as const;
  canvas.getContext('2d')?.drawImage(image, ...sourceRectangle, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Persists files in Cache Storage, and mirrors them in memory for synchronous access. */
async function openDirectory(cacheName: string): Promise<PhotoDirectory> {
  const cache = await caches.open(cacheName);
  const files = new Map<string, { blob: Blob; uri: string }>();

  function registerFile(photoId: string, blob: Blob): void {
    files.set(photoId, { blob, uri: URL.createObjectURL(blob) });
  }
  async function writeFile(photoId: string, blob: Blob): Promise<void> {
    await cache.put(`/${photoId}`, new Response(blob));
    registerFile(photoId, blob);
  }
  function getBlob(photoId: string): Blob {
    const file = files.get(photoId);
    if (!file) throw new Error(`Cache ${cacheName} has no file for photoId ${photoId}`);
    return file.blob;
  }

  await Promise.all(
    (await cache.keys()).map(async (request) => {
      const response = await cache.match(request);
      if (response) registerFile(new URL(request.url).pathname.slice(1), await response.blob());
    }),
  );

  return {
    findUri: (photoId) => files.get(photoId)?.uri ?? null,
    listPhotoIds: () => [...files.keys()],
    importPhoto: async (photoId, sourceUri, { isSquare }) =>
      writeFile(photoId, await resizePhoto(sourceUri, isSquare)),
    writeBytes: (photoId, bytes) => writeFile(photoId, new Blob([bytes], { type: 'image/jpeg' })),
    readDataUri: (photoId) =>
      new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(getBlob(photoId));
      }),
    appendToForm: (photoId, form, fieldName) =>
      form.append(fieldName, getBlob(photoId), `${photoId}.jpg`),
    async deletePhoto(photoId) {
      files.delete(photoId);
      await cache.delete(`/${photoId}`);
    },
  };
}

export const browserPhotoFiles: PhotoFileService = {
  openDirectories: async (accountKey) => ({
    originals: await openDirectory(`${accountKey}/originals`),
    thumbnails: await openDirectory(`${accountKey}/thumbnails`),
  }),
  async deleteDirectories(accountKey) {
    await caches.delete(`${accountKey}/originals`);
    await caches.delete(`${accountKey}/thumbnails`);
  },
};

/** Opens the browser's file chooser. */
export function selectImageFiles(): Promise<string[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
    });
    input.onchange = () => resolve([...(input.files ?? [])].map(URL.createObjectURL));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
