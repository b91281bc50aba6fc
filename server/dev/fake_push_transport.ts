import type { PushDevice, PushPayload } from '../src/domain/push.ts';
import type { PushOutcome, PushTransport } from '../src/integrations/push/push_transport.ts';

/** Records each send instead of contacting a provider. */
export class FakePushTransport implements PushTransport {
  private readonly sends: { token: string; payload: PushPayload }[] = [];

  async send({ token }: PushDevice, payload: PushPayload): Promise<PushOutcome> {
    this.sends.push({ token, payload });
    return 'accepted';
  }

  /** Oldest first. */
  getPayloads(token: string): PushPayload[] {
    return this.sends.filter((send) => send.token === token).map((send) => send.payload);
  }
}
