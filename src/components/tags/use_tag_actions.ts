import { useChangeActions } from '@/components/items/use_change_actions';
import { confirm, promptText } from '@/components/ui/dialogs';
import type { TagCount } from '@/database/queries/tags';
import { useFormatters } from '@/hooks/use_formatters';
import { getTagKey, normalizeTag } from '@domain/tags';
import { validateTag } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

interface TagActions {
  /** Asks for a name. The name of another tag leads to a merge. */
  renameTag: (tag: TagCount) => Promise<void>;
  mergeTag: (tag: TagCount, target: TagCount) => Promise<void>;
  deleteTag: (tag: TagCount) => Promise<void>;
}

export function useTagActions(collectionId: string, tags: TagCount[]): TagActions {
  const { saveChange } = useChangeActions(collectionId);
  const { formatCount } = useFormatters();

  async function mergeTag({ name, itemCount }: TagCount, target: TagCount): Promise<void> {
    const isConfirmed = await confirm({
      title: `Merge “${name}” into “${target.name}”?`,
      message: `${formatCount(itemCount, 'item')} will be tagged “${target.name}” instead. This cannot be undone.`,
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return;
    await saveChange({ kind: 'tag.rename', name, newName: target.name }, 'Tags merged');
  }

  async function renameTag(tag: TagCount): Promise<void> {
    const text = await promptText({
      title: 'Rename tag',
      label: 'Name',
      initialValue: tag.name,
      confirmLabel: 'Rename',
      validate: (name) => validateTag(name).map(describeIssue)[0],
    });
    const newName = normalizeTag(text ?? tag.name);
    if (newName === tag.name) return;
    const target = tags.find(
      ({ name }) => name !== tag.name && getTagKey(name) === getTagKey(newName),
    );
    if (target) await mergeTag(tag, target);
    else await saveChange({ kind: 'tag.rename', name: tag.name, newName }, 'Tag renamed');
  }

  async function deleteTag({ name, itemCount }: TagCount): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete the tag “${name}”?`,
      message: `It will be removed from ${formatCount(itemCount, 'item')}. No item is deleted.`,
      confirmLabel: 'Delete tag',
      isDestructive: true,
    });
    if (isConfirmed) await saveChange({ kind: 'tag.delete', name }, 'Tag deleted');
  }

  return { renameTag, mergeTag, deleteTag };
}
