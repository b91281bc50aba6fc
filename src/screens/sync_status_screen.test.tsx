import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/api_error';
import { readItem } from '@/database/queries/items';
import { failChange } from '@/sync/queue/fail_change';
import { listPendingChanges } from '@/sync/queue/pending_changes';
import type { BulkAction, Item } from '@domain/model';

import { createTestServices, renderApp, signInTestUser } from '../../test/support/render_app';
import { storeCollection } from '../../test/support/stored_collection';

/** Opens the problem of a rejected bulk edit, and returns a function that reads its item. */
async function openRejectedEdit(
  action: BulkAction,
  errorCode: string,
): Promise<() => Promise<Item | null>> {
  const id = randomUUID();
  const services = createTestServices();
  const device = await signInTestUser(services);
  const { reader } = device.database;
  await storeCollection(device, {
    id,
    fields: [{ id: 'Year', type: 'number' }],
    containers: [{ name: 'Shelf' }],
    items: [{ name: 'Thaler' }],
  });
  await device.engine.submit(id, { kind: 'items.edit', itemIds: ['Thaler'], action });
  for (const entry of await listPendingChanges(reader, id, ['queued'])) {
    await failChange(device, entry, new ApiError(422, errorCode, 'Rejected.'));
  }
  await renderApp(services);
  await userEvent.press(await screen.findByRole('button', { name: /^Sync status/ }));
  await userEvent.press(await screen.findByText(/1 item/));
  return () => readItem(reader, 'Thaler');
}

test('retries a rejected bulk move with another container', async () => {
  const readThaler = await openRejectedEdit(
    { type: 'move', containerId: 'Deleted box' },
    'container_not_found',
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Choose another container' }));
  await userEvent.press(await screen.findByText('Shelf'));
  await screen.findByText(/No other containers inside “Shelf”/);
  await userEvent.press(screen.getByRole('button', { name: 'Move here' }));

  await screen.findByText('Move 1 item to “Shelf”');
  expect((await readThaler())?.containerId).toBe('Shelf');
});

test('retries a rejected bulk value with another value', async () => {
  const readThaler = await openRejectedEdit(
    { type: 'setField', fieldId: 'Year', value: 1850 },
    'invalid_field_value',
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Fix and retry' }));
  await userEvent.type(await screen.findByDisplayValue(''), '1851');
  await userEvent.press(screen.getByRole('button', { name: 'Replace values' }));

  await screen.findByText('Waiting to send');
  expect((await readThaler())?.fieldValues).toEqual({ Year: 1851 });
});
