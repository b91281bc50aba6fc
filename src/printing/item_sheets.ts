import type { LocatedItem } from '@/database/queries/container_paths';
import { formatPath, getListValues, joinListValues } from '@/formatting/item_text';
import type { Formatters } from '@/hooks/formatters';
import { formatDate } from '@domain/date_format';
import { fromLocalDate } from '@domain/dates';
import type { Field } from '@domain/model';
import type { NumberSeparators } from '@domain/numbers';
import { getShortfall } from '@domain/quantities';

import { buildPrintSheet, type PrintCell, type PrintColumn } from './print_sheet';

/** More show-in-list fields than this do not fit a page as columns, and go below the name. */
const MAX_FIELD_COLUMNS = 4;

export interface PrintContext extends Pick<Formatters, 'formatCount' | 'formatNumber'> {
  collectionName: string;
  fields: Field[];
  separators: NumberSeparators;
}

function getColumnFields({ fields }: PrintContext): Field[] {
  const listFields = fields.filter((field) => field.showInList);
  return listFields.length <= MAX_FIELD_COLUMNS ? listFields : [];
}

function buildItemColumns(context: PrintContext): PrintColumn[] {
  const fieldColumns = getColumnFields(context).map(({ label, type }): PrintColumn => ({
    label,
    type: type === 'string' ? 'text' : type,
  }));
  return [{ label: 'Item', type: 'title' }, ...fieldColumns, { label: 'Held', type: 'number' }];
}

function buildItemCells(item: LocatedItem, pathText: string, context: PrintContext): PrintCell[] {
  const columnFields = getColumnFields(context);
  const values = getListValues(item, context.fields, context.separators);
  const details = [pathText, columnFields.length === 0 ? joinListValues(values) : ''];
  return [
    { text: item.name, detail: details.filter(Boolean).join(' · ') },
    ...columnFields.map(({ id }) => values.find(({ fieldId }) => fieldId === id)?.text ?? ''),
    context.formatNumber(item.qtyHeld),
  ];
}

function formatToday(): string {
  return formatDate(fromLocalDate(new Date()) ?? '');
}

interface PrintedSearch {
  items: LocatedItem[];
  /** What was searched for: the text, the scope and the filter's conditions. */
  criteria: string[];
  note?: string;
}

export function buildSearchSheet(
  { items, criteria, note }: PrintedSearch,
  context: PrintContext,
): string {
  const { collectionName } = context;
  const rows = items.map((item) =>
    buildItemCells(item, formatPath(item.path, collectionName), context),
  );
  return buildPrintSheet({
    collectionName,
    title: 'Search results',
    summary: [context.formatCount(items.length, 'item'), ...criteria].join(' · '),
    date: formatToday(),
    columns: buildItemColumns(context),
    sections: [{ rows }],
    note,
  });
}

function groupByContainer(
  items: LocatedItem[],
  collectionName: string,
): { heading: string; items: LocatedItem[] }[] {
  const groups = new Map<string, { heading: string; items: LocatedItem[] }>();
  for (const item of items) {
    const group = groups.get(item.containerId);
    if (group) group.items.push(item);
    else
      groups.set(item.containerId, {
        heading: formatPath(item.path, collectionName),
        items: [item],
      });
  }
  return Array.from(groups.values());
}

export function buildRestockSheet(items: LocatedItem[], context: PrintContext): string {
  const { collectionName, formatCount, formatNumber } = context;
  const totalShortfall = items.reduce((sum, item) => sum + getShortfall(item), 0);
  const sections = groupByContainer(items, collectionName).map((group) => ({
    heading: group.heading,
    rows: group.items.map((item) => [
      '',
      ...buildItemCells(item, '', context),
      formatNumber(item.qtyWanted),
      formatNumber(getShortfall(item)),
    ]),
  }));
  return buildPrintSheet({
    collectionName,
    title: 'Restock list',
    summary: `${formatCount(items.length, 'item')} short · ${formatCount(totalShortfall, 'piece')} to find`,
    date: formatToday(),
    columns: [
      { label: '', type: 'checkbox' },
      ...buildItemColumns(context),
      { label: 'Wanted', type: 'number' },
      { label: 'Need', type: 'number' },
    ],
    sections,
  });
}

/** The restock list as plain text, for a message or a note. */
export function buildRestockText(items: LocatedItem[], context: PrintContext): string {
  function formatLine(item: LocatedItem): string {
    const values = joinListValues(getListValues(item, context.fields, context.separators));
    const line = `- ${context.formatNumber(getShortfall(item))} × ${item.name}`;
    return values === '' ? line : `${line} (${values})`;
  }

  const groups = groupByContainer(items, context.collectionName).map((group) =>
    [group.heading, ...group.items.map(formatLine)].join('\n'),
  );
  return [`${context.collectionName}: restock list`, ...groups].join('\n\n');
}
