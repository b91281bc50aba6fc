export const SYNC_MIGRATION = `
  CREATE TABLE drafts (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
`;
