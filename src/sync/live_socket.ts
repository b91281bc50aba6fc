import { z } from 'zod';

import type { RevisionHint } from '@domain/protocol';

import type { ApiClient } from '@/api/api_client';

import { Backoff } from './backoff';

const hintSchema = z.object({ collectionId: z.string(), revision: z.number() });

export interface LiveListener {
  /** A new connection starts with one hint for each collection, so none is missed in between. */
  onHint(hint: RevisionHint): void;
  onDisconnect(): void;
}

function parseHint(data: unknown): RevisionHint | undefined {
  try {
    return hintSchema.parse(JSON.parse(String(data)));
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
    socket.onmessage = ({ data }) => {
      const hint = parseHint(data);
      if (!hint || this.socket !== socket) return;
      this.backoff.reset();
      this.listener.onHint(hint);
    };
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      if (this.socket !== socket) return;
      this.socket = undefined;
      this.backoff.schedule();
      this.listener.onDisconnect();
    };
  }

  close(): void {
    const { socket } = this;
    this.socket = undefined;
    this.backoff.reset();
    socket?.close();
  }
}
