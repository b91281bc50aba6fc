import { readLabelContainers } from '@/database/queries/label_containers';
import { readLabels } from '@/hooks/use_labels';
import { parseAppLink } from '@/navigation/app_links';

import { COLLECTION_ID, createDeviceWith } from '../../test/support/stored_collection';
import { buildLabelSheet, getContainerUrl, renderLabel } from './label_sheet';

const SERVER_URL = 'https://vitrine.test';
const LABEL = { name: 'Box', location: 'Coins', url: SERVER_URL };

it('lists the containers below the root depth first, each with its location', async () => {
  const containers = [{ name: 'Box 10' }, { name: 'Box 2' }, { name: 'Tray', parentId: 'Box 2' }];
  const { reader } = (await createDeviceWith({ containers })).database;
  const collection = { id: COLLECTION_ID, name: 'Coins' };

  const labels = await readLabels(
    reader,
    SERVER_URL,
    collection,
    await readLabelContainers(reader, COLLECTION_ID),
  );

  expect(labels).toMatchObject([
    { name: 'Box 2', location: 'Coins' },
    { name: 'Tray', location: 'Coins › Box 2' },
    { name: 'Box 10', location: 'Coins' },
  ]);
});

it('encodes an address that opens the container', () => {
  const collectionId = '00000000-0000-4000-8000-000000000001';
  const containerId = '00000000-0000-4000-8000-000000000002';
  expect(parseAppLink(getContainerUrl(SERVER_URL, collectionId, containerId), SERVER_URL)).toEqual({
    name: 'Container',
    params: { collectionId, containerId },
  });
});

it('starts a new sheet when one is full', () => {
  const markup = buildLabelSheet(Array(9).fill(renderLabel(LABEL)), 'large');
  expect(markup.match(/<section>/g)).toHaveLength(2);
});

it('prints markup in a name as text', () => {
  expect(renderLabel({ ...LABEL, name: '<b>' }).markup).toContain('&lt;b&gt;');
});
