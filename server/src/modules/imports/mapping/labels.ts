import { MAX_FIELD_LABEL_LENGTH } from '../../../domain/limits.ts';
import type { Field } from '../../../domain/model.ts';
import { truncateText } from '../../../domain/text.ts';

/** Leaves room for the number that `makeLabelsUnique` appends. */
const MAX_BASE_LENGTH = MAX_FIELD_LABEL_LENGTH - 4;

export function getLabelKey(label: string): string {
  return label
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The header on one line, or the spreadsheet's name of the column when it has none. */
export function getColumnLabel(header: string, columnIndex: number): string {
  const label = truncateText(header.replace(/\s+/g, ' '), MAX_FIELD_LABEL_LENGTH).trim();
  return label || `Column ${getColumnLetters(columnIndex)}`;
}

function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Numbers the repeats: `Price`, `Price 2`. */
export function makeLabelsUnique(labels: readonly string[]): string[] {
  const usedKeys = new Set<string>();
  return labels.map((label) => {
    let uniqueLabel = label;
    for (let number = 2; usedKeys.has(getLabelKey(uniqueLabel)); number++) {
      uniqueLabel = `${truncateText(label, MAX_BASE_LENGTH)} ${number}`;
    }
    usedKeys.add(getLabelKey(uniqueLabel));
    return uniqueLabel;
  });
}

/** Indexes `fields` by `getLabelKey`, with repeated labels numbered as columns are. */
export function indexFieldsByLabel(fields: readonly Field[]): Map<string, Field> {
  const labels = makeLabelsUnique(fields.map((field) => field.label));
  return new Map(fields.map((field, index) => [getLabelKey(labels[index] ?? ''), field]));
}
