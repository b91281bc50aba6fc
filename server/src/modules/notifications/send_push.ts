import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { pushDevices, sessions } from '../../database/schema/index.ts';
import type { PushPayload } from '../../domain/push.ts';
import { PushRefusedError } from '../../integrations/push/push_transport.ts';

type DeviceRow = typeof pushDevices.$inferSelect;
type DeliveryResult = 'accepted' | 'undeliverable' | 'retryable';

async function sendToDevice(
  { database, pushTransports, logger }: Context,
  device: DeviceRow,
  payload: PushPayload,
): Promise<DeliveryResult> {
  const transport = pushTransports[device.platform];
  if (!transport) return 'undeliverable';
  try {
    if ((await transport.send(device, payload)) === 'accepted') return 'accepted';
  } catch (error) {
    logger.warn({ err: error, platform: device.platform }, 'push failed');
    return error instanceof PushRefusedError && !error.isRetryable ? 'undeliverable' : 'retryable';
  }
  // A token that was registered again during the request is alive.
  await database
    .delete(pushDevices)
    .where(
      and(eq(pushDevices.token, device.token), eq(pushDevices.registeredAt, device.registeredAt)),
    );
  return 'undeliverable';
}

/**
 * Sends `payload` to each of the user's signed-in devices, and deletes dead tokens. Rejects only
 * when no device accepted it and a retry can succeed, so a retry never notifies a device twice.
 */
export async function sendPush(
  context: Context,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  const rows = await context.database
    .select({ device: pushDevices })
    .from(pushDevices)
    .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, sql`now()`)));
  const results = await Promise.all(
    rows.map(({ device }) => sendToDevice(context, device, payload)),
  );
  if (results.includes('retryable') && !results.includes('accepted')) {
    throw new Error(`No device of user ${userId} accepted the notification.`);
  }
}
