import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { QueryState } from '@/components/ui/query_state';
import { SwitchRow } from '@/components/ui/switch_row';
import { Text } from '@/components/ui/text';
import type { ContainerDetails } from '@/database/queries/containers';
import { useFormatters } from '@/hooks/use_formatters';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useFieldTotal } from '@/hooks/use_statistics';
import { formatFieldValue, isCurrencyFormat } from '@domain/formats';
import type { Field } from '@domain/model';

import { FieldChips } from './field_chips';
import { StatisticsSection } from './statistics_section';

interface TotalProps {
  container: ContainerDetails;
  field: Field;
  isMultiplied: boolean;
}

function Total({ container, field, isMultiplied }: TotalProps): ReactElement {
  const { formatCount, formatNumber } = useFormatters();
  const { separators } = useInputLocale();
  const scope = { collectionId: container.collectionId, containerId: container.id };
  return (
    <QueryState query={useFieldTotal(scope, field.id)}>
      {({ total, totalTimesQuantity, valueCount }) => (
        <View>
          <Text variant="title" testID="field-total">
            {formatFieldValue(field, isMultiplied ? totalTimesQuantity : total, separators)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${field.label} is filled in for ${formatNumber(valueCount)} of ${formatCount(container.itemCount, 'item')}`}
          </Text>
        </View>
      )}
    </QueryState>
  );
}

/** The total of one number field. Only an amount of money is preselected: years have no total. */
export function FieldTotal({
  container,
  fields,
}: {
  container: ContainerDetails;
  fields: Field[];
}): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const [isMultiplied, setIsMultiplied] = useState(true);
  const numberFields = fields.filter(({ type }) => type === 'number');
  const field =
    numberFields.find(({ id }) => id === selectedId) ?? numberFields.find(isCurrencyFormat);
  if (numberFields.length === 0) return null;

  return (
    <StatisticsSection title={field ? `Total ${field.label}` : 'Totals'}>
      {(!field || numberFields.length > 1) && (
        <FieldChips
          fields={numberFields}
          selectedId={field?.id}
          purpose="Total of"
          onSelect={setSelectedId}
        />
      )}
      {field ? (
        <Card isPadded>
          <Total container={container} field={field} isMultiplied={isMultiplied} />
          <Divider />
          <SwitchRow
            label="Multiply by quantity held"
            value={isMultiplied}
            onValueChange={setIsMultiplied}
          />
        </Card>
      ) : (
        <Text variant="caption" color="textSecondary">
          Choose a field to add up.
        </Text>
      )}
    </StatisticsSection>
  );
}
