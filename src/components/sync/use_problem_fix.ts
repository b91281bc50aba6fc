import { useNavigation } from '@react-navigation/native';

import { readItem } from '@/database/queries/items';
import { useCollection } from '@/hooks/use_collections';
import { useReader } from '@/hooks/use_database_query';
import { useFields } from '@/hooks/use_fields';
import { useSubmitChange } from '@/hooks/use_submit_change';
import type { SyncProblem } from '@/sync/problems';
import { getTargetContainerId } from '@/sync/queue/change_references';

interface ProblemFix {
  label: string;
  apply: () => Promise<void> | void;
}

const CONTAINER_ERROR_CODES = ['container_not_found', 'container_cycle'];

/** The way to correct a rejected change, where one exists. */
export function useProblemFix(problem: SyncProblem, openFixSheet: () => void): ProblemFix | null {
  const { id: problemId, collectionId, change, errorCode } = problem;
  const navigation = useNavigation();
  const reader = useReader();
  const submit = useSubmitChange();
  const collection = useCollection(collectionId).data;
  const fields = useFields(collectionId).data ?? [];
  if (problem.type !== 'rejected' || !collection) return null;

  if (change.kind === 'item.create' || change.kind === 'item.update') {
    return {
      label: 'Fix and retry',
      async apply() {
        const item = change.kind === 'item.update' ? await readItem(reader, change.id) : null;
        navigation.navigate('ItemEditor', {
          collectionId,
          containerId: item?.containerId ?? change.properties.containerId ?? collectionId,
          itemId: item?.id,
          rejectedChangeId: problemId,
        });
      },
    };
  }
  if (CONTAINER_ERROR_CODES.includes(errorCode) && getTargetContainerId(change) !== undefined) {
    return { label: 'Choose another container', apply: openFixSheet };
  }
  if (change.kind === 'items.edit' && change.action.type === 'setField' && fields.length > 0) {
    return { label: 'Fix and retry', apply: openFixSheet };
  }
  // The field was retyped, so that the format no longer fits it.
  if (
    change.kind === 'field.update' &&
    change.properties.format &&
    errorCode === 'invalid_request'
  ) {
    const fixedChange = { ...change, properties: { ...change.properties, format: '' } };
    return {
      label: 'Retry without the format',
      apply: () => submit(collectionId, fixedChange, { replacedProblemId: problemId }),
    };
  }
  return null;
}
