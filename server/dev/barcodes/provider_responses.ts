/** The documented response bodies of the barcode providers, for a small catalogue of products. */

export const IMAGE_ORIGIN = 'https://images.vitrine.test';
export const RELEASE_ID = '7c0e4f0a-52a1-4b0e-9a55-0d6f2f1f7a10';

export const KNOWN_CODES = {
  cola: '0050000463916',
  shampoo: '3017620422003',
  tissues: '0036000291452',
  book: '9780306406157',
  record: '5012345678900',
  recordWithoutCover: '0042100005264',
};

const FOOD_FACTS_PRODUCTS: Record<string, object> = {
  [KNOWN_CODES.cola]: {
    product_name: 'Cola 330 ml',
    generic_name: 'Soft drink',
    image_url: `${IMAGE_ORIGIN}/cola.jpg`,
  },
  [KNOWN_CODES.shampoo]: { product_name: 'Nettle shampoo', brands: 'Meadow', quantity: '250 ml' },
};

export function buildFoodFactsResponse(code: string): { status: number; body: object } {
  const product = FOOD_FACTS_PRODUCTS[code];
  if (!product) {
    return { status: 404, body: { status: 'failure', result: { id: 'product_not_found' } } };
  }
  const status = code.startsWith('0') ? 'success_with_warnings' : 'success';
  return { status: 200, body: { status, result: { id: 'product_found' }, product } };
}

export function buildOpenLibraryResponse(bibkeys: string): object {
  if (bibkeys !== `ISBN:${KNOWN_CODES.book}`) return {};
  return {
    [bibkeys]: {
      title: 'The Salt Road',
      authors: [{ name: 'A. Writer' }],
      publish_date: '1981',
      cover: { large: `${IMAGE_ORIGIN}/book.jpg` },
    },
  };
}

export function buildUpcItemDbResponse(code: string): object {
  const tissues = {
    ean: code,
    title: 'Tissues',
    description: '',
    images: ['http://images.vitrine.test/cleartext.jpg', `${IMAGE_ORIGIN}/missing.jpg`],
  };
  const items = code === KNOWN_CODES.tissues ? [tissues] : [];
  return { code: 'OK', total: items.length, offset: 0, items };
}

export function buildMusicBrainzResponse(query: string): object {
  const releaseIdsByQuery: Record<string, string> = {
    [`barcode:${KNOWN_CODES.record}`]: RELEASE_ID,
    [`barcode:${KNOWN_CODES.recordWithoutCover}`]: '00000000-0000-4000-8000-000000000000',
  };
  const id = releaseIdsByQuery[query];
  const artistCredit = [{ artist: { name: 'The Harbour Trio' } }];
  const releases = id ? [{ id, title: 'Night Ferry', 'artist-credit': artistCredit }] : [];
  return { count: releases.length, releases };
}
