import type { ReactNode } from 'react';

import { useTags } from '@/hooks/use_tags';

import { BarChart } from './bar_chart';
import { type ChartProps, INITIAL_BAR_COUNT, StatisticsSection } from './statistics_section';

export function TagChart({ collection, container, onOpenItems }: ChartProps): ReactNode {
  const { data: tags = [] } = useTags(collection.id, container.id);
  if (tags.length === 0) return null;

  const bars = tags.map(({ name, itemCount }) => ({
    key: name,
    label: name,
    itemCount,
    onPress: () => onOpenItems({ tags: [name] }),
  }));
  return (
    <StatisticsSection title="By tag">
      <BarChart bars={bars} color={collection.color} initialCount={INITIAL_BAR_COUNT} />
    </StatisticsSection>
  );
}
