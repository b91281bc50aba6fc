import websocket, { type WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { UNAUTHENTICATED_CLOSE_CODE } from '../../domain/protocol.ts';
import { findSession } from '../auth/sessions.ts';
import { HintHub, TRY_AGAIN_CLOSE_CODE } from './hint_hub.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 1024;

const greetingSchema = z.object({ token: z.string() });

function parseToken(message: string): string | null {
  try {
    return greetingSchema.parse(JSON.parse(message)).token;
  } catch {
    return null;
  }
}

/** Keeps proxies from closing an idle socket, and drops one whose device has vanished. */
function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  const interval = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.once('close', () => clearInterval(interval));
}

/** The token comes as the first message, because a URL would put it in proxy logs. */
export async function registerLiveRoutes(app: App, context: Context): Promise<void> {
  const hub = new HintHub(context);
  const logFailure = (error: unknown): void =>
    context.logger.warn({ err: error }, 'live socket failed');
  const sessionCheck = setInterval(
    () => hub.closeEndedSessions().catch(logFailure),
    HEARTBEAT_INTERVAL_MS,
  ).unref();
  app.addHook('onClose', async () => {
    clearInterval(sessionCheck);
    await hub.disconnect();
  });

  async function authenticate(socket: WebSocket, message: string): Promise<void> {
    const token = parseToken(message);
    const session = token === null ? null : await findSession(context.database, token);
    if (session) await hub.subscribe(socket, session);
    else socket.close(UNAUTHENTICATED_CLOSE_CODE);
  }

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(
    '/live',
    { websocket: true, config: { policy: 'public' }, schema: { hide: true } },
    (socket) => {
      const timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
      socket.once('close', () => clearTimeout(timeout));
      socket.once('message', (message) => {
        clearTimeout(timeout);
        startHeartbeat(socket);
        authenticate(socket, message.toString()).catch((error: unknown) => {
          logFailure(error);
          socket.close(TRY_AGAIN_CLOSE_CODE);
        });
      });
    },
  );
}
