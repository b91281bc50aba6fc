import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import type { Change } from '@/database/change';
import { createDataChange } from '@/database/data_change';
import * as containerItems from '@/database/queries/container_items';
import { EMPTY_FILTER } from '@/database/queries/item_filter';
import type { ItemPatch } from '@domain/model';

import { COLLECTION_ID, createDeviceWith, getNames } from '../../test/support/stored_collection';
import type { TestDevice } from '../../test/support/test_device';
import { useDatabaseQuery } from './use_database_query';
import { useContainerItems } from './use_items';
import { useQueryRefresh } from './use_query_refresh';

let mockDevice: TestDevice;
let queryClient: QueryClient;
jest.mock('./use_database', () => ({ useDatabase: () => mockDevice.database }));
const readPage = jest.spyOn(containerItems, 'readContainerItemPage');

function Providers({ children }: { children: ReactNode }): ReactElement {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function renderRefreshed<Result>(useResult: () => Result) {
  return renderHook(
    () => {
      useQueryRefresh();
      return useResult();
    },
    { wrapper: Providers },
  );
}

async function renderList() {
  const { result } = await renderRefreshed(() =>
    useContainerItems({
      collectionId: COLLECTION_ID,
      containerId: COLLECTION_ID,
      filter: EMPTY_FILTER,
      sort: { key: 'name', direction: 'ascending' },
    }),
  );
  await waitFor(() => expect(result.current.items).toHaveLength(2));
  readPage.mockClear();
  return result;
}

function submit(change: Change): Promise<void> {
  return act(() => mockDevice.engine.submit(COLLECTION_ID, change));
}

function editFranc(properties: ItemPatch): Promise<void> {
  return submit({ kind: 'item.update', id: 'Franc', baseVersion: 1, properties });
}

beforeEach(async () => {
  queryClient = new QueryClient();
  mockDevice = await createDeviceWith({ items: [{ name: 'Franc' }, { name: 'Peso' }] });
});

afterEach(() => queryClient.clear());

describe('a list after an edit', () => {
  it('replaces the edited row without reading a page again', async () => {
    const list = await renderList();

    await editFranc({ qtyHeld: 5 });

    await waitFor(() => expect(list.current.items[0]?.qtyHeld).toBe(5));
    expect(readPage).not.toHaveBeenCalled();
  });

  it('keeps the references of the other rows', async () => {
    const list = await renderList();
    const peso = list.current.items[1];

    await editFranc({ qtyHeld: 5 });

    await waitFor(() => expect(list.current.items[0]?.qtyHeld).toBe(5));
    expect(list.current.items[1]).toBe(peso);
  });

  it('moves a row whose sort value changed', async () => {
    const list = await renderList();

    await editFranc({ name: 'Thaler' });

    await waitFor(() => expect(getNames(list.current.items)).toEqual(['Peso', 'Thaler']));
  });

  it('drops a deleted row', async () => {
    const list = await renderList();

    await submit({ kind: 'item.delete', id: 'Franc', deletionId: 'deletion' });

    await waitFor(() => expect(getNames(list.current.items)).toEqual(['Peso']));
  });
});

it('repeats a first read once when changes arrive while it runs', async () => {
  let finishFirstRead: (value: string) => void = () => undefined;
  const read = jest
    .fn(async () => 'current')
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstRead = resolve)));
  const { result } = await renderRefreshed(
    () => useDatabaseQuery({ queryKey: ['slow'], read, isAffectedBy: () => true }).data,
  );

  mockDevice.database.publishChange(createDataChange(COLLECTION_ID));
  mockDevice.database.publishChange(createDataChange(COLLECTION_ID));
  finishFirstRead('stale');

  await waitFor(() => expect(result.current).toBe('current'));
  expect(read).toHaveBeenCalledTimes(2);
});
