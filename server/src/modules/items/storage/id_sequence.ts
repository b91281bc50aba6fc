import { randomInt, randomUUID } from 'node:crypto';

const COUNTER_DIGITS = 8;
/** Leaves 2^31 values of the counter, far more than a collection's items. */
const MAX_FIRST_COUNTER = 2 ** 31;

/**
 * Returns a function that yields ascending UUIDs: a counter, then 90 random bits. A bulk insert
 * with them fills each index on the item id page by page, instead of touching all of its pages.
 */
export function createIdSequence(): () => string {
  let counter = randomInt(MAX_FIRST_COUNTER);
  return () =>
    (counter++).toString(16).padStart(COUNTER_DIGITS, '0') + randomUUID().slice(COUNTER_DIGITS);
}
