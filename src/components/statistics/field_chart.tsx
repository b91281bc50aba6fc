import { type ReactElement, type ReactNode, useState } from 'react';

import { QueryState } from '@/components/ui/query_state';
import { Text } from '@/components/ui/text';
import type { ValueBucket } from '@/database/queries/statistics';
import { useFormatters } from '@/hooks/use_formatters';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useValueDistribution } from '@/hooks/use_statistics';
import { formatFieldValue } from '@domain/formats';
import type { Field } from '@domain/model';

import { type Bar, BarChart } from './bar_chart';
import { FieldChips } from './field_chips';
import { type ChartProps, StatisticsSection } from './statistics_section';

function ValueBars({
  collection,
  container,
  field,
  onOpenItems,
}: ChartProps & { field: Field }): ReactElement {
  const { formatCount } = useFormatters();
  const { separators } = useInputLocale();
  const query = useValueDistribution(
    { collectionId: collection.id, containerId: container.id },
    field,
  );
  const fieldId = field.id;

  function createValueBar({ minimum, maximum, itemCount }: ValueBucket): Bar {
    const labels = new Set(
      [minimum, maximum].map((value) => formatFieldValue(field, value, separators)),
    );
    return {
      key: `value ${minimum}`,
      label: Array.from(labels).join(' – '),
      itemCount,
      onPress: () =>
        onOpenItems(
          minimum === maximum
            ? { fieldValue: { fieldId, value: minimum } }
            : { fieldRange: { fieldId, minimum, maximum } },
        ),
    };
  }

  return (
    <QueryState query={query}>
      {({ buckets, valueCount }) => {
        const emptyBar: Bar = {
          key: 'empty',
          label: 'No value',
          itemCount: container.itemCount - valueCount,
          isRemainder: true,
          onPress: () => onOpenItems({ fieldValue: { fieldId, value: null } }),
        };
        const bars = [...buckets.map(createValueBar), emptyBar].filter((bar) => bar.itemCount > 0);
        const otherCount = buckets.reduce((rest, bucket) => rest - bucket.itemCount, valueCount);
        return (
          <>
            <BarChart bars={bars} color={collection.color} />
            {otherCount > 0 && (
              <Text variant="caption" color="textSecondary">
                {`Not shown: ${formatCount(otherCount, 'item')} with less common values.`}
              </Text>
            )}
          </>
        );
      }}
    </QueryState>
  );
}

export function FieldChart({ fields, ...chartProps }: ChartProps & { fields: Field[] }): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  // A string field is often a catalogue number, whose values are all different.
  const defaultField = fields.find(({ type }) => type !== 'string') ?? fields[0];
  const field = fields.find(({ id }) => id === selectedId) ?? defaultField;
  if (!field) return null;
  return (
    <StatisticsSection title={`By ${field.label}`}>
      {fields.length > 1 && (
        <FieldChips
          fields={fields}
          selectedId={field.id}
          purpose="Chart of"
          onSelect={setSelectedId}
        />
      )}
      <ValueBars {...chartProps} field={field} />
    </StatisticsSection>
  );
}
