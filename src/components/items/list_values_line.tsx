import { Fragment, type ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { getListValues } from '@/formatting/item_text';
import { useInputLocale } from '@/hooks/use_input_locale';
import type { Field, Item } from '@domain/model';

import { HighlightedText } from './highlighted_text';

interface ListValuesLineProps {
  item: Item;
  fields: readonly Field[];
  queryWords?: readonly string[];
}

/** The show-in-list fields of an item, as in "Year 1850 · Value 84.00 €". */
export function ListValuesLine({
  item,
  fields,
  queryWords,
}: ListValuesLineProps): ReactElement | null {
  const { separators } = useInputLocale();
  const values = getListValues(item, fields, separators);
  if (values.length === 0) return null;

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {values.map(({ fieldId, label, text }, index) => (
        <Fragment key={fieldId}>
          {index > 0 && ' · '}
          {`${label}\u00a0`}
          <Text color="text" weight="medium">
            <HighlightedText text={text} queryWords={queryWords} />
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
