import type { Collection, Field, Item } from '@domain/model';

export type CollectionAppearance = Pick<Collection, 'color' | 'icon'>;

/** The props that a list row and a grid tile share. */
export interface ItemViewProps {
  item: Item;
  collection: CollectionAppearance;
  /** The collection's fields. Those flagged show-in-list are displayed. */
  fields: readonly Field[];
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defined in selection mode, in which the view is a checkbox. */
  isSelected?: boolean;
}
