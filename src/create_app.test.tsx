import { randomUUID } from 'node:crypto';

import { act, screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

import {
  createTestServices,
  renderApp,
  renderComponent,
  signInTestUser,
} from '../test/support/render_app';
import { storeCollection } from '../test/support/stored_collection';

test('shows sign-in without a stored session', async () => {
  await renderApp(createTestServices());

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('opens Home offline with a stored session', async () => {
  const services = createTestServices();
  await signInTestUser(services);

  await renderApp(services);

  expect(await screen.findByText('Create your first collection')).toBeOnTheScreen();
});

test('opens a link that arrives while the app runs', async () => {
  const services = createTestServices();
  const [collectionId, itemId] = [randomUUID(), randomUUID()];
  const items = [{ id: itemId, name: 'Rooster' }];
  await storeCollection(await signInTestUser(services), { id: collectionId, items });
  await renderApp(services);

  await act(() => services.links.openLink(`vitrine://c/${collectionId}/items/${itemId}`));

  expect(await screen.findByRole('heading', { name: 'Rooster' })).toBeOnTheScreen();
});

test('restores the draft of a collection after the app is killed', async () => {
  const services = createTestServices();
  await signInTestUser(services);
  await renderApp(services);
  await userEvent.press(await screen.findByRole('button', { name: 'New collection' }));
  await userEvent.type(await screen.findByLabelText('Name'), 'Medals');

  await screen.unmount();
  await renderApp(services);
  await userEvent.press(await screen.findByRole('button', { name: 'New collection' }));

  expect(await screen.findByDisplayValue('Medals')).toBeOnTheScreen();
});

test('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isFaulty = true;
  function FaultyScreen() {
    if (isFaulty) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  await renderComponent(<FaultyScreen />);
  const restartButton = await screen.findByRole('button', { name: 'Restart Vitrine' });

  isFaulty = false;
  await userEvent.press(restartButton);

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
