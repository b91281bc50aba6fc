import { z } from 'zod';

import type { PhotoDirectory } from '@/services/photo_services';

import type { ApiClient } from './api_client';
import { parseResponse } from './api_error';

const UPLOAD_TIMEOUT_MS = 120_000;

interface PhotoUpload {
  id: string;
  itemId: string;
  /** `null` makes the photo the cover. */
  afterId: string | null;
}

export async function uploadPhoto(
  api: ApiClient,
  directory: PhotoDirectory,
  { id, itemId, afterId }: PhotoUpload,
): Promise<void> {
  const form = new FormData();
  form.append('id', id);
  form.append('itemId', itemId);
  form.append('afterId', afterId ?? '');
  directory.appendToForm(id, form, 'file');
  const response = await api.http.post('/photos', form, {
    // In React Native, axios would otherwise label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  parseResponse(z.object({ id: z.literal(id) }), response.data);
}

/** Resolves to `null` when the server does not have the image, or no longer shows it to this user. */
export async function downloadImage(
  api: ApiClient,
  path: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const response = await api.http.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    validateStatus: (status) => status === 200 || status === 404,
  });
  const isImage = response.headers['content-type'] === 'image/jpeg';
  return isImage ? new Uint8Array(response.data) : null;
}
