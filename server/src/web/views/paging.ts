import { z } from 'zod';
import { MAX_ITEMS_PER_COLLECTION } from '../../domain/limits.ts';

export const pageNumberSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_ITEMS_PER_COLLECTION)
  .default(1);

export interface Pager {
  pageNumber: number;
  previousHref: string | undefined;
  nextHref: string | undefined;
}

export function getPageRange(
  pageNumber: number,
  pageSize: number,
): { offset: number; limit: number } {
  return { offset: (pageNumber - 1) * pageSize, limit: pageSize };
}

export function buildPager(
  pageNumber: number,
  hasMore: boolean,
  getHref: (pageNumber: number) => string,
): Pager {
  return {
    pageNumber,
    previousHref: pageNumber > 1 ? getHref(pageNumber - 1) : undefined,
    nextHref: hasMore ? getHref(pageNumber + 1) : undefined,
  };
}
