export const PHOTOS_MIGRATION = `
  CREATE TABLE unsent_photos (
    id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    position INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL
  );
  CREATE INDEX unsent_photos_by_item ON unsent_photos (item_id, position);
`;
