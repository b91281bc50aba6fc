import type { ReactElement } from 'react';

import { EmptyListState } from '@/components/items/empty_list_state';
import { usePrint } from '@/components/items/use_print';
import type { LoadedScope } from '@/components/scope/scope_loader';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { showErrorToast } from '@/components/ui/toast';
import { readRestockItems } from '@/database/queries/restock';
import { useReader } from '@/hooks/use_database_query';
import { usePrintContext } from '@/hooks/use_print_context';
import { useRestockList } from '@/hooks/use_restock';
import { useServices } from '@/hooks/use_services';
import { buildRestockSheet, buildRestockText } from '@/printing/item_sheets';

import { RestockList } from './restock_list';

export function RestockView({ collection, fields, container }: LoadedScope): ReactElement {
  const reader = useReader();
  const { system } = useServices();
  const printContext = usePrintContext(collection.name, fields);
  const scope = { collectionId: collection.id, containerId: container.id };
  const { query, items, loadMore } = useRestockList(scope);
  const { print, isPrinting } = usePrint(async () =>
    buildRestockSheet(await readRestockItems(reader, collection.id, container.id), printContext),
  );

  async function shareList(): Promise<void> {
    try {
      const allItems = await readRestockItems(reader, collection.id, container.id);
      await system.shareText(buildRestockText(allItems, printContext));
    } catch {
      showErrorToast('The list could not be shared. Try again, or print it.');
    }
  }

  const actions = items.length > 0 && (
    <>
      <IconButton icon="share-variant-outline" label="Share as text" onPress={shareList} />
      <IconButton icon="printer-outline" label="Print" disabled={isPrinting} onPress={print} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={container.parentId === null ? 'Restock list' : `Restock ${container.name}`}
          actions={actions}
        />
      }
    >
      <QueryState query={query}>
        {() =>
          items.length > 0 ? (
            <RestockList
              collection={collection}
              fields={fields}
              scope={scope}
              items={items}
              onEndReached={loadMore}
            />
          ) : (
            <EmptyListState
              collectionId={collection.id}
              illustration="done"
              title="Nothing to restock"
              message="An item is listed here when its quantity wanted is more than its quantity held."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
