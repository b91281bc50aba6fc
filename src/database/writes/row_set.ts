import type { Column, SQL } from 'drizzle-orm';

import { isOneOf } from './bulk_statements';

/** Three states of one row. `null` means that the row does not exist in that state. */
export interface RowEntry<Row> {
  id: string;
  /** What the table holds. */
  stored: Row | null;
  /** The row before the changes that this transaction applies. */
  base: Row | null;
  /** What the table will hold. */
  current: Row | null;
}

/**
 * The rows of one table that a transaction has read, with its unsaved edits. Reads load rows on
 * demand and see those edits. Rows are immutable: an edit replaces the object.
 */
export class RowSet<Row extends { id: string }> {
  private readonly entries = new Map<string, RowEntry<Row>>();
  private isFullyLoaded = false;

  constructor(
    private readonly idColumn: Column,
    private readonly selectRows: (condition?: SQL) => Promise<Row[]>,
  ) {}

  getEntries(): RowEntry<Row>[] {
    return Array.from(this.entries.values());
  }

  async get(id: string): Promise<Row | null> {
    await this.load([id]);
    return this.entries.get(id)?.current ?? null;
  }

  /** Omits the ids that have no row. */
  async getMany(ids: readonly string[]): Promise<Row[]> {
    await this.load(ids);
    return ids.flatMap((id) => this.entries.get(id)?.current ?? []);
  }

  async getAll(): Promise<Row[]> {
    if (!this.isFullyLoaded) this.addStoredRows(await this.selectRows());
    this.isFullyLoaded = true;
    return this.getLoaded();
  }

  getLoaded(): Row[] {
    return this.getEntries().flatMap((entry) => entry.current ?? []);
  }

  /** `condition` selects among the stored rows what `predicate` selects among the edited ones. */
  async find(condition: SQL | undefined, predicate: (row: Row) => boolean): Promise<Row[]> {
    this.addStoredRows(await this.selectRows(condition));
    return this.getLoaded().filter(predicate);
  }

  /** Replaces a row that this set has returned. */
  replace(row: Row): void {
    this.getEntry(row.id).current = row;
  }

  /** Does nothing if the row exists. */
  async insert(row: Row): Promise<void> {
    if (!(await this.get(row.id))) this.replace(row);
  }

  /** Does nothing if the row does not exist. */
  async update(id: string, getChanges: (row: Row) => Partial<Row>): Promise<void> {
    const row = await this.get(id);
    if (row) this.replace({ ...row, ...getChanges(row) });
  }

  async remove(id: string): Promise<void> {
    await this.load([id]);
    this.getEntry(id).current = null;
  }

  /** Sets the server's state of rows, on top of which pending changes are then applied. */
  async resetTo(rows: readonly Row[], absentIds: readonly string[] = []): Promise<void> {
    await this.load([...rows.map((row) => row.id), ...absentIds]);
    for (const row of rows) Object.assign(this.getEntry(row.id), { base: row, current: row });
    for (const id of absentIds) Object.assign(this.getEntry(id), { base: null, current: null });
  }

  private async load(ids: readonly string[]): Promise<void> {
    const missingIds = ids.filter((id) => !this.entries.has(id));
    if (missingIds.length > 0 && !this.isFullyLoaded) {
      this.addStoredRows(await this.selectRows(isOneOf(this.idColumn, missingIds)));
    }
    for (const id of missingIds) this.addEntry(id, null);
  }

  private addStoredRows(rows: readonly Row[]): void {
    for (const row of rows) this.addEntry(row.id, row);
  }

  private addEntry(id: string, stored: Row | null): void {
    if (!this.entries.has(id)) this.entries.set(id, { id, stored, base: stored, current: stored });
  }

  private getEntry(id: string): RowEntry<Row> {
    const entry = this.entries.get(id);
    if (!entry) throw new Error(`Row ${id} was edited before it was loaded.`);
    return entry;
  }
}
