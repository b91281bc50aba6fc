/** No foreign keys: the feed may deliver a row before its parent. */
const TABLES = `
  CREATE TABLE collections (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT NOT NULL,
    owner_name TEXT NOT NULL,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    is_public INTEGER NOT NULL,
    level_labels TEXT NOT NULL,
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    is_watched INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    role TEXT
  );

  CREATE TABLE fields (
    id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    label TEXT NOT NULL,
    type TEXT NOT NULL,
    mandatory INTEGER NOT NULL,
    show_in_list INTEGER NOT NULL,
    searchable INTEGER NOT NULL,
    format TEXT NOT NULL,
    position INTEGER NOT NULL,
    is_members_only INTEGER NOT NULL
  );
  CREATE INDEX fields_by_collection ON fields (collection_id, position);

  CREATE TABLE containers (
    id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    parent_id TEXT,
    name TEXT NOT NULL,
    position INTEGER NOT NULL,
    deleted_at TEXT,
    deletion_id TEXT,
    name_sort_key TEXT NOT NULL
  );
  CREATE INDEX containers_by_parent ON containers (parent_id, deleted_at, name_sort_key, id);
  CREATE INDEX containers_by_collection ON containers (collection_id, deleted_at);

  CREATE TABLE items (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    collection_id TEXT NOT NULL,
    container_id TEXT NOT NULL,
    name TEXT NOT NULL,
    qty_held INTEGER NOT NULL,
    qty_wanted INTEGER NOT NULL,
    barcode TEXT,
    position INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    updated_by TEXT,
    version INTEGER NOT NULL,
    deleted_at TEXT,
    deletion_id TEXT,
    photos TEXT NOT NULL,
    tags TEXT NOT NULL,
    field_values TEXT NOT NULL,
    description TEXT NOT NULL,
    name_sort_key TEXT NOT NULL,
    barcode_key TEXT,
    tag_keys TEXT NOT NULL,
    sort_values TEXT NOT NULL,
    folded_values TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  -- Covers every sort of one container without reading the table.
  CREATE INDEX items_by_container ON items
    (container_id, deleted_at, name_sort_key, id, position, created_at, updated_at, sort_values);
  -- Covers a search, which scans in name order and stops at the result limit.
  CREATE INDEX items_by_collection ON items
    (collection_id, deleted_at, name_sort_key, container_id, created_at, search_text);
  CREATE INDEX items_to_restock ON items
    (collection_id, deleted_at, container_id, name_sort_key, qty_held, qty_wanted)
    WHERE deleted_at IS NULL AND qty_wanted > qty_held;
  CREATE INDEX items_by_barcode ON items (barcode_key) WHERE barcode_key IS NOT NULL;
  CREATE INDEX items_with_photos ON items (collection_id, updated_at)
    WHERE deleted_at IS NULL AND photos <> '[]';

  CREATE TABLE item_values (
    field_id TEXT NOT NULL,
    item_row_id INTEGER NOT NULL,
    value NOT NULL,
    folded_text TEXT,
    PRIMARY KEY (field_id, item_row_id)
  ) WITHOUT ROWID;

  CREATE TABLE item_tags (
    collection_id TEXT NOT NULL,
    tag_key TEXT NOT NULL,
    item_row_id INTEGER NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (collection_id, tag_key, item_row_id)
  ) WITHOUT ROWID;

  CREATE TABLE container_totals (
    container_id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    piece_count INTEGER NOT NULL,
    restock_count INTEGER NOT NULL
  ) WITHOUT ROWID;
`;

/**
 * Triggers that keep a derived table equal to the items that are not in the trash. `addRow` reads
 * `new`, `removeRow` reads `old`, and an update runs both when one of `columns` changes.
 */
function defineTriggers(name: string, columns: string[], addRow: string, removeRow: string): string {
  const watchedColumns = ['deleted_at', ...columns];
  const update = `UPDATE OF ${watchedColumns.join(', ')} ON items`;
  const hasChanged = watchedColumns.map((column) => `old.${column} IS NOT new.${column}`).join(' OR ');
  // In one trigger, `addRow` would follow a read of its own table and so need a temporary table.
  return `
    CREATE TRIGGER ${name}_insert AFTER INSERT ON items
      WHEN new.deleted_at IS NULL BEGIN ${addRow}; END;
    CREATE TRIGGER ${name}_delete AFTER DELETE ON items
      WHEN old.deleted_at IS NULL BEGIN ${removeRow}; END;
    CREATE TRIGGER ${name}_before_update BEFORE ${update}
      WHEN old.deleted_at IS NULL AND (${hasChanged}) BEGIN ${removeRow}; END;
    CREATE TRIGGER ${name}_after_update AFTER ${update}
      WHEN new.deleted_at IS NULL AND (${hasChanged}) BEGIN ${addRow}; END;
  `;
}

const VALUE_TRIGGERS = defineTriggers(
  'item_values',
  ['field_values'],
  `INSERT INTO item_values SELECT key, new.row_id, value, new.folded_values ->> fullkey
    FROM json_each(new.field_values)`,
  `DELETE FROM item_values
    WHERE item_row_id = old.row_id AND field_id IN (SELECT key FROM json_each(old.field_values))`,
);

const TAG_TRIGGERS = defineTriggers(
  'item_tags',
  ['tag_keys'],
  `INSERT INTO item_tags SELECT new.collection_id, key, new.row_id, value
    FROM json_each(new.tag_keys)`,
  `DELETE FROM item_tags WHERE collection_id = old.collection_id AND item_row_id = old.row_id
    AND tag_key IN (SELECT key FROM json_each(old.tag_keys))`,
);

const TOTAL_TRIGGERS = defineTriggers(
  'container_totals',
  ['container_id', 'qty_held', 'qty_wanted'],
  `INSERT INTO container_totals
    VALUES (new.container_id, new.collection_id, 1, new.qty_held, new.qty_wanted > new.qty_held)
    ON CONFLICT (container_id) DO UPDATE SET
      item_count = item_count + 1,
      piece_count = piece_count + excluded.piece_count,
      restock_count = restock_count + excluded.restock_count`,
  `UPDATE container_totals SET
      item_count = item_count - 1,
      piece_count = piece_count - old.qty_held,
      restock_count = restock_count - (old.qty_wanted > old.qty_held)
    WHERE container_id = old.container_id`,
);

export const CATALOGUE_MIGRATION = TABLES + VALUE_TRIGGERS + TAG_TRIGGERS + TOTAL_TRIGGERS;
