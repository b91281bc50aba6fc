export interface Product {
  title: string;
  description: string;
  imageUrl: string | null;
}

/** At most `requestCount` requests in each window of `windowSeconds`. */
export interface RequestQuota {
  requestCount: number;
  windowSeconds: number;
}

export interface BarcodeSource {
  /** Identifies the source in configuration, cache rows and rate limit keys. */
  name: string;
  /** The credit that the source's licence requires beside its data. */
  attribution: string;
  quotas: RequestQuota[];
  /** How long a miss may be cached. */
  missTtlSeconds: number;
  /** Whether the source can know `code`, which has 8 or 13 digits. */
  supportsCode(code: string): boolean;
  /** Resolves to `null` for a miss, and rejects when the source gave no usable answer. */
  findProduct(code: string, signal: AbortSignal): Promise<Product | null>;
}

export interface BarcodeSourceOptions {
  /** Providers require `AppName/Version (contact)`. */
  userAgent: string;
  baseUrl: string;
}

export const SECONDS_PER_HOUR = 60 * 60;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

export function joinDetails(details: (string | null | undefined)[]): string {
  return details
    .map((detail) => detail?.trim())
    .filter(Boolean)
    .join(' · ');
}

/** Phones block cleartext HTTP, so only an HTTPS address is usable. */
export function selectImageUrl(urls: (string | null | undefined)[]): string | null {
  return urls.find((url) => url?.startsWith('https://') && URL.canParse(url)) ?? null;
}
