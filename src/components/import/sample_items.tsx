import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFieldValue } from '@domain/formats';

import type { ImportDraft } from '@/api/imports';
import { Section } from '@/components/transfer/section';
import { CardList } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useInputLocale } from '@/hooks/use_input_locale';
import { spacing } from '@/theme/tokens';

type SampleItem = ImportDraft['preview']['items'][number];

const SHOWN_ITEM_COUNT = 3;

/** The file's first rows, as the items that they become. */
export function SampleItems({ items }: { items: readonly SampleItem[] }): ReactElement {
  return (
    <Section title="Preview">
      <CardList>
        {items.slice(0, SHOWN_ITEM_COUNT).map((item, index) => (
          <SampleItemRow key={index} item={item} />
        ))}
      </CardList>
    </Section>
  );
}

function SampleItemRow({ item }: { item: SampleItem }): ReactElement {
  const { separators } = useInputLocale();
  const values = [true, false].flatMap((isListed) =>
    item.values.filter(({ showInList }) => showInList === isListed),
  );
  const facts = [
    item.path.join(' › '),
    `${item.qtyHeld} held`,
    item.qtyWanted > 0 && `${item.qtyWanted} wanted`,
    item.tags.join(', '),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <Text variant="rowTitle" numberOfLines={2}>
        {item.name}
      </Text>
      <Text variant="caption" color="accentText" numberOfLines={1}>
        {facts.join(' · ')}
      </Text>
      {values.length > 0 && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {values.map((value, index) => (
            <Text key={index}>
              {`${index > 0 ? ' · ' : ''}${value.label}\u00a0`}
              <Text color="text" weight="medium">
                {formatFieldValue(value, value.value, separators)}
              </Text>
            </Text>
          ))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
