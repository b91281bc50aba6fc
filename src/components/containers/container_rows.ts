import type { ChildContainer } from '@/database/queries/containers';
import type { ListLayout } from '@/hooks/use_list_preferences';
import type { Item } from '@domain/model';

/** One virtualized list holds child containers and items, since either can number thousands. */
export type ContainerRow = { key: string } & (
  | { type: 'containersLabel' }
  | { type: 'containers'; containers: ChildContainer[] }
  | { type: 'itemsToolbar' }
  | { type: 'item'; item: Item }
  | { type: 'tiles'; items: Item[] }
);

function splitIntoRows<Cell>(cells: Cell[], columnCount: number): Cell[][] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** The rows above the items. */
export function buildLeadingRows(
  containers: ChildContainer[],
  hasItems: boolean,
  columnCount: number,
): ContainerRow[] {
  const rows = splitIntoRows(containers, columnCount).map((cells, index): ContainerRow => ({
    key: `containers-${index}`,
    type: 'containers',
    containers: cells,
  }));
  if (containers.length > 0) rows.unshift({ key: 'containersLabel', type: 'containersLabel' });
  if (hasItems) rows.push({ key: 'itemsToolbar', type: 'itemsToolbar' });
  return rows;
}

export function buildItemRows(
  items: Item[],
  layout: ListLayout,
  columnCount: number,
): ContainerRow[] {
  if (layout === 'list') return items.map((item) => ({ key: item.id, type: 'item', item }));
  return splitIntoRows(items, columnCount).map((cells, index) => ({
    key: `tiles-${index}`,
    type: 'tiles',
    items: cells,
  }));
}
