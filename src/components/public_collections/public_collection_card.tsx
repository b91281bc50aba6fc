import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicCollection } from '@/api/public_collections';
import { CollectionCover } from '@/components/collections/collection_cover';
import { PhotoImage } from '@/components/photos/photo_image';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';

export const PublicCollectionCard = memo(function PublicCollectionCard({
  collection,
}: {
  collection: PublicCollection;
}): ReactElement {
  const navigation = useNavigation();
  const { formatCount, formatRelativeTime } = useFormatters();
  const { id, name, description, ownerName, itemCount, updatedAt, coverPhotos } = collection;
  return (
    <Card onPress={() => navigation.navigate('Container', { collectionId: id })}>
      <CollectionCover
        color={collection.color}
        icon={collection.icon}
        pictures={coverPhotos.map((photo) => (
          <PhotoImage key={photo.id} photo={photo} />
        ))}
      />
      <View style={styles.body}>
        <Text variant="subheading" weight="bold" numberOfLines={2}>
          {name}
        </Text>
        {description ? (
          <Text variant="label" weight="regular" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          By {ownerName} · {formatCount(itemCount, 'item')} · Updated{' '}
          {formatRelativeTime(updatedAt)}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
