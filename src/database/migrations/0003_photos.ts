const ADD_REFERENCES = `
  INSERT INTO thumbnails
    SELECT value ->> 'id', new.collection_id, value ->> 'thumbnailUrl', 1, 0
    FROM json_each(new.photos) WHERE value ->> 'thumbnailUrl' IS NOT NULL
    ON CONFLICT (photo_id) DO UPDATE SET is_referenced = 1;
`;

const REMOVE_REFERENCES = `
  UPDATE thumbnails SET is_referenced = 0
    WHERE photo_id IN (SELECT value ->> 'id' FROM json_each(old.photos));
`;

export const PHOTOS_MIGRATION = `
  CREATE TABLE unsent_photos (
    id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    display_index INTEGER NOT NULL,
    failure_count INTEGER NOT NULL DEFAULT 0,
    error_code TEXT
  );
  CREATE INDEX unsent_photos_by_item ON unsent_photos (item_id, display_index);

  CREATE TABLE thumbnails (
    photo_id TEXT PRIMARY KEY NOT NULL,
    collection_id TEXT NOT NULL,
    url TEXT NOT NULL,
    is_referenced INTEGER NOT NULL,
    is_stored INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX thumbnails_by_state ON thumbnails (is_referenced, is_stored, collection_id);

  CREATE TRIGGER thumbnails_insert AFTER INSERT ON items WHEN new.photos <> '[]'
    BEGIN ${ADD_REFERENCES} END;
  CREATE TRIGGER thumbnails_delete AFTER DELETE ON items WHEN old.photos <> '[]'
    BEGIN ${REMOVE_REFERENCES} END;
  CREATE TRIGGER thumbnails_update AFTER UPDATE OF photos ON items WHEN old.photos <> new.photos
    BEGIN ${REMOVE_REFERENCES} ${ADD_REFERENCES} END;
`;
