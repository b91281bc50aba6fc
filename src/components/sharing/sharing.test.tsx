import { act, userEvent, screen } from '@testing-library/react-native';

import type { Role } from '@domain/model';

import type { FakeServices } from '../../../dev/fakes/services';
import { createTestServices, renderApp, signInTestUser } from '../../../test/support/render_app';
import { storeCollection } from '../../../test/support/stored_collection';

const collectionId = '00000000-0000-4000-8000-000000000001';
const SHARING_LABELS = [
  'Members',
  'Publish',
  'Share link',
  'Report abuse',
  'Hide this collector',
  'Leave collection',
];

/** Starts the app, offline, with one collection. */
async function startApp(role: Role | null, linkPath = `/c/${collectionId}`): Promise<FakeServices> {
  const services = createTestServices();
  await storeCollection(await signInTestUser(services), { id: collectionId, role });
  await renderApp(services, linkPath);
  return services;
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it.each<[Role | null, string[]]>([
  [null, ['Share link', 'Report abuse', 'Hide this collector']],
  ['READ', ['Members', 'Share link', 'Report abuse', 'Leave collection']],
  ['ADMIN', ['Members', 'Publish', 'Share link', 'Report abuse', 'Leave collection']],
  ['OWNER', ['Members', 'Publish', 'Share link']],
])('offers the role %s the menu entries %j', async (role, expectedLabels) => {
  await startApp(role);

  await pressButton('More');

  await screen.findByText('Share link');
  expect(SHARING_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

it('watches a collection offline', async () => {
  await startApp('READ');

  await pressButton('Watch');

  expect(await screen.findByRole('button', { name: 'Stop watching' })).toBeOnTheScreen();
});

it('asks for the notification permission at the first watch, not at start', async () => {
  const { push } = await startApp('READ');
  await screen.findByRole('button', { name: 'Watch' });
  expect(push.permission).toBe('undetermined');

  await pressButton('Watch');

  await screen.findByText(/^Watching\./);
  expect(push.permission).toBe('granted');
});

it('opens the collection itself when a non-member taps a notification', async () => {
  const { push } = await startApp(null, '/');
  await screen.findByText('Create your first collection');

  await act(async () => push.emitNotification({ collectionId, isTapped: true }));

  expect(await screen.findByRole('button', { name: 'Watch' })).toBeOnTheScreen();
});

it('invalidates the push token at an offline sign-out', async () => {
  const { push } = await startApp('OWNER', '/');
  await push.register();
  await userEvent.press(await screen.findByRole('tab', { name: /Settings/ }));

  await pressButton(/Sign out/);
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await screen.findByText('Send me a code');
  expect(push.isRegistered).toBe(false);
});
