import { randomUUID } from 'node:crypto';

import type { Collection, Container, Item } from '@domain/model';

import type { ApiAccount } from '../../test/support/api_account';
import type { Device } from './device';

export interface CoinCollection {
  collection: Collection;
  france: Container;
  valueFieldId: string;
  rooster: Item;
}

/** Three coins in two countries, worth 500 € singly and 507 € times the quantities held. */
export async function createCoins(account: ApiAccount): Promise<CoinCollection> {
  const collection = await account.createCollection({ levelLabels: ['Country'] });
  const { id } = collection;
  const value = { label: 'Value', type: 'number', format: '0.00 €', showInList: true } as const;
  const { id: valueFieldId } = await account.createField(id, value);
  const france = await account.createContainer(id, { name: 'France' });
  const mexico = await account.createContainer(id, { name: 'Mexico' });
  const rooster = await account.createItem(id, {
    name: '20 Francs Rooster',
    containerId: france.id,
    tags: ['gold', 'rare'],
    fieldValues: { [valueFieldId]: 412.5 },
  });
  await account.createItem(id, {
    name: '10 Centimes',
    containerId: france.id,
    qtyHeld: 3,
    tags: ['copper'],
    fieldValues: { [valueFieldId]: 3.5 },
  });
  await account.createItem(id, {
    name: '10 Pesos',
    containerId: mexico.id,
    tags: ['gold'],
    fieldValues: { [valueFieldId]: 84 },
  });
  return { collection, france, valueFieldId, rooster };
}

export async function deleteItem(account: ApiAccount, item: Item): Promise<void> {
  await account.request('DELETE', `/items/${item.id}?deletionId=${randomUUID()}`);
}

export async function deleteContainer(account: ApiAccount, container: Container): Promise<void> {
  const feedRoute = `/collections/${container.collectionId}/changes`;
  const { revision } = await account.request<{ revision: number }>('GET', feedRoute);
  const query = `deletionId=${randomUUID()}&seenRevision=${revision}`;
  await account.request('DELETE', `/containers/${container.id}?${query}`);
}

export async function toggleSwitch({ page }: Device, name: string): Promise<void> {
  await page.getByRole('switch', { name, exact: true }).click();
}
