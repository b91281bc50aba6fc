import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { getListValues } from '@/formatting/item_text';
import { useFormatters } from '@/hooks/use_formatters';
import { useInputLocale } from '@/hooks/use_input_locale';

import { HighlightedText } from './highlighted_text';
import { ItemRow, type ItemRowProps } from './item_row';
import { findMatchSnippet } from './match_snippet';

interface LocatedItemRowProps extends ItemRowProps {
  /** From `formatPath`. */
  pathText: string;
}

/** A search result: the row with its path, its quantity held, and the text that matched. */
export function LocatedItemRow({ pathText, ...rowProps }: LocatedItemRowProps): ReactElement {
  const { item, fields, queryWords = [] } = rowProps;
  const { formatNumber } = useFormatters();
  const { separators } = useInputLocale();
  const listTexts = getListValues(item, fields, separators).map(({ text }) => text);
  const snippet = findMatchSnippet(item, fields, queryWords, [item.name, ...listTexts]);

  return (
    <ItemRow {...rowProps} isQuantityInline>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {`${pathText} · ${formatNumber(item.qtyHeld)}\u00a0held`}
      </Text>
      {snippet !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          <HighlightedText text={snippet} queryWords={queryWords} />
        </Text>
      )}
    </ItemRow>
  );
}
