/** What one committed transaction changed in one collection. */
export interface DataChange {
  collectionId: string;
  /** The collection's own row was added, changed or removed. */
  hasCollectionChanged: boolean;
  haveFieldsChanged: boolean;
  /** A container was added, renamed, moved, deleted or restored. */
  haveContainersChanged: boolean;
  /** Items that were added, changed or removed. */
  itemIds: string[];
  /** The containers of `itemIds`, before and after the change. */
  containerIds: string[];
  /** Containers that gained or lost an item that is not in the trash. */
  resizedContainerIds: string[];
  /** Names of the properties of `Item` that differ in at least one item that existed before. */
  itemProperties: string[];
  /** Ids of the fields whose value differs in at least one item that existed before. */
  valueFieldIds: string[];
}

/** A `DataChange` in which everything that `overrides` omits is unchanged. */
export function createDataChange(
  collectionId: string,
  overrides: Partial<DataChange> = {},
): DataChange {
  return {
    collectionId,
    hasCollectionChanged: false,
    haveFieldsChanged: false,
    haveContainersChanged: false,
    itemIds: [],
    containerIds: [],
    resizedContainerIds: [],
    itemProperties: [],
    valueFieldIds: [],
    ...overrides,
  };
}
