import type { ReactElement } from 'react';

import type { BulkAction } from '@domain/model';

import { ContainerPicker } from '@/components/containers/container_picker';
import { useChangeActions } from '@/components/items/use_change_actions';
import { BulkFieldForm } from '@/components/selection/bulk_field_form';
import { Sheet } from '@/components/ui/sheet';
import type { Change } from '@/database/change';
import { useFields } from '@/hooks/use_fields';
import { useFormatters } from '@/hooks/use_formatters';
import type { SyncProblem } from '@/sync/problems';

interface ProblemFixSheetProps {
  problem: SyncProblem;
  isOpen: boolean;
  onClose: () => void;
}

function retargetChange(change: Change, containerId: string): Change {
  switch (change.kind) {
    case 'container.create':
      return { ...change, properties: { ...change.properties, parentId: containerId } };
    case 'container.update':
      return { ...change, properties: { ...change.properties, parentId: containerId } };
    case 'items.edit':
      return { ...change, action: { type: 'move', containerId } };
    default:
      throw new Error(`${change.kind} has no target container.`);
  }
}

/** Asks for another field value or another container, and queues the change again with it. */
export function ProblemFixSheet({ problem, isOpen, onClose }: ProblemFixSheetProps): ReactElement {
  const { collectionId, collectionName, change } = problem;
  const { formatCount } = useFormatters();
  const { saveChange } = useChangeActions(collectionId);
  const fields = useFields(collectionId).data ?? [];

  async function replaceProblem(fixedChange: Change, successMessage?: string): Promise<void> {
    if (await saveChange(fixedChange, successMessage, { replacedProblemId: problem.id })) onClose();
  }

  if (change.kind === 'items.edit' && change.action.type === 'setField') {
    const { fieldId } = change.action;
    const countText = formatCount(change.itemIds.length, 'item');
    const applyAction = (action: BulkAction, successMessage: string): Promise<void> =>
      replaceProblem({ ...change, action }, successMessage);
    // The form opens on its first field.
    const orderedFields = [
      ...fields.filter(({ id }) => id === fieldId),
      ...fields.filter(({ id }) => id !== fieldId),
    ];
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={`Set a field on ${countText}`}>
        <BulkFieldForm fields={orderedFields} bulkEdit={{ countText, applyAction }} />
      </Sheet>
    );
  }

  return (
    <ContainerPicker
      isOpen={isOpen}
      onClose={onClose}
      title="Choose another container"
      confirmLabel="Move here"
      collection={{ id: collectionId, name: collectionName }}
      initialContainerId={collectionId}
      excludedContainerId={change.kind === 'container.update' ? change.id : undefined}
      onSelect={({ id }) => replaceProblem(retargetChange(change, id))}
    />
  );
}
