import { screen, userEvent } from '@testing-library/react-native';

import { readCollection } from '@/database/queries/collections';
import type { Role } from '@domain/model';

import {
  createTestServices,
  renderComponent,
  signInTestUser,
} from '../../../test/support/render_app';
import { COLLECTION_ID, storeCollection } from '../../../test/support/stored_collection';
import { TrashList } from './trash_list';

async function renderTrash(role: Role): Promise<void> {
  const services = createTestServices();
  const device = await signInTestUser(services);
  const items = [{ name: 'Peso', deletedAt: new Date().toISOString(), deletionId: 'deletion' }];
  await storeCollection(device, { role, items });
  const collection = await readCollection(device.database.reader, COLLECTION_ID);
  if (!collection) throw new Error(`Collection ${COLLECTION_ID} was not stored.`);
  await renderComponent(<TrashList collection={collection} />, services);
  await screen.findByText('Peso');
}

it('shows a reader the trash without Restore', async () => {
  await renderTrash('READ');

  expect(screen.queryByRole('button', { name: 'Restore Peso' })).toBeNull();
});

it('restores an item for a writer', async () => {
  await renderTrash('WRITE');

  await userEvent.press(screen.getByRole('button', { name: 'Restore Peso' }));

  expect(await screen.findByText('Restored Peso')).toBeOnTheScreen();
});
