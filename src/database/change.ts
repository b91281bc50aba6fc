import type {
  BulkAction,
  Collection,
  Container,
  Field,
  ItemContent,
  ItemPatch,
} from '@domain/model';

export type CollectionProperties = Pick<
  Collection,
  'name' | 'description' | 'levelLabels' | 'color' | 'icon'
>;
export type ContainerProperties = Pick<Container, 'name'> & { parentId: string };
export type FieldProperties = Pick<
  Field,
  'label' | 'mandatory' | 'showInList' | 'searchable' | 'format'
>;

/**
 * One user action, as stored in the queue. `id` identifies the row that it affects. An `afterId` of
 * `null` moves the row to the first position.
 */
export type Change =
  | { kind: 'collection.create'; id: string; properties: CollectionProperties }
  | { kind: 'collection.update'; id: string; properties: Partial<CollectionProperties> }
  | { kind: 'collection.delete'; id: string }
  | { kind: 'collection.watch'; id: string; isWatched: boolean }
  | { kind: 'field.create'; id: string; properties: FieldProperties & Pick<Field, 'type'> }
  | { kind: 'field.update'; id: string; properties: Partial<FieldProperties> }
  | { kind: 'field.reorder'; id: string; afterId: string | null }
  | { kind: 'field.delete'; id: string }
  | { kind: 'container.create'; id: string; properties: ContainerProperties }
  | { kind: 'container.update'; id: string; properties: Partial<ContainerProperties> }
  | { kind: 'container.delete'; id: string; deletionId: string }
  | { kind: 'item.create'; id: string; properties: ItemContent & { imageUrl?: string } }
  | { kind: 'item.update'; id: string; baseVersion: number; properties: ItemPatch }
  | { kind: 'item.adjustQuantity'; id: string; delta: number }
  | { kind: 'item.reorder'; id: string; afterId: string | null }
  | { kind: 'item.delete'; id: string; deletionId: string }
  | { kind: 'items.edit'; itemIds: string[]; action: BulkAction }
  | { kind: 'tag.rename'; name: string; newName: string }
  | { kind: 'tag.delete'; name: string }
  | { kind: 'trash.restore'; deletionId: string }
  | { kind: 'photo.reorder'; id: string; itemId: string; afterId: string | null }
  | { kind: 'photo.delete'; id: string; itemId: string };
