import { type ReactElement, useState } from 'react';

import { describeError } from '@/api/error_messages';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list_row';
import { SectionLabel } from '@/components/ui/section_label';
import { showErrorToast } from '@/components/ui/toast';
import { useFormatters } from '@/hooks/use_formatters';
import { useProblemActions } from '@/hooks/use_sync_queue';
import type { SyncProblem } from '@/sync/problems';

import { getChangeTitle } from './change_descriptions';
import { ProblemSheet } from './problem_sheet';
import { getProblemWording } from './problem_wording';

/** Further problems appear as these are resolved. */
const MAX_LISTED_PROBLEMS = 100;

export function ProblemList({ problems }: { problems: SyncProblem[] }): ReactElement {
  const formatters = useFormatters();
  const { retry } = useProblemActions();
  const [openProblemId, setOpenProblemId] = useState<string>();
  const [isResending, setIsResending] = useState(false);
  const lostChanges = problems.filter(({ type }) => type === 'serverRestored');

  async function resendLostChanges(): Promise<void> {
    setIsResending(true);
    try {
      for (const { id } of lostChanges) await retry(id);
    } catch (error) {
      showErrorToast(describeError(error));
    }
    setIsResending(false);
  }

  function describeReason(problem: SyncProblem): string {
    const { title, explanation } = getProblemWording(problem, formatters);
    return `${problem.collectionName} · ${problem.type === 'rejected' ? explanation : title}`;
  }

  return (
    <>
      {problems.length > 0 && (
        <>
          <SectionLabel>Needs attention</SectionLabel>
          {lostChanges.length > 1 && (
            <Button
              label="Send all lost changes again"
              isLoading={isResending}
              onPress={resendLostChanges}
            />
          )}
          <CardList>
            {problems.slice(0, MAX_LISTED_PROBLEMS).map((problem) => (
              <ListRow
                key={problem.id}
                leading={<Icon name="alert-circle-outline" size={22} color="error" />}
                title={getChangeTitle(problem, formatters)}
                subtitle={describeReason(problem)}
                hasChevron
                onPress={() => setOpenProblemId(problem.id)}
              />
            ))}
          </CardList>
        </>
      )}
      <ProblemSheet
        problem={problems.find(({ id }) => id === openProblemId)}
        onClose={() => setOpenProblemId(undefined)}
      />
    </>
  );
}
