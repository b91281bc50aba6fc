import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { users } from '../../src/database/schema/index.ts';
import type { Field, FieldValues } from '../../src/domain/model.ts';
import type { User } from '../../src/modules/auth/sessions.ts';
import { findOrCreateUser, updateUser } from '../../src/modules/auth/users.ts';
import { createCollection } from '../../src/modules/collections/service.ts';
import { setVisibility } from '../../src/modules/collections/visibility.ts';
import { createContainer } from '../../src/modules/containers/service.ts';
import { createField } from '../../src/modules/fields/service.ts';
import { createItem } from '../../src/modules/items/service.ts';
import { type Write, writeCollection } from '../../src/modules/sync/write.ts';
import { COINS, type DemoCollection, RECORDS, STAMPS } from './demo_collections.ts';

export const DEMO_EMAIL = 'demo@vitrine.test';

export interface DemoData {
  user: User;
  collectionIds: { coins: string; records: string; stamps: string };
}

type DemoRow = Record<'Path' | 'Name' | 'Held' | 'Wanted' | 'Tags' | 'Description', string> &
  Record<string, string>;

function getFieldValues(row: DemoRow, fields: Field[]): FieldValues {
  const entries = fields.flatMap(({ id, label, type }) => {
    const text = row[label];
    return text ? [[id, type === 'number' ? Number(text) : text]] : [];
  });
  return Object.fromEntries(entries);
}

/** Returns the id of the container at `path`, creating the levels that `idsByPath` lacks. */
async function findOrCreatePath(
  write: Write,
  idsByPath: Map<string, string>,
  path: string,
): Promise<string> {
  let parentId = write.collection.id;
  for (const name of path.split('/')) {
    const key = `${parentId}/${name}`;
    parentId =
      idsByPath.get(key) ?? (await createContainer(write, { id: randomUUID(), parentId, name })).id;
    idsByPath.set(key, parentId);
  }
  return parentId;
}

/** Each item is a write of its own, so that it has a history. */
async function seedCollection(
  context: Context,
  userId: string,
  demo: DemoCollection,
): Promise<string> {
  const id = randomUUID();
  const fields: Field[] = [];
  await createCollection(context, { userId }, { id, ...demo.properties }, async (write) => {
    for (const field of demo.fields)
      fields.push(await createField(write, { id: randomUUID(), ...field }));
  });

  const idsByPath = new Map<string, string>();
  for (const row of parse<DemoRow>(await readFile(new URL(demo.fileName, import.meta.url)), {
    columns: true,
  })) {
    await writeCollection(
      context,
      { userId },
      { type: 'collection', id, permission: 'editContent' },
      async (write) =>
        createItem(write, {
          id: randomUUID(),
          containerId: await findOrCreatePath(write, idsByPath, row.Path),
          name: row.Name,
          description: row.Description,
          qtyHeld: Number(row.Held),
          qtyWanted: Number(row.Wanted),
          tags: row.Tags.split(' '),
          fieldValues: getFieldValues(row, fields),
        }),
    );
  }
  return id;
}

/** Returns `null` when the demo user already exists. */
export async function seedDemoData(context: Context): Promise<DemoData | null> {
  if (await context.database.$count(users, eq(users.email, DEMO_EMAIL))) return null;
  const { id: userId } = await findOrCreateUser(context.database, DEMO_EMAIL);
  const user = await updateUser(context.database, userId, { displayName: 'Sam' });
  const stamps = await seedCollection(context, userId, STAMPS);
  await writeCollection(
    context,
    { userId },
    { type: 'collection', id: stamps, permission: 'manageCollection' },
    (write) => setVisibility(write, { isPublic: true }),
  );
  const records = await seedCollection(context, userId, RECORDS);
  const coins = await seedCollection(context, userId, COINS);
  return { user, collectionIds: { coins, records, stamps } };
}
