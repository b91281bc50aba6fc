import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/action_sheet';
import { Notice } from '@/components/ui/notice';
import type { TagCount } from '@/database/queries/tags';
import type { LocalCollection } from '@/database/schema/catalogue';
import { spacing } from '@/theme/tokens';
import { hasPermission } from '@domain/roles';

import { TagList } from './tag_list';
import { useTagActions } from './use_tag_actions';

interface TagManagerProps {
  collection: LocalCollection;
  tags: TagCount[];
}

/** A press on a tag opens its menu, or its items for a user who cannot edit. */
export function TagManager({ collection, tags }: TagManagerProps): ReactElement {
  const navigation = useNavigation();
  const { renameTag, mergeTag, deleteTag } = useTagActions(collection.id, tags);
  const [menu, setMenu] = useState<{ tag: TagCount; isOpen: boolean }>();
  const [mergeSource, setMergeSource] = useState<TagCount>();

  function openItems({ name }: TagCount): void {
    navigation.navigate('Search', { collectionId: collection.id, preset: { tags: [name] } });
  }

  function handlePress(tag: TagCount): void {
    if (mergeSource) void mergeTag(mergeSource, tag).then(() => setMergeSource(undefined));
    else if (hasPermission(collection.role, 'editContent')) setMenu({ tag, isOpen: true });
    else openItems(tag);
  }

  function listActions(tag: TagCount): SheetAction[] {
    return [
      { label: 'Show items', icon: 'magnify', onPress: () => openItems(tag) },
      { label: 'Rename', icon: 'pencil-outline', onPress: () => renameTag(tag) },
      {
        label: 'Merge into another tag',
        icon: 'call-merge',
        disabled: tags.length < 2,
        onPress: () => setMergeSource(tag),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        hasDivider: true,
        onPress: () => deleteTag(tag),
      },
    ];
  }

  return (
    <>
      {mergeSource && (
        <View style={styles.notice}>
          <Notice
            icon="call-merge"
            message={`Choose the tag that replaces “${mergeSource.name}”.`}
            action={{ label: 'Cancel merge', onPress: () => setMergeSource(undefined) }}
          />
        </View>
      )}
      <TagList
        key={mergeSource?.name}
        tags={mergeSource ? tags.filter(({ name }) => name !== mergeSource.name) : tags}
        color={collection.color}
        onPress={handlePress}
      />
      <ActionSheet
        isOpen={menu?.isOpen ?? false}
        title={menu?.tag.name}
        actions={menu ? listActions(menu.tag) : []}
        onClose={() => setMenu((current) => current && { ...current, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg } });
