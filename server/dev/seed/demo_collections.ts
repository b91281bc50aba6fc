import type { CollectionInput } from '../../src/modules/collections/service.ts';
import type { FieldInput } from '../../src/modules/fields/service.ts';

export interface DemoCollection {
  /** A file in this directory, with one row per item and a column per field. */
  fileName: string;
  properties: Omit<CollectionInput, 'id'>;
  fields: Omit<FieldInput, 'id'>[];
}

const YEAR = { label: 'Year', type: 'number', showInList: true } as const;
const VALUE = { label: 'Value', type: 'number', format: '#,##0.00 €', searchable: false } as const;
const CONDITION = { label: 'Condition', type: 'string' } as const;

export const COINS: DemoCollection = {
  fileName: 'coins.csv',
  properties: {
    name: 'Coins',
    description: 'Circulating gold, silver and copper, mostly European, from 1818 onwards.',
    levelLabels: ['Country', 'Period'],
    color: 'sage',
    icon: 'coin',
  },
  fields: [
    YEAR,
    { ...VALUE, showInList: true },
    { label: 'Grade', type: 'string' },
    { label: 'Diameter', type: 'number', format: '{v} mm', searchable: false },
    { label: 'Acquired', type: 'date', format: 'MMM YYYY', searchable: false },
  ],
};

export const RECORDS: DemoCollection = {
  fileName: 'records.csv',
  properties: {
    name: 'Vinyl records',
    description: 'Early pressings, kept to be played.',
    levelLabels: ['Genre'],
    color: 'terracotta',
    icon: 'record',
  },
  fields: [
    { label: 'Artist', type: 'string', mandatory: true, showInList: true },
    YEAR,
    { label: 'Label', type: 'string' },
    CONDITION,
    VALUE,
  ],
};

export const STAMPS: DemoCollection = {
  fileName: 'stamps.csv',
  properties: {
    name: 'Alpine stamps',
    description: 'Peaks, lakes and mountain railways on the stamps of four countries.',
    levelLabels: ['Country', 'Series'],
    color: 'blue',
    icon: 'stamp',
  },
  fields: [YEAR, { ...CONDITION, showInList: true }, VALUE],
};
