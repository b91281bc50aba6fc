import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/services';
import { createTestServices, renderApp, signInTestUser } from './render_app';
import { type CollectionContent, storeCollection } from './stored_collection';
import type { TestDevice } from './test_device';

interface RenderedCollection {
  services: FakeServices;
  device: TestDevice;
  collectionId: string;
}

/** Starts the offline app on the root container of a collection that holds `content`. */
export async function renderCollection(content: CollectionContent): Promise<RenderedCollection> {
  const id = randomUUID();
  const services = createTestServices();
  const device = await signInTestUser(services);
  await storeCollection(device, { ...content, id });
  await renderApp(services, `/c/${id}`);
  await screen.findByRole('button', { name: 'More' });
  return { services, device, collectionId: id };
}
