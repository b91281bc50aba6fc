import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ContainerDetails } from '@/database/queries/containers';
import { spacing } from '@/theme/tokens';

/** Opens the items of the whole subtree as search results, which can be filtered and selected. */
export function NestedItemsButton({ container }: { container: ContainerDetails }): ReactElement {
  const { navigate } = useNavigation();
  const { collectionId, id: containerId } = container;
  return (
    <Button
      variant="text"
      icon="format-list-bulleted"
      label="Browse all items"
      style={styles.button}
      onPress={() => navigate('Search', { collectionId, preset: { containerId } })}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: spacing.sm } });
