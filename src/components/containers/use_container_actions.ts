import { describeError } from '@/api/error_messages';
import { useChangeActions } from '@/components/items/use_change_actions';
import { confirm, promptText } from '@/components/ui/dialogs';
import { showErrorToast } from '@/components/ui/toast';
import type { PathEntry } from '@/database/queries/container_paths';
import { readContainerDetails } from '@/database/queries/containers';
import { useReader } from '@/hooks/use_database_query';
import { useFormatters } from '@/hooks/use_formatters';
import { useServices } from '@/hooks/use_services';
import { TRASH_RETENTION_DAYS } from '@domain/limits';
import { validateContainer } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

interface ContainerActions {
  /** `levelLabel` names the kind of container, such as "Country". Resolves to the new id. */
  addContainer: (parentId: string, levelLabel: string | null) => Promise<string | null>;
  renameContainer: (container: PathEntry) => Promise<void>;
  moveContainer: (container: PathEntry, destination: PathEntry) => Promise<void>;
  /** Resolves to whether the container was deleted. */
  deleteContainer: (container: PathEntry) => Promise<boolean>;
}

function validateName(name: string): string | undefined {
  return validateContainer({ name }).map(describeIssue)[0];
}

export function useContainerActions(collectionId: string): ContainerActions {
  const { saveChange, deleteWithUndo } = useChangeActions(collectionId);
  const { createId } = useServices();
  const { formatCount } = useFormatters();
  const reader = useReader();

  async function describeContents(containerId: string): Promise<string> {
    const details = await readContainerDetails(reader, containerId);
    const contents = [
      details?.containerCount && formatCount(details.containerCount, 'container'),
      details?.itemCount && formatCount(details.itemCount, 'item'),
    ].filter(Boolean);
    return contents.length === 0
      ? 'It is empty.'
      : `This also deletes ${contents.join(' and ')} inside it.`;
  }

  return {
    async addContainer(parentId, levelLabel) {
      const name = await promptText({
        title: 'New container',
        label: levelLabel ?? 'Name',
        confirmLabel: 'Add',
        validate: validateName,
      });
      if (name === null) return null;
      const id = createId();
      const isSaved = await saveChange(
        { kind: 'container.create', id, properties: { parentId, name } },
        `Added “${name}”`,
      );
      return isSaved ? id : null;
    },

    async renameContainer({ id, name: initialValue }) {
      const name = await promptText({
        title: 'Rename container',
        label: 'Name',
        initialValue,
        confirmLabel: 'Rename',
        validate: validateName,
      });
      if (name === null || name === initialValue) return;
      await saveChange({ kind: 'container.update', id, properties: { name } });
    },

    async moveContainer({ id, name }, destination) {
      await saveChange(
        { kind: 'container.update', id, properties: { parentId: destination.id } },
        `Moved “${name}” to ${destination.name}`,
      );
    },

    async deleteContainer({ id, name }) {
      const contents = await describeContents(id).catch((error) =>
        showErrorToast(describeError(error)),
      );
      if (!contents) return false;
      const isConfirmed = await confirm({
        title: `Delete “${name}”?`,
        message: `${contents} You can restore it from the trash for ${TRASH_RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return deleteWithUndo(
        (deletionId) => ({ kind: 'container.delete', id, deletionId }),
        `Deleted “${name}”`,
      );
    },
  };
}
