import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadNotice } from '@/components/items/download_notice';
import { Badge } from '@/components/ui/badge';
import { SummaryStrip } from '@/components/ui/summary_strip';
import { Text } from '@/components/ui/text';
import type { ContainerDetails } from '@/database/queries/containers';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import { hasPermission } from '@domain/roles';

import { Breadcrumb } from './breadcrumb';
import { useOpenContainer } from './use_open_container';

interface ContainerOverviewProps {
  collection: LocalCollection;
  container: ContainerDetails;
}

/** The breadcrumb, the name and the totals of everything inside the container. */
export function ContainerOverview({ collection, container }: ContainerOverviewProps): ReactElement {
  const navigation = useNavigation();
  const openContainer = useOpenContainer(collection.id);
  const { formatNumber } = useFormatters();
  const { itemCount, pieceCount, restockCount } = container;
  const isRoot = container.parentId === null;

  return (
    <View style={styles.overview}>
      <View>
        {!isRoot && (
          <View style={styles.breadcrumb}>
            <Breadcrumb collection={collection} path={container.path} onSelect={openContainer} />
          </View>
        )}
        <Text role="heading" variant="title" numberOfLines={2}>
          {isRoot ? collection.name : container.name}
        </Text>
        {isRoot && collection.description !== '' && (
          <Text color="textSecondary" numberOfLines={3}>
            {collection.description}
          </Text>
        )}
      </View>
      {isRoot && !hasPermission(collection.role, 'editContent') && (
        <View style={styles.access}>
          <Badge label="View only" />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.owner}>
            {`Collected by ${collection.ownerName}`}
          </Text>
        </View>
      )}
      {itemCount > 0 && (
        <SummaryStrip
          entries={[
            { value: formatNumber(itemCount), label: itemCount === 1 ? 'item' : 'items' },
            { value: formatNumber(pieceCount), label: pieceCount === 1 ? 'piece' : 'pieces' },
            {
              value: formatNumber(restockCount),
              label: 'to restock',
              onPress: () =>
                navigation.navigate('Restock', {
                  collectionId: collection.id,
                  containerId: container.id,
                }),
            },
          ]}
        />
      )}
      <DownloadNotice collectionId={collection.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  // The links' touch targets are taller than their text.
  breadcrumb: { marginBottom: -spacing.sm },
  access: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  owner: { flex: 1 },
});
