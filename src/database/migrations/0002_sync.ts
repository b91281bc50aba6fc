export const SYNC_MIGRATION = `
  CREATE TABLE pending_changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    collection_id TEXT NOT NULL,
    status TEXT NOT NULL,
    queued_at TEXT NOT NULL,
    server_error_count INTEGER NOT NULL,
    acknowledged_revision INTEGER,
    acknowledged_version INTEGER,
    problem_id TEXT,
    failure TEXT,
    change TEXT NOT NULL,
    context TEXT NOT NULL
  );
  CREATE INDEX pending_changes_by_status ON pending_changes (status, collection_id, sequence);
  CREATE INDEX pending_changes_by_problem ON pending_changes (problem_id)
    WHERE problem_id IS NOT NULL;

  CREATE TABLE server_snapshots (
    collection_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    row TEXT,
    PRIMARY KEY (collection_id, table_name, id)
  );

  CREATE TABLE own_versions (
    item_id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    first_version INTEGER NOT NULL,
    last_version INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE feed_states (
    collection_id TEXT PRIMARY KEY NOT NULL,
    epoch TEXT,
    cursor TEXT,
    revision INTEGER NOT NULL,
    is_downloaded INTEGER NOT NULL,
    server_item_count INTEGER NOT NULL,
    revision_before_restore INTEGER
  );

  CREATE TABLE unconfirmed_rows (
    collection_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (collection_id, table_name, id)
  ) WITHOUT ROWID;

  CREATE TABLE drafts (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
`;
