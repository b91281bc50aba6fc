import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useFormatters } from '@/hooks/use_formatters';
import type { Item } from '@domain/model';
import { getShortfall } from '@domain/quantities';

/** The shortfall if there is one, otherwise any quantity held other than 1. */
export function QuantityBadge({ item }: { item: Item }): ReactElement | null {
  const { formatNumber } = useFormatters();
  const shortfall = getShortfall(item);

  if (shortfall > 0) return <Badge tone="warning" label={`Need ${formatNumber(shortfall)}`} />;
  if (item.qtyHeld === 1) return null;
  return <Badge label={item.qtyHeld === 0 ? 'None held' : `×${formatNumber(item.qtyHeld)}`} />;
}
