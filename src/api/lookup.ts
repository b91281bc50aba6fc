import type { ApiClient } from './api_client';
import { ApiError } from './api_error';
import type { ResponseBody } from './api_types';

export type Product = ResponseBody<'get', '/lookup/{code}'>;

/** `code` comes from `parseBarcode`. Resolves to `null` when no source knows it. */
export async function lookUpProduct(
  api: ApiClient,
  code: string,
  signal?: AbortSignal,
): Promise<Product | null> {
  // UPC-E is already expanded, so the server must not read 8 digits as one.
  const query = code.length === 8 ? { format: 'ean-8' as const } : {};
  try {
    return await api.request('get', '/lookup/{code}', { path: { code }, query, signal });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'product_not_found') return null;
    throw error;
  }
}
