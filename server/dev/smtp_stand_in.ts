import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/integrations/mailer.ts';

export interface SmtpStandIn {
  url: string;
  /** Oldest first. */
  getMessages(recipient?: string): MailMessage[];
  close(): Promise<void>;
}

/** An SMTP server on an ephemeral loopback port that keeps every message in memory. */
export async function startSmtpStandIn(
  onMessage?: (message: MailMessage) => void,
): Promise<SmtpStandIn> {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text };
          messages.push(message);
          onMessage?.(message);
        }
        done();
      }, done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMessages: (recipient) =>
      messages.filter(({ to }) => !recipient || to.toLowerCase() === recipient.toLowerCase()),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
