import { useNavigation } from '@react-navigation/native';

import { readItem } from '@/database/queries/items';
import { useReader } from '@/hooks/use_database_query';
import { useSubmitChange } from '@/hooks/use_submit_change';
import type { SyncProblem } from '@/sync/problems';

interface ProblemFix {
  label: string;
  apply: () => Promise<void>;
}

/** The way to correct a rejected change, where one exists. */
export function useProblemFix(problem: SyncProblem): ProblemFix | null {
  const navigation = useNavigation();
  const reader = useReader();
  const submit = useSubmitChange();
  const { id: problemId, collectionId, change, errorCode } = problem;
  if (problem.type !== 'rejected' || errorCode === 'not_found' || errorCode === 'item_deleted') {
    return null;
  }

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

  const isParentInvalid = errorCode === 'container_not_found' || errorCode === 'container_cycle';
  if (
    isParentInvalid &&
    (change.kind === 'container.create' || change.kind === 'container.update')
  ) {
    const name = change.properties.name ?? problem.subject;
    const fixedChange = { ...change, properties: { name, parentId: collectionId } };
    return {
      label: 'Put it at the top level',
      apply: () => submit(collectionId, fixedChange, { replacedProblemId: problemId }),
    };
  }
  return null;
}
