import type { Queryable } from '@/database/database';
import type { ContainerDetails } from '@/database/queries/containers';
import { readReportSections } from '@/database/queries/report';
import { readFieldTotal } from '@/database/queries/statistics';
import { formatPath } from '@/formatting/item_text';
import { formatCount, formatFieldValue } from '@domain/formats';
import type { Field, Item } from '@domain/model';
import { type NumberSeparators, roundToSignificantDigits } from '@domain/numbers';

import type { PrintCell, PrintColumn, PrintSheet } from './print_sheet';

export interface ReportOptions {
  fieldIds: string[];
  /** The number fields among `fieldIds` that get a total. */
  totalledFieldIds: string[];
  /** Adds a column of value times quantity held beside each totalled field, and totals that. */
  isMultiplied: boolean;
  hasThumbnails: boolean;
  hasDescriptions: boolean;
  hasBarcodes: boolean;
}

export interface ReportRequest {
  collectionName: string;
  container: ContainerDetails;
  fields: Field[];
  options: ReportOptions;
  separators: NumberSeparators;
  /** Resolves to an image URL that a print view can load, or to `null` without one. */
  loadThumbnail: (item: Item) => Promise<string | null>;
  /** Called before each item. An error that it throws cancels the report. */
  onItem: () => void;
}

interface ReportColumn extends PrintColumn {
  getCell: (item: Item) => PrintCell | Promise<PrintCell>;
  total?: string;
}

async function createFieldColumns(
  reader: Queryable,
  { container, options, separators }: ReportRequest,
  field: Field,
): Promise<ReportColumn[]> {
  const formatValue = (value: string | number | undefined): string =>
    value === undefined ? '' : formatFieldValue(field, value, separators);
  const valueColumn: ReportColumn = {
    label: field.label,
    type: field.type === 'string' ? 'text' : field.type,
    getCell: (item) => formatValue(item.fieldValues[field.id]),
  };
  if (!options.totalledFieldIds.includes(field.id)) return [valueColumn];

  const scope = { collectionId: container.collectionId, containerId: container.id };
  const { total, totalTimesQuantity } = await readFieldTotal(reader, scope, field.id);
  if (!options.isMultiplied) return [{ ...valueColumn, total: formatValue(total) }];

  const productColumn: ReportColumn = {
    label: `${field.label} × held`,
    type: 'number',
    getCell: ({ fieldValues: { [field.id]: value }, qtyHeld }) =>
      typeof value === 'number' ? formatValue(roundToSignificantDigits(value * qtyHeld)) : '',
    total: formatValue(totalTimesQuantity),
  };
  return [valueColumn, productColumn];
}

async function createColumns(reader: Queryable, request: ReportRequest): Promise<ReportColumn[]> {
  const { container, fields, options, separators, loadThumbnail } = request;
  const columns: ReportColumn[] = [];
  if (options.hasThumbnails) {
    columns.push({
      label: '',
      type: 'image',
      getCell: async (item) => (await loadThumbnail(item)) ?? '',
    });
  }
  columns.push({
    label: 'Item',
    type: 'title',
    getCell: ({ name, description }) =>
      options.hasDescriptions && description ? { text: name, detail: description } : name,
    total: 'Total',
  });
  if (options.hasBarcodes) {
    columns.push({ label: 'Barcode', type: 'date', getCell: (item) => item.barcode ?? '' });
  }
  columns.push({
    label: 'Held',
    type: 'number',
    getCell: (item) => formatCount(item.qtyHeld, separators),
    total: formatCount(container.pieceCount, separators),
  });
  for (const field of fields.filter(({ id }) => options.fieldIds.includes(id))) {
    columns.push(...(await createFieldColumns(reader, request, field)));
  }
  return columns;
}

/** The table of an inventory of every item in the container's subtree, grouped by container. */
export async function readReportTable(
  reader: Queryable,
  request: ReportRequest,
): Promise<Pick<PrintSheet, 'columns' | 'sections' | 'totals'>> {
  const columns = await createColumns(reader, request);
  const sections = await readReportSections(reader, request.container.id, (item) => {
    request.onItem();
    return Promise.all(columns.map((column) => column.getCell(item)));
  });
  return {
    columns,
    sections: sections.map(({ path, rows }) => ({
      heading: formatPath(path, request.collectionName),
      rows,
    })),
    totals: columns.map((column) => column.total ?? ''),
  };
}
