import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { format, isSameDay, isToday, isYesterday } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeError } from '@/api/error_messages';
import type { CollectionProps } from '@/components/containers/collection_loader';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { ErrorState } from '@/components/ui/error_state';
import { useSyncRefreshControl } from '@/components/ui/refresh_control';
import { SectionLabel } from '@/components/ui/section_label';
import { Skeleton } from '@/components/ui/skeleton';
import { useListPadding } from '@/components/ui/use_list_padding';
import { useActivity } from '@/hooks/use_activity';
import { useIsOnline } from '@/hooks/use_is_online';
import type { RootStackParams } from '@/navigation/route_params';
import { spacing } from '@/theme/tokens';
import type { Activity } from '@domain/activity';

import { ActivityRow } from './activity_row';

function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return 'Today';
  return isYesterday(timestamp) ? 'Yesterday' : format(timestamp, 'd MMMM yyyy');
}

/** The history of the collection, or of the item `itemId`, grouped by day. */
export function ActivityList({
  collection,
  fields,
  itemId,
}: CollectionProps & { itemId?: string }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const isOnline = useIsOnline();
  const listPadding = useListPadding();
  const collectionId = collection.id;
  const refreshControl = useSyncRefreshControl(collectionId);
  const query = useActivity(collectionId, itemId);
  const { data: activities } = query;

  function getOpenHandler({ kind, subjectId }: Activity): (() => void) | undefined {
    if (itemId !== undefined || subjectId === null) return undefined;
    if (['item.create', 'item.update', 'photo.create', 'photo.delete'].includes(kind)) {
      return () => navigation.push('Item', { collectionId, itemId: subjectId });
    }
    if (kind !== 'container.create' && kind !== 'container.update') return undefined;
    return () => navigation.push('Container', { collectionId, containerId: subjectId });
  }

  function renderActivity({ item, index }: { item: Activity; index: number }): ReactElement {
    const previous = activities?.[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.createdAt, item.createdAt);
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel style={styles.day}>{formatDay(item.createdAt)}</SectionLabel>
        )}
        <ActivityRow
          activity={item}
          color={collection.color}
          fields={fields}
          onPress={getOpenHandler(item)}
        />
      </>
    );
  }

  function loadMore(): void {
    if (query.hasNextPage && isOnline) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (activities === undefined) {
    if (!isOnline) {
      return (
        <EmptyState
          illustration="offline"
          title="History needs a connection"
          message="It appears here as soon as you are back online."
        />
      );
    }
    return query.error ? (
      <ErrorState message={describeError(query.error)} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    );
  }
  if (activities.length === 0) {
    return (
      <EmptyState
        illustration="clock"
        title="No changes yet"
        message="Changes appear here once they have synced."
      />
    );
  }
  return (
    <FlashList
      data={activities}
      keyExtractor={(activity) => String(activity.revision)}
      renderItem={renderActivity}
      refreshControl={refreshControl}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label="Show earlier changes"
            disabled={!isOnline}
            isLoading={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      contentContainerStyle={listPadding}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: spacing.lg, paddingBottom: spacing.xs } });
