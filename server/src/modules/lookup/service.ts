import type { Context } from '../../context.ts';
import { getProductKey, parseBarcode, type ProductCodeFormat } from '../../domain/barcodes.ts';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_URL_LENGTH,
} from '../../domain/limits.ts';
import { truncateText } from '../../domain/text.ts';
import { ApiError } from '../../http/api_error.ts';
import type { BarcodeSource, Product } from '../../integrations/barcodes/barcode_source.ts';
import { SourceResponseError } from '../../integrations/barcodes/fetch_json.ts';
import { cacheAnswer, readCachedAnswers } from './cache.ts';
import { pauseSource, reserveRequest } from './throttle.ts';

export const SOURCE_TIMEOUT_MS = 5_000;

export interface LookupResult extends Product {
  attribution: string;
}

function cleanText(text: string, maximumLength: number): string {
  return truncateText(text.replaceAll('\0', '').toWellFormed(), maximumLength);
}

/** Makes a source's data acceptable as the content of an item. */
function fitToItemLimits({ title, description, imageUrl }: Product): Product {
  const normalizedUrl = imageUrl && new URL(imageUrl).href;
  return {
    title: cleanText(title.replace(/\s+/g, ' '), MAX_ITEM_NAME_LENGTH),
    description: cleanText(description, MAX_DESCRIPTION_LENGTH),
    imageUrl: normalizedUrl && normalizedUrl.length <= MAX_URL_LENGTH ? normalizedUrl : null,
  };
}

async function querySource(
  { database, logger, barcodeLookup }: Context,
  source: BarcodeSource,
  productKey: string,
): Promise<Product | null | 'unavailable'> {
  if (!(await reserveRequest(database, source))) return 'unavailable';
  let answer;
  try {
    answer = await source.findProduct(productKey, AbortSignal.timeout(barcodeLookup.timeoutMs));
  } catch (error) {
    logger.warn({ err: error, sourceName: source.name }, 'barcode source failed');
    if (error instanceof SourceResponseError && error.retryAfterSeconds) {
      await pauseSource(database, source, error.retryAfterSeconds);
    }
    return 'unavailable';
  }
  const product = answer && fitToItemLimits(answer);
  await cacheAnswer(database, source, productKey, product);
  return product;
}

/** A cached hit wins, and otherwise the first hit. It is a miss only if every source says so. */
export async function lookUpProduct(
  context: Context,
  code: string,
  format?: ProductCodeFormat,
): Promise<LookupResult> {
  const parsed = parseBarcode(code, format);
  if (!parsed.isValid) {
    const { problem } = parsed;
    throw new ApiError('invalid_barcode', `code is not a product code: ${problem}.`, { problem });
  }
  if (context.barcodeLookup.sources.length === 0) {
    throw new ApiError('lookup_disabled', 'BARCODE_SOURCES is empty.');
  }

  const productKey = getProductKey(parsed.code);
  const sources = context.barcodeLookup.sources.filter((source) => source.supportsCode(productKey));
  const cachedAnswers = await readCachedAnswers(context.database, productKey);
  for (const { name, attribution } of sources) {
    const product = cachedAnswers.get(name);
    if (product) return { ...product, attribution };
  }

  const unavailableNames: string[] = [];
  for (const source of sources.filter(({ name }) => !cachedAnswers.has(name))) {
    const answer = await querySource(context, source, productKey);
    if (answer === 'unavailable') unavailableNames.push(source.name);
    else if (answer) return { ...answer, attribution: source.attribution };
  }
  if (unavailableNames.length > 0) {
    throw new ApiError('sources_unavailable', `No answer from ${unavailableNames.join(', ')}.`);
  }
  throw new ApiError('product_not_found', `No source knows code ${parsed.code}.`);
}
