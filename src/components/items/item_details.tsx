import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Breadcrumb } from '@/components/containers/breadcrumb';
import type { CollectionProps } from '@/components/containers/collection_loader';
import { useOpenContainer } from '@/components/containers/use_open_container';
import { FieldDisplay, InlineDisplay } from '@/components/field_values/field_display';
import { PhotoGallery } from '@/components/photos/photo_gallery';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useContainer } from '@/hooks/use_containers';
import { useFormatters } from '@/hooks/use_formatters';
import type { RootStackParams } from '@/navigation/route_params';
import { spacing } from '@/theme/tokens';
import type { Item } from '@domain/model';
import { hasPermission } from '@domain/roles';

import { ItemQuantity } from './item_quantity';

interface ItemDetailsProps extends CollectionProps {
  item: Item;
  canEdit: boolean;
}

export function ItemDetails({ collection, fields, item, canEdit }: ItemDetailsProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const openContainer = useOpenContainer(collection.id);
  const { formatRelativeTime } = useFormatters();
  const { data: container } = useContainer(collection.id, item.containerId);

  const valueRows = fields.flatMap((field) => {
    const value = item.fieldValues[field.id];
    return value === undefined ? [] : <FieldDisplay key={field.id} field={field} value={value} />;
  });
  if (item.barcode)
    valueRows.push(<InlineDisplay key="barcode" label="Barcode" text={item.barcode} />);

  function searchTag(tag: string): void {
    navigation.push('Search', { collectionId: collection.id, preset: { tags: [tag] } });
  }

  return (
    <View style={styles.details}>
      <PhotoGallery item={item} collection={collection} />
      <View style={styles.heading}>
        <View style={styles.breadcrumb}>
          <Breadcrumb
            collection={collection}
            path={container?.path ?? []}
            onSelect={openContainer}
            isLastSelectable
          />
        </View>
        <Text role="heading" variant="title" selectable style={styles.name}>
          {item.name}
        </Text>
        {item.description !== '' && (
          <Text color="textSecondary" selectable>
            {item.description}
          </Text>
        )}
        {item.tags.length > 0 && (
          <ChipRow style={styles.tags}>
            {item.tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                accessibilityLabel={`Find items tagged ${tag}`}
                onPress={() => searchTag(tag)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {valueRows.length > 0 && <CardList>{valueRows}</CardList>}
      <ItemQuantity item={item} canEdit={canEdit} />
      <View style={styles.dates}>
        <Text variant="caption" color="textSecondary" style={styles.datesText}>
          {`Added ${formatRelativeTime(item.createdAt)} · Updated ${formatRelativeTime(item.updatedAt)}`}
        </Text>
        {hasPermission(collection.role, 'viewMemberData') && (
          <Button
            variant="text"
            size="compact"
            icon="history"
            label="History"
            style={styles.history}
            onPress={() =>
              navigation.push('Activity', { collectionId: collection.id, itemId: item.id })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  heading: { gap: spacing.xs },
  // The touch targets of links and chips are taller than what they show.
  breadcrumb: { marginVertical: -spacing.md },
  tags: { marginBottom: -6 },
  dates: { flexDirection: 'row', alignItems: 'center' },
  datesText: { flex: 1 },
  history: { marginRight: -spacing.md },
  name: { fontSize: 26, lineHeight: 32 },
});
