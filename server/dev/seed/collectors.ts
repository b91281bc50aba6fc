import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.ts';
import { findOrCreateUser, updateUser } from '../../src/modules/auth/users.ts';
import { type CollectionInput, createCollection } from '../../src/modules/collections/service.ts';
import { createInvite } from '../../src/modules/invites/service.ts';
import { createItem } from '../../src/modules/items/service.ts';
import { addMember } from '../../src/modules/members/service.ts';
import { writeCollection } from '../../src/modules/sync/write.ts';
import type { DemoData } from './seed.ts';

const WINES = ['Barolo 2016', 'Chablis 2021', 'Mosel Riesling 2019', 'Rioja Reserva 2015'];
const CAMERAS = [
  'Box camera',
  'Folding 6 × 9',
  'Half-frame compact',
  'Rangefinder',
  'Twin-lens reflex',
];

async function createCollector(context: Context, displayName: string): Promise<string> {
  const email = `${displayName.toLowerCase()}@vitrine.test`;
  const { id } = await findOrCreateUser(context.database, email);
  await updateUser(context.database, id, { displayName });
  return id;
}

async function seedCollection(
  context: Context,
  userId: string,
  properties: Omit<CollectionInput, 'id'>,
  itemNames: string[],
): Promise<string> {
  const id = randomUUID();
  await createCollection(context, { userId }, { id, ...properties }, async (write) => {
    for (const name of itemNames) {
      await createItem(write, { id: randomUUID(), containerId: id, name });
    }
  });
  return id;
}

/** Adds two more users, who share collections with the demo user and publish one. */
export async function seedCollectors(context: Context, demo: DemoData): Promise<void> {
  const alexId = await createCollector(context, 'Alex');
  const robinId = await createCollector(context, 'Robin');
  const cellarId = await seedCollection(
    context,
    alexId,
    { name: 'Wine cellar', color: 'plum', icon: 'wine' },
    WINES,
  );
  await seedCollection(
    context,
    robinId,
    {
      name: 'Film cameras',
      description: 'Mechanical cameras from flea markets, all in working order.',
      color: 'teal',
      icon: 'camera',
      isPublic: true,
    },
    CAMERAS,
  );

  const { coins } = demo.collectionIds;
  const memberships = [
    [coins, alexId, 'WRITE'],
    [coins, robinId, 'READ'],
    [cellarId, demo.user.id, 'READ'],
  ] as const;
  for (const [id, userId, role] of memberships) {
    await writeCollection(
      context,
      { userId },
      { type: 'collection', id, permission: null },
      (write) => addMember(write, userId, role),
    );
  }
  await createInvite(context, demo.user.id, coins, 'kim@vitrine.test');
}
