import type { FieldType, FieldValue } from '@domain/model';

import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
} from '../../../test/support/stored_collection';
import {
  readAdditionsByPeriod,
  readFieldTotal,
  readValueDistribution,
  type ValueBucket,
} from './statistics';
import { readTags } from './tags';

const SCOPE = { collectionId: COLLECTION_ID };
const CONTENT: CollectionContent = {
  fields: [{ id: 'value', type: 'number' }],
  containers: [{ name: 'France' }],
  items: [
    {
      name: 'Franc',
      containerId: 'France',
      qtyHeld: 3,
      fieldValues: { value: 0.1 },
      tags: ['Silver'],
    },
    { name: 'Peso', qtyHeld: 0, fieldValues: { value: 0.2 }, tags: ['silver', 'rare'] },
    { name: 'Token', createdAt: '2025-03-15T12:00:00.000Z' },
  ],
};

async function readBuckets(type: FieldType, values: FieldValue[]): Promise<ValueBucket[]> {
  const field = { id: 'field', type };
  const items = values.map((value, index) => ({
    name: `Item ${index}`,
    fieldValues: { field: value },
  }));
  const { database } = await createDeviceWith({ fields: [field], items });
  return (await readValueDistribution(database.reader, SCOPE, field)).buckets;
}

describe('totals', () => {
  it('sums a field without binary rounding noise', async () => {
    const { database } = await createDeviceWith(CONTENT);

    expect(await readFieldTotal(database.reader, SCOPE, 'value')).toEqual({
      valueCount: 2,
      total: 0.3,
      totalTimesQuantity: 0.3,
    });
  });

  it('limits a total to a container', async () => {
    const { database } = await createDeviceWith(CONTENT);

    const total = await readFieldTotal(
      database.reader,
      { ...SCOPE, containerId: 'France' },
      'value',
    );

    expect(total).toEqual({ valueCount: 1, total: 0.1, totalTimesQuantity: 0.3 });
  });

  it('counts a tag in any case, most used first', async () => {
    const { database } = await createDeviceWith(CONTENT);

    expect(await readTags(database.reader, SCOPE)).toEqual([
      { name: 'Silver', itemCount: 2 },
      { name: 'rare', itemCount: 1 },
    ]);
  });

  it('counts additions by month, empty months included', async () => {
    const { database } = await createDeviceWith(CONTENT);

    const periods = await readAdditionsByPeriod(database.reader, SCOPE);

    expect(periods.map((period) => period.itemCount)).toEqual([2, 0, 1]);
  });
});

describe('value distributions', () => {
  it('orders strings by use', async () => {
    expect(await readBuckets('string', ['Bern', 'Lyon', 'Lyon'])).toMatchObject([
      { minimum: 'Lyon', itemCount: 2 },
      { minimum: 'Bern', itemCount: 1 },
    ]);
  });

  it('gives each of a few numbers its own bucket', async () => {
    expect(await readBuckets('number', [1851, 1850, 1990])).toHaveLength(3);
  });

  it('groups many years into decades', async () => {
    const buckets = await readBuckets(
      'number',
      Array.from({ length: 100 }, (_, index) => 1900 + index),
    );

    expect(buckets).toHaveLength(10);
    expect(buckets[1]).toEqual({ minimum: 1910, maximum: 1919, itemCount: 10 });
  });

  it('spreads prices with a long tail over several buckets', async () => {
    const prices = [...Array.from({ length: 200 }, (_, index) => index + 1), 20_000];

    const buckets = await readBuckets('number', prices);

    expect(Math.max(...buckets.map((bucket) => bucket.itemCount))).toBeLessThanOrEqual(100);
    expect(buckets.reduce((total, bucket) => total + bucket.itemCount, 0)).toBe(201);
  });

  it('groups many dates by year', async () => {
    const dates = Array.from({ length: 18 }, (_, index) => `202${index % 2}-01-${index + 10}`);

    expect(await readBuckets('date', dates)).toEqual([
      { minimum: '2020-01-10', maximum: '2020-01-26', itemCount: 9 },
      { minimum: '2021-01-11', maximum: '2021-01-27', itemCount: 9 },
    ]);
  });
});
