import type { ColumnTarget } from '../imports/mapping/column_rule.ts';

/** The first columns of an exported CSV; one column per field follows. Imports recognize them. */
export const CSV_COLUMNS: readonly { header: string; target: ColumnTarget }[] = [
  { header: 'Name', target: 'name' },
  { header: 'Description', target: 'description' },
  { header: 'Container', target: 'container' },
  { header: 'Quantity held', target: 'quantityHeld' },
  { header: 'Quantity wanted', target: 'quantityWanted' },
  { header: 'Tags', target: 'tags' },
  { header: 'Barcode', target: 'barcode' },
  { header: 'Image URL', target: 'imageUrl' },
];
