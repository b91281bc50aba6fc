import { z } from 'zod';

import type { ApiClient } from '@/api/api_client';

import { Backoff } from './backoff';

const hintSchema = z.object({ collectionId: z.string(), revision: z.number() });

export type RevisionHint = z.infer<typeof hintSchema>;

export interface LiveListener {
  onHint(hint: RevisionHint): void;
  /** The socket became ready or closed, so hints may have been missed. */
  onConnectionChange(): void;
}

function parseMessage(data: unknown): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/** Receives "collection X is at revision N" hints, and reconnects until it is closed. */
export class LiveSocket {
  private socket: WebSocket | undefined;
  private readonly backoff = new Backoff(() => this.open());

  constructor(
    private readonly api: ApiClient,
    private readonly createWebSocket: (url: string) => WebSocket,
    private readonly listener: LiveListener,
  ) {}

  open(): void {
    if (this.socket) return;
    const socket = this.createWebSocket(`${this.api.serverUrl.replace(/^http/, 'ws')}/live`);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token: this.api.getToken() }));
    socket.onmessage = ({ data }) => this.handleMessage(parseMessage(data));
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      if (this.socket !== socket) return;
      this.socket = undefined;
      this.backoff.schedule();
      this.listener.onConnectionChange();
    };
  }

  close(): void {
    const { socket } = this;
    this.socket = undefined;
    this.backoff.reset();
    socket?.close();
  }

  private handleMessage(message: unknown): void {
    if (!this.socket) return;
    const hint = hintSchema.safeParse(message).data;
    if (hint) return this.listener.onHint(hint);
    // The server's only other message says that it has subscribed this socket.
    this.backoff.reset();
    this.listener.onConnectionChange();
  }
}
