import type { WebSocket } from '@fastify/websocket';
import pg from 'pg';
import type { Context } from '../../context.ts';
import { type RevisionHint, UNAUTHENTICATED_CLOSE_CODE } from '../../domain/protocol.ts';
import type { Session } from '../auth/sessions.ts';
import { REVISION_CHANNEL, type RevisionNotification } from './notifications.ts';
import {
  selectActiveSessions,
  selectCurrentHints,
  selectRecipientSessions,
} from './subscriber_statements.ts';

export const TRY_AGAIN_CLOSE_CODE = 1013;

/**
 * Forwards PostgreSQL's notifications to this process's sockets. Access is checked for each hint,
 * so none outlives a membership or a session.
 */
export class HintHub {
  private readonly context: Context;
  private readonly socketsBySessionId = new Map<string, Set<WebSocket>>();
  private listener: { client: pg.Client; ready: Promise<unknown> } | null = null;

  constructor(context: Context) {
    this.context = context;
  }

  /** Starts with each collection's current revision, which covers what the device has missed. */
  async subscribe(socket: WebSocket, session: Session): Promise<void> {
    await this.startListening();
    if (socket.readyState !== socket.OPEN) return;
    const sockets = this.socketsBySessionId.get(session.id) ?? new Set();
    this.socketsBySessionId.set(session.id, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsBySessionId.delete(session.id);
    });
    const hints = await selectCurrentHints(this.context.database, session.user.id);
    for (const hint of hints) socket.send(JSON.stringify(hint));
  }

  async closeEndedSessions(): Promise<void> {
    const endedIds = new Set(this.socketsBySessionId.keys());
    if (endedIds.size === 0) return;
    for (const { id } of await selectActiveSessions(this.context.database, [...endedIds]))
      endedIds.delete(id);
    for (const sessionId of endedIds) {
      this.socketsBySessionId
        .get(sessionId)
        ?.forEach((socket) => socket.close(UNAUTHENTICATED_CLOSE_CODE));
    }
  }

  /** Closes every socket. Devices reconnect and pull, and the first of them restarts the listener. */
  async disconnect(): Promise<void> {
    const client = this.listener?.client;
    this.listener = null;
    for (const sockets of this.socketsBySessionId.values()) {
      sockets.forEach((socket) => socket.close(TRY_AGAIN_CLOSE_CODE));
    }
    await client?.end();
  }

  private startListening(): Promise<unknown> {
    if (this.listener) return this.listener.ready;
    const client = new pg.Client(this.context.database.$client.options);
    const handleFailure = (error: unknown): void => {
      this.context.logger.warn({ err: error }, 'live hints were interrupted');
      if (this.listener?.client === client) void this.disconnect();
    };
    client.on('error', handleFailure);
    client.on('notification', ({ payload = '' }) => this.deliver(payload).catch(handleFailure));
    const ready = client.connect().then(() => client.query(`listen ${REVISION_CHANNEL}`));
    ready.catch(handleFailure);
    this.listener = { client, ready };
    return ready;
  }

  private async deliver(payload: string): Promise<void> {
    if (this.socketsBySessionId.size === 0) return;
    const { collectionId, revision, userId }: RevisionNotification = JSON.parse(payload);
    const message = JSON.stringify({ collectionId, revision } satisfies RevisionHint);
    const recipients = await selectRecipientSessions(this.context.database).execute({
      collectionId,
      userId: userId ?? null,
    });
    for (const { id } of recipients) {
      this.socketsBySessionId.get(id)?.forEach((socket) => socket.send(message));
    }
  }
}
