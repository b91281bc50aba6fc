import { z } from 'zod';

import type { App } from '../../src/area.ts';
import { requireFound } from '../../src/http/api_error.ts';
import type { BarcodeSource } from '../../src/integrations/barcodes/barcode_source.ts';
import { drawBook } from '../pictures/book.ts';
import { drawCan } from '../pictures/can.ts';
import { renderPicture } from '../pictures/item_pictures.ts';
import { drawRecord } from '../pictures/record.ts';

const PICTURES_BY_FILE_NAME = new Map([
  ['cola.jpg', drawCan('Cola', '330 ml')],
  ['book.jpg', drawBook('The Salt Road', 0)],
  ['front-500', drawRecord('Night Ferry', '1962', 2)],
]);

export function registerProductImageRoute(app: App): void {
  app.get(
    '/dev/products/:fileName',
    {
      config: { policy: 'public' },
      schema: { hide: true, params: z.object({ fileName: z.string() }) },
    },
    async ({ params: { fileName } }, reply) => {
      const svg = requireFound(PICTURES_BY_FILE_NAME.get(fileName), `Image ${fileName}`);
      return reply.type('image/jpeg').send(await renderPicture(svg));
    },
  );
}

/** Points the source's image addresses at the development server, which a phone can reach. */
export function withLocalImages(source: BarcodeSource, publicUrl: string): BarcodeSource {
  return {
    ...source,
    async findProduct(code, signal) {
      const product = await source.findProduct(code, signal);
      if (!product?.imageUrl) return product;
      const fileName = product.imageUrl.split('/').at(-1);
      return { ...product, imageUrl: `${publicUrl}/dev/products/${fileName}` };
    },
  };
}
