import type { Product } from '@/api/lookup';
import type { ItemPrefill } from '@/navigation/route_params';

/** A new item's initial values. Without a product, the code is also its description. */
export function buildPrefill(code: string, product: Product | null): ItemPrefill {
  if (!product) return { barcode: code, description: code };
  const { title, description, imageUrl, attribution } = product;
  return { barcode: code, name: title, description, imageUrl: imageUrl ?? undefined, attribution };
}
