import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/database/connection.ts';
import {
  MAX_INVITES_PER_RECIPIENT_PER_DAY,
  MAX_INVITES_PER_SENDER_PER_DAY,
} from '../../src/domain/sharing.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createEmail, createOwnedCollection, invite, readOutcome, readRole } from './support.ts';

const server = await startTestServer();

async function setUpInvite(email = createEmail()) {
  const { owner, collectionId } = await createOwnedCollection(server);
  const inviteId = await invite(owner, collectionId, email);
  return { owner, collectionId, email, inviteId, url: `/collections/${collectionId}/invites` };
}

describe('inviting', () => {
  it('mails a link to the invite', async () => {
    const { email, inviteId } = await setUpInvite();

    await runDueJobs(server.context);

    expect(server.smtp.getMessages(email)).toEqual([
      {
        to: email,
        subject: 'Collector shared “Coins” with you',
        text: expect.stringContaining(`${server.context.settings.publicUrl}/invites/${inviteId}`),
      },
    ]);
  });

  it('rejects a duplicate pending invite in any letter case', async () => {
    const { owner, url, email } = await setUpInvite();

    const response = owner.request('POST', url, { email: ` ${email.toUpperCase()}` });

    expect(await readOutcome(response)).toBe('already_invited');
  });

  it('rejects the address of a member', async () => {
    const { owner, collectionId, url } = await setUpInvite();
    const { email } = await createMember(server, collectionId, 'WRITE');

    expect(await readOutcome(owner.request('POST', url, { email }))).toBe('already_member');
  });

  it.each(['', 'alex', 'a@example.test, b@example.test', 'a@example.test\nBcc: b@example.test'])(
    'rejects the address %j',
    async (email) => {
      const { owner, url } = await setUpInvite();

      expect(await readOutcome(owner.request('POST', url, { email }))).toBe('invalid_request');
    },
  );

  it('limits the invites of one sender', async () => {
    const { owner, collectionId, url } = await setUpInvite();
    for (let count = 1; count < MAX_INVITES_PER_SENDER_PER_DAY; count++) {
      await invite(owner, collectionId, createEmail());
    }

    const response = owner.request('POST', url, { email: createEmail() });

    expect(await readOutcome(response)).toBe('rate_limited');
  });

  it('limits repeated invites to one recipient', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);
    const url = `/collections/${collectionId}/invites`;
    const email = createEmail();
    for (let count = 0; count < MAX_INVITES_PER_RECIPIENT_PER_DAY; count++) {
      await owner.request('DELETE', `${url}/${await invite(owner, collectionId, email)}`);
    }

    expect(await readOutcome(owner.request('POST', url, { email }))).toBe('rate_limited');
  });
});

describe('attaching', () => {
  it('makes a new user a READ member at sign-in', async () => {
    const { owner, collectionId, email } = await setUpInvite();

    await createUser(server, email);

    const response = await owner.request('GET', `/collections/${collectionId}/members`);
    expect(response.json().members).toContainEqual(
      expect.objectContaining({ email, role: 'READ' }),
    );
  });

  it('attaches at the next sync of a user who is signed in', async () => {
    const user = await createUser(server);
    const { collectionId } = await setUpInvite(user.email);

    expect(await readRole(user, collectionId)).toBe('READ');
  });

  it('removes an accepted invite from the pending list', async () => {
    const { owner, url, email } = await setUpInvite();

    await createUser(server, email);

    expect((await owner.request('GET', url)).json()).toEqual({ invites: [] });
  });

  it('attaches once when two devices sync together', async () => {
    const user = await createUser(server);
    const { collectionId } = await setUpInvite(user.email);

    const roles = await Promise.all([readRole(user, collectionId), readRole(user, collectionId)]);

    expect(roles).toEqual(['READ', 'READ']);
  });

  it('signs in while the collection is locked, and attaches later', async () => {
    const { collectionId, email } = await setUpInvite();

    const user = await runTransaction(server.database, async (transaction) => {
      await transaction.execute(sql`select from collections where id = ${collectionId} for update`);
      return createUser(server, email);
    });

    expect(await readRole(user, collectionId)).toBe('READ');
  });

  it('does not attach an invite from a hidden owner', async () => {
    const user = await createUser(server);
    const { owner, collectionId } = await setUpInvite(user.email);

    await user.request('PUT', `/me/hidden-owners/${owner.id}`);

    expect(await readRole(user, collectionId)).toBeUndefined();
  });
});

describe('revoking', () => {
  it('attaches nothing afterwards', async () => {
    const { owner, collectionId, url, email, inviteId } = await setUpInvite();

    await owner.request('DELETE', `${url}/${inviteId}`);

    expect(await readRole(await createUser(server, email), collectionId)).toBeUndefined();
  });

  it('allows a new invite to the same address', async () => {
    const { owner, url, email, inviteId } = await setUpInvite();

    await owner.request('DELETE', `${url}/${inviteId}`);

    expect(await readOutcome(owner.request('POST', url, { email }))).toBe(204);
  });

  it('reports an invite that was accepted first', async () => {
    const { owner, url, email, inviteId } = await setUpInvite();
    await createUser(server, email);

    expect(await readOutcome(owner.request('DELETE', `${url}/${inviteId}`))).toBe('already_member');
  });
});

describe('the invitation link', () => {
  it('leads the invitee to the collection', async () => {
    const user = await createUser(server);
    const { collectionId, inviteId } = await setUpInvite(user.email);

    const response = await user.request('POST', `/invites/${inviteId}/accept`);

    expect(response.json()).toEqual({ collectionId });
  });

  it('refuses another user without revealing the address', async () => {
    const { email, inviteId } = await setUpInvite();

    const response = await (
      await createUser(server)
    ).request('POST', `/invites/${inviteId}/accept`);

    expect(response.json().code).toBe('invite_for_other_address');
    expect(response.body).not.toContain(email);
  });

  it('does not readmit a removed member', async () => {
    const { owner, collectionId, email, inviteId } = await setUpInvite();
    const user = await createUser(server, email);
    await owner.request('DELETE', `/collections/${collectionId}/members/${user.id}`);

    const response = user.request('POST', `/invites/${inviteId}/accept`);

    expect(await readOutcome(response)).toBe('invite_revoked');
  });
});
