import { eq } from 'drizzle-orm';
import { type Database, type Executor, runTransaction } from '../../database/connection.ts';
import { pushDevices } from '../../database/schema/index.ts';
import type { PushDevice } from '../../domain/push.ts';

export async function removePushDevice(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
}

/** Replaces the session's earlier token, and takes the token over from an earlier session. */
export function savePushDevice(
  database: Database,
  sessionId: string,
  device: PushDevice,
): Promise<void> {
  const row = { ...device, sessionId, registeredAt: new Date() };
  return runTransaction(database, async (transaction) => {
    await removePushDevice(transaction, sessionId);
    await transaction
      .insert(pushDevices)
      .values(row)
      .onConflictDoUpdate({ target: pushDevices.token, set: row });
  });
}
