import { hash } from 'node:crypto';
import type { ItemContent } from '../../../domain/model.ts';
import { getTagKey } from '../../../domain/tags.ts';
import type { MappedColumn } from './cell_reader.ts';

/**
 * Pairs rows with existing items, each item at most once, and holds only hashes and ids. Identical
 * rows are paired first, so that rows with equal keys do not exchange their values.
 */
export class ItemMatcher {
  private readonly columns: readonly MappedColumn[];
  private readonly keyColumns: readonly MappedColumn[];
  private readonly idsByContent = new IdQueues();
  private readonly idsByKey = new IdQueues();
  private readonly pairedIds = new Set<string>();

  constructor(columns: readonly MappedColumn[]) {
    this.columns = columns;
    this.keyColumns = columns.filter(({ rule }) => rule.isKey);
  }

  addItem(id: string, item: ItemContent): void {
    this.idsByContent.push(serializeColumns(item, this.columns), id);
    this.idsByKey.push(this.getKey(item), id);
  }

  takeIdentical(row: ItemContent): string | undefined {
    return this.idsByContent.take(serializeColumns(row, this.columns), this.pairedIds);
  }

  takeByKey(row: ItemContent): string | undefined {
    return this.idsByKey.take(this.getKey(row), this.pairedIds);
  }

  private getKey(item: ItemContent): string {
    return serializeColumns(item, this.keyColumns).normalize('NFC').toLowerCase();
  }
}

class IdQueues {
  private readonly queues = new Map<string, { ids: string[]; nextIndex: number }>();

  push(key: string, id: string): void {
    const digest = hash('sha1', key, 'base64');
    const queue = this.queues.get(digest);
    if (queue) queue.ids.push(id);
    else this.queues.set(digest, { ids: [id], nextIndex: 0 });
  }

  /** Takes the first id of `key` that is not in `takenIds`, and adds it there. */
  take(key: string, takenIds: Set<string>): string | undefined {
    const queue = this.queues.get(hash('sha1', key, 'base64'));
    while (queue && queue.nextIndex < queue.ids.length) {
      const id = queue.ids[queue.nextIndex++];
      if (id && !takenIds.has(id)) {
        takenIds.add(id);
        return id;
      }
    }
    return undefined;
  }
}

function serializeColumns(item: ItemContent, columns: readonly MappedColumn[]): string {
  return JSON.stringify(columns.map((column) => getColumnValue(item, column)));
}

function getColumnValue(item: ItemContent, { rule, field }: MappedColumn): unknown {
  if (field) return item.fieldValues[field.id];
  switch (rule.target) {
    case 'name':
    case 'description':
    case 'barcode':
      return item[rule.target];
    case 'container':
      return item.containerId;
    case 'quantityHeld':
      return item.qtyHeld;
    case 'quantityWanted':
      return item.qtyWanted;
    case 'tags':
      return item.tags.map(getTagKey).sort();
    default:
      return null;
  }
}
