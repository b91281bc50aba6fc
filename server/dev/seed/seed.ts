import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { users } from '../../src/database/schema/index.ts';
import type { User } from '../../src/modules/auth/sessions.ts';
import { findOrCreateUser } from '../../src/modules/auth/users.ts';

export const DEMO_EMAIL = 'demo@vitrine.test';

export interface DemoData {
  user: User;
  collectionIds: { coins: string; records: string; stamps: string };
}

/** Returns `null` when the demo user already exists. */
export async function seedDemoData(context: Context): Promise<DemoData | null> {
  if (await context.database.$count(users, eq(users.email, DEMO_EMAIL))) return null;
  await findOrCreateUser(context.database, DEMO_EMAIL);
  return null;
}
