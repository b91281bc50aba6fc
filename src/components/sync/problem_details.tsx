import { Fragment, type ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { readItem } from '@/database/queries/items';
import { useDatabaseQuery } from '@/hooks/use_database_query';
import { useFormatters } from '@/hooks/use_formatters';
import { useInputLocale } from '@/hooks/use_input_locale';
import type { SyncProblem } from '@/sync/problems';

import { getChangeTitle, listEnteredValues } from './change_descriptions';
import { ConflictTable } from './conflict_table';
import { ValueTable } from './value_table';

const MAX_NAMED_ITEMS = 10;

/** What the user entered in a change that was not applied, and in the changes that depend on it. */
export function ProblemDetails({ problem }: { problem: SyncProblem }): ReactElement | null {
  const formatters = useFormatters();
  const { separators } = useInputLocale();
  const { change, dependents, dependentCount } = problem;

  if (problem.type === 'containerChanged') return null;
  if (problem.type === 'conflict' && change.kind === 'item.update') {
    return (
      <ConflictTable summary={problem} patch={change.properties} serverItem={problem.serverItem} />
    );
  }
  return (
    <>
      {[problem, ...dependents].map((summary) => (
        <Fragment key={summary.id}>
          <Text variant="label">{getChangeTitle(summary, formatters)}</Text>
          <ValueTable values={listEnteredValues(summary, separators)} />
        </Fragment>
      ))}
      {change.kind === 'items.edit' && (
        <ItemNames problemId={problem.id} itemIds={change.itemIds} />
      )}
      {dependentCount > dependents.length && (
        <Text color="textSecondary">
          and {formatters.formatCount(dependentCount - dependents.length, 'more change')}
        </Text>
      )}
    </>
  );
}

function ItemNames({ problemId, itemIds }: { problemId: string; itemIds: string[] }): ReactElement {
  const { formatNumber } = useFormatters();
  const { data: items = [] } = useDatabaseQuery({
    queryKey: ['problemItems', problemId],
    read: (reader) =>
      Promise.all(itemIds.slice(0, MAX_NAMED_ITEMS).map((id) => readItem(reader, id))),
    isAffectedBy: () => false,
  });
  const names = items.flatMap((item) => item?.name ?? []).join(', ');
  const remainingCount = itemIds.length - MAX_NAMED_ITEMS;
  return (
    <Text color="textSecondary">
      {remainingCount > 0 ? `${names} and ${formatNumber(remainingCount)} more` : names}
    </Text>
  );
}
