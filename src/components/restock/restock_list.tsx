import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectionProps } from '@/components/containers/collection_loader';
import { DownloadNotice } from '@/components/items/download_notice';
import { useSyncRefreshControl } from '@/components/ui/refresh_control';
import { SectionLabel } from '@/components/ui/section_label';
import { SummaryStrip } from '@/components/ui/summary_strip';
import { useBottomInset } from '@/components/ui/use_bottom_inset';
import type { ItemScope } from '@/database/queries/conditions';
import type { LocatedItem } from '@/database/queries/container_paths';
import { formatPath } from '@/formatting/item_text';
import { useFormatters } from '@/hooks/use_formatters';
import { useRestockTotals } from '@/hooks/use_restock';
import { spacing } from '@/theme/tokens';
import { hasPermission } from '@domain/roles';

import { RestockRow } from './restock_row';

function RestockSummary({ scope }: { scope: ItemScope }): ReactElement {
  const { formatNumber } = useFormatters();
  const { itemCount, shortfall } = useRestockTotals(scope).data ?? {};
  const format = (count?: number): string => (count === undefined ? '…' : formatNumber(count));

  return (
    <View style={styles.summary}>
      <SummaryStrip
        entries={[
          { value: format(itemCount), label: itemCount === 1 ? 'item short' : 'items short' },
          { value: format(shortfall), label: shortfall === 1 ? 'piece to find' : 'pieces to find' },
        ]}
      />
      <DownloadNotice collectionId={scope.collectionId} />
    </View>
  );
}

interface RestockListProps extends CollectionProps {
  scope: ItemScope;
  /** The items of each container are consecutive. */
  items: LocatedItem[];
  onEndReached: () => void;
}

export function RestockList({
  collection,
  fields,
  scope,
  items,
  onEndReached,
}: RestockListProps): ReactElement {
  const refreshControl = useSyncRefreshControl(collection.id);
  const paddingBottom = useBottomInset() + spacing.xl;
  const canEdit = hasPermission(collection.role, 'editContent');

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {item.containerId !== items[index - 1]?.containerId && (
            <SectionLabel style={styles.heading}>
              {formatPath(item.path, collection.name)}
            </SectionLabel>
          )}
          <RestockRow
            item={item}
            fields={fields}
            color={collection.color}
            icon={collection.icon}
            canEdit={canEdit}
          />
        </>
      )}
      ListHeaderComponent={<RestockSummary scope={scope} />}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
