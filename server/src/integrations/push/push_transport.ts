import type { PushDevice, PushPayload, PushPlatform } from '../../domain/push.ts';

export const PUSH_TIMEOUT_MS = 10_000;

/** `unregistered`: the provider no longer accepts the device token, which must be deleted. */
export type PushOutcome = 'accepted' | 'unregistered';

export interface PushTransport {
  /** Rejects with `PushRefusedError` when the provider answers with an error. */
  send(device: PushDevice, payload: PushPayload): Promise<PushOutcome>;
}

/** A platform without a transport receives no notifications. */
export type PushTransports = Partial<Record<PushPlatform, PushTransport>>;

export class PushRefusedError extends Error {
  /** Whether the same request can succeed later. */
  readonly isRetryable: boolean;

  constructor(provider: string, status: number, reason: string) {
    super(`${provider} refused the request with status ${status}: ${reason}`);
    this.isRetryable = status === 429 || status >= 500;
  }
}
