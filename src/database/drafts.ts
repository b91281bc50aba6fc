import { eq } from 'drizzle-orm';

import type { Queryable } from './database';
import { drafts } from './schema/sync';

export async function readDraft<Value>(database: Queryable, key: string): Promise<Value | null> {
  const draft = await database.select().from(drafts).where(eq(drafts.key, key)).get();
  return draft ? (draft.value as Value) : null;
}

export async function writeDraft(database: Queryable, key: string, value: unknown): Promise<void> {
  await database
    .insert(drafts)
    .values({ key, value })
    .onConflictDoUpdate({ target: drafts.key, set: { value } });
}

export async function deleteDraft(database: Queryable, key: string): Promise<void> {
  await database.delete(drafts).where(eq(drafts.key, key));
}
