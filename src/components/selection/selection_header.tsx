import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { describeError } from '@/api/error_messages';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { showErrorToast } from '@/components/ui/toast';
import type { SelectionStore } from '@/hooks/selection_store';
import { useFormatters } from '@/hooks/use_formatters';

interface SelectionHeaderProps {
  selection: SelectionStore;
  /** Reads the ids of the whole list, including rows that are not loaded. */
  readAllIds: () => Promise<string[]>;
}

export function SelectionHeader({ selection, readAllIds }: SelectionHeaderProps): ReactElement {
  const { itemIds, select, exit } = useStore(selection);
  const { formatNumber } = useFormatters();
  const selectAll = useMutation({
    mutationFn: readAllIds,
    networkMode: 'always',
    onSuccess: (allIds) => select(allIds),
    onError: (error) => showErrorToast(describeError(error)),
  });
  const isAllSelected = itemIds.size > 0 && itemIds.size === selectAll.data?.length;

  return (
    <Header
      leading="close"
      onLeadingPress={exit}
      title={itemIds.size === 0 ? 'Select items' : `${formatNumber(itemIds.size)} selected`}
      actions={
        <Button
          variant="text"
          size="compact"
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => (isAllSelected ? select([]) : selectAll.mutate())}
        />
      }
    />
  );
}
