import { screen, userEvent } from '@testing-library/react-native';

import { readFields } from '@/database/queries/fields';
import { drafts } from '@/database/schema/sync';

import { renderApp } from '../../test/support/render_app';
import { renderCollection } from '../../test/support/render_collection';

async function openFieldEditor(): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: 'More' }));
  await userEvent.press(await screen.findByText('Fields'));
}

test('restores a new field after the app was killed, and saves it', async () => {
  const { services, device, collectionId } = await renderCollection({});
  const { reader } = device.database;
  await openFieldEditor();
  await userEvent.press(await screen.findByRole('button', { name: 'Add field' }));
  await userEvent.type(await screen.findByLabelText('Label'), 'Mint');
  await screen.unmount();

  await renderApp(services, `/c/${collectionId}`);
  await openFieldEditor();
  expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Mint');
  await userEvent.press(screen.getByRole('button', { name: 'Save field' }));

  await screen.findByText('Mint');
  expect(await readFields(reader, collectionId)).toMatchObject([{ label: 'Mint' }]);
  expect(await reader.$count(drafts)).toBe(0);
});
