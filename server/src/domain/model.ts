/** The catalogue's entities, as the API sends them and the device stores them. */

export const ROLES = ['READ', 'WRITE', 'ADMIN', 'OWNER'] as const;
export type Role = (typeof ROLES)[number];

export const FIELD_TYPES = ['string', 'number', 'date'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const COLLECTION_COLORS = ['sage', 'terracotta', 'blue', 'plum', 'ochre', 'teal'] as const;
export type CollectionColor = (typeof COLLECTION_COLORS)[number];

export const COLLECTION_ICONS = [
  'archive',
  'coin',
  'stamp',
  'record',
  'book',
  'card',
  'wine',
  'brick',
  'pantry',
  'game',
  'film',
  'camera',
  'watch',
  'gem',
  'art',
  'toy',
  'car',
  'plant',
] as const;
export type CollectionIcon = (typeof COLLECTION_ICONS)[number];

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

/** A number for a number field, `YYYY-MM-DD` for a date field, and text for a string field. */
export type FieldValue = string | number;

/** Values by field id. A field without a value has no entry. */
export type FieldValues = Record<string, FieldValue>;

/** Changed values by field id; `null` clears a value. */
export type FieldValueChanges = Record<string, FieldValue | null>;

export interface Collection {
  id: string;
  ownerId: string;
  ownerName: string;
  name: string;
  description: string;
  isPublic: boolean;
  /** Labels of the container depths 1, 2, ... below the root container. */
  levelLabels: string[];
  color: CollectionColor;
  icon: CollectionIcon;
  /** Whether the requesting user watches the collection. */
  isWatched: boolean;
  updatedAt: Timestamp;
}

/** Both properties are set while a row is in the trash. Rows deleted together share `deletionId`. */
export interface TrashState {
  deletedAt: Timestamp | null;
  deletionId: string | null;
}

/** The root container has the collection's id and a `parentId` of `null`. */
export interface Container extends TrashState {
  id: string;
  collectionId: string;
  parentId: string | null;
  name: string;
  position: number;
}

export interface Field {
  id: string;
  collectionId: string;
  label: string;
  type: FieldType;
  mandatory: boolean;
  showInList: boolean;
  searchable: boolean;
  format: string;
  position: number;
  /** Hides the definition and its values from non-members of a public collection. */
  isMembersOnly: boolean;
}

/**
 * An uploaded photo has server-relative paths in `url` and `thumbnailUrl`. A photo created from an
 * item's `imageUrl` has that absolute address in `sourceUrl` instead, and the item's id as its id.
 */
export interface Photo {
  id: string;
  url: string | null;
  thumbnailUrl: string | null;
  sourceUrl: string | null;
  position: number;
}

/** The properties of an item that its `version` covers. */
export interface ItemContent {
  containerId: string;
  name: string;
  description: string;
  qtyHeld: number;
  qtyWanted: number;
  barcode: string | null;
  fieldValues: FieldValues;
  tags: string[];
}

export interface Item extends ItemContent, TrashState {
  id: string;
  collectionId: string;
  position: number;
  /** In display order; the first is the cover. */
  photos: Photo[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
  updatedBy: string | null;
  version: number;
}

/** The changed properties of an item. `fieldValues` merges by field id; `tags` replaces. */
export type ItemPatch = Partial<Omit<ItemContent, 'fieldValues'>> & {
  fieldValues?: FieldValueChanges;
};

export type BulkAction =
  | { type: 'move'; containerId: string }
  | { type: 'addTags'; tags: string[] }
  | { type: 'removeTags'; tags: string[] }
  | { type: 'setField'; fieldId: string; value: FieldValue | null }
  | { type: 'delete'; deletionId: string };

export type SortDirection = 'ascending' | 'descending';

/** `position` is the user-defined order. */
export type ItemSort =
  | { key: 'name' | 'createdAt' | 'updatedAt'; direction: SortDirection }
  | { key: 'field'; fieldId: string; direction: SortDirection }
  | { key: 'position' };
