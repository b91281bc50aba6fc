import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/query_state';
import type { PeriodCount } from '@/database/queries/statistics';
import { useAdditionsByPeriod } from '@/hooks/use_statistics';

import { type Bar, BarChart } from './bar_chart';
import { type ChartProps, INITIAL_BAR_COUNT, StatisticsSection } from './statistics_section';

const PERIOD_PATTERNS = { day: 'd MMMM yyyy', month: 'MMMM yyyy', year: 'yyyy' };

/** The periods in which items were added, latest first. */
export function AdditionsChart({ collection, container, onOpenItems }: ChartProps): ReactElement {
  const query = useAdditionsByPeriod({ collectionId: collection.id, containerId: container.id });

  function createBar({ unit, start, end, itemCount }: PeriodCount): Bar {
    const createdRange = { start: start.toISOString(), end: end.toISOString() };
    return {
      key: createdRange.start,
      label: format(start, PERIOD_PATTERNS[unit]),
      itemCount,
      onPress: () => onOpenItems({ createdRange }),
    };
  }

  return (
    <StatisticsSection title="By date added">
      <QueryState query={query}>
        {(periods) => (
          <BarChart
            bars={periods
              .filter((period) => period.itemCount > 0)
              .map(createBar)
              .reverse()}
            color={collection.color}
            initialCount={INITIAL_BAR_COUNT}
          />
        )}
      </QueryState>
    </StatisticsSection>
  );
}
