import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/integrations/mailer.ts';

test('the error of a refused mail does not name the recipient', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}> is unknown`)),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  onTestFinished(() => smtp.close());
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'no-reply@example.test');

  const delivery = mailer.send({ to: 'alex@example.test', subject: 'Code', text: '' });

  await expect(delivery).rejects.toThrow('550 <recipient> is unknown');
});
