import { screen } from '@testing-library/react-native';

import { createTestServices, renderApp, signInTestUser } from '../test/support/render_app';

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
