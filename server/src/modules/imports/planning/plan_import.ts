import type { Executor } from '../../../database/connection.ts';
import { isImportProblem, type ImportNote } from '../../../domain/import_notes.ts';
import { MAX_ITEMS_PER_COLLECTION, MAX_TAGS_PER_ITEM } from '../../../domain/limits.ts';
import type { Field, Item, ItemContent } from '../../../domain/model.ts';
import { indexById } from '../../../domain/tree.ts';
import {
  readItemBatches,
  readItemsById,
  type ContainerNode,
} from '../../backups/read_collection.ts';
import type { ColumnMapping } from '../mapping/column_rule.ts';
import { NoteLog } from '../notes.ts';
import type { ImportReport, SampleItem } from '../schemas.ts';
import { readBatches } from '../tables/row_file.ts';
import type { StagedTable } from '../tables/stage_table.ts';
import type { TableRow } from '../tables/table.ts';
import type { MappedColumn } from './cell_reader.ts';
import { ContainerIndex } from './container_index.ts';
import { createRowConverter, type ImportedRow } from './convert_row.ts';
import type { Destination } from './destination.ts';
import { ItemMatcher } from './item_matcher.ts';
import { resolveColumns } from './resolve_columns.ts';
import { buildItemUpdate, toItemContent, type ItemChange } from './row_changes.ts';

export interface PlanRequest {
  table: StagedTable;
  rowFilePath: string;
  mapping: ColumnMapping;
  destination: Destination;
  /** Receives the changes of each batch of rows, and the share of the rows that is planned. */
  onChanges?: (changes: ItemChange[], progress: number) => Promise<void>;
}

export interface ImportPlan {
  columns: MappedColumn[];
  newFields: Field[];
  newContainers: ContainerNode[];
  sampleItems: SampleItem[];
  report: ImportReport;
  problems: ImportNote[];
}

interface PlannedRow {
  rowNumber: number;
  row: ImportedRow;
  content: ItemContent;
}

const SAMPLE_ITEM_COUNT = 5;

/** Works out what an import would change, without writing. The preview and the job both use it. */
export async function planImport(executor: Executor, request: PlanRequest): Promise<ImportPlan> {
  return new ImportPlanner(executor, request).plan();
}

class ImportPlanner {
  private readonly executor: Executor;
  private readonly request: PlanRequest;
  private readonly notes = new NoteLog();
  private readonly containers: ContainerIndex;
  private readonly columns: MappedColumn[];
  private readonly newFields: Field[];
  private readonly sampleItems: SampleItem[] = [];
  private readonly totals = {
    newCount: 0,
    changedCount: 0,
    unchangedCount: 0,
    qtyHeld: 0,
    qtyWanted: 0,
    photoCount: 0,
  };

  constructor(executor: Executor, request: PlanRequest) {
    const { table, mapping, destination } = request;
    const { columns, newFields } = resolveColumns(table.columns, mapping, destination, this.notes);
    this.executor = executor;
    this.request = request;
    this.columns = columns;
    this.newFields = newFields;
    this.containers = new ContainerIndex(destination.collectionId, destination.containers);
  }

  async plan(): Promise<ImportPlan> {
    const { table, destination, onChanges } = this.request;
    const findItemId = await this.matchItems();
    let plannedCount = 0;
    for await (const rows of this.readRows(this.notes)) {
      const itemIds = rows.map(findItemId);
      const items = indexById(
        await readItemsById(
          this.executor,
          itemIds.filter((id) => id !== undefined),
        ),
      );
      const changes = rows.flatMap(
        (row, index) => this.planRow(row, items.get(itemIds[index] ?? '')) ?? [],
      );
      plannedCount += rows.length;
      await onChanges?.(changes, plannedCount / table.rowCount);
    }
    if (destination.itemCount + this.totals.newCount > MAX_ITEMS_PER_COLLECTION)
      this.notes.add('too_many_rows');

    const { columns, newFields, sampleItems } = this;
    const { newContainers } = this.containers;
    const hasNames = columns.some(({ rule }) => rule.target === 'name');
    const notes = [...table.notices, ...this.notes.list()].filter(
      ({ code }) => hasNames || code !== 'name_missing',
    );
    const report = {
      ...this.totals,
      containerCount: newContainers.length,
      fieldCount: newFields.length,
      notices: notes.filter((note) => !isImportProblem(note)),
    };
    return {
      columns,
      newFields,
      newContainers,
      sampleItems,
      report,
      problems: notes.filter(isImportProblem),
    };
  }

  private async *readRows(notes: NoteLog): AsyncGenerator<PlannedRow[]> {
    const convertRow = createRowConverter(this.columns, notes);
    for await (const tableRows of readBatches<TableRow>(this.request.rowFilePath)) {
      yield tableRows.map((tableRow) => {
        const row = convertRow(tableRow);
        const content = toItemContent(row, this.containers.resolvePath(row.path));
        return { rowNumber: tableRow.rowNumber, row, content };
      });
    }
  }

  /** Returns the function that gives each row, in order, the id of its existing item. */
  private async matchItems(): Promise<(row: PlannedRow) => string | undefined> {
    const { collectionId, itemCount, containers } = this.request.destination;
    if (itemCount === 0 || !this.columns.some(({ rule }) => rule.isKey)) return () => undefined;

    const matcher = new ItemMatcher(this.columns);
    for await (const items of readItemBatches(this.executor, collectionId, containers)) {
      for (const item of items) matcher.addItem(item.id, this.toCanonical(item));
    }
    const identicalIds = new Map<number, string | undefined>();
    for await (const rows of this.readRows(new NoteLog())) {
      for (const { rowNumber, content } of rows)
        identicalIds.set(rowNumber, matcher.takeIdentical(content));
    }
    return ({ rowNumber, content }) => identicalIds.get(rowNumber) ?? matcher.takeByKey(content);
  }

  private planRow(
    { rowNumber, row, content }: PlannedRow,
    item: Item | undefined,
  ): ItemChange | null {
    const { totals } = this;
    totals.qtyHeld += content.qtyHeld;
    totals.qtyWanted += content.qtyWanted;
    if (this.sampleItems.length < SAMPLE_ITEM_COUNT)
      this.sampleItems.push(this.toSample(row, content));

    if (item) {
      const update = buildItemUpdate(this.toCanonical(item), row, content.containerId);
      totals[update ? 'changedCount' : 'unchangedCount']++;
      if (update?.imageUrl) totals.photoCount++;
      if ((update?.patch.tags?.length ?? 0) > MAX_TAGS_PER_ITEM)
        this.notes.add('too_many_tags', { rowNumber });
      return update;
    }
    totals.newCount++;
    if (row.imageUrl) totals.photoCount++;
    for (const { id, label, mandatory } of this.request.destination.fields) {
      if (mandatory && !(id in row.fieldValues))
        this.notes.add('mandatory_missing', { column: label, rowNumber });
    }
    return { content, imageUrl: row.imageUrl };
  }

  private toCanonical(item: Item): Item {
    return { ...item, containerId: this.containers.getCanonicalId(item.containerId) };
  }

  private toSample({ path }: ImportedRow, content: ItemContent): SampleItem {
    const { name, qtyHeld, qtyWanted, tags, fieldValues } = content;
    const values = this.columns.flatMap(({ field }) => {
      const value = field && fieldValues[field.id];
      return field && value !== undefined ? [{ ...field, value }] : [];
    });
    return { name, path, qtyHeld, qtyWanted, tags, values };
  }
}
