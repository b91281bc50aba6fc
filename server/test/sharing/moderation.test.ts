import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { OPERATOR_EMAIL } from '../../dev/sharing.ts';
import { MAX_REPORTS_PER_DAY } from '../../src/domain/sharing.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { selectCurrentHints } from '../../src/modules/live/subscriber_statements.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import { createOwnedCollection, readOutcome, watch } from './support.ts';

const server = await startTestServer();

async function setUpViewer() {
  const name = randomUUID();
  const { owner, collectionId } = await createOwnedCollection(server, { name, isPublic: true });
  return { owner, collectionId, name, viewer: await createUser(server) };
}

async function isListed(user: TestUser, name: string): Promise<boolean> {
  const response = await user.request('GET', `/public-collections?query=${name}`);
  return response.json().collections.length > 0;
}

describe('reporting', () => {
  it('mails the report to the operator', async () => {
    const { viewer, collectionId, name } = await setUpViewer();

    await viewer.request('POST', `/collections/${collectionId}/reports`, {
      reason: 'spam',
      comment: 'Sells replicas.',
    });
    await runDueJobs(server.context);

    const mail = server.smtp
      .getMessages(OPERATOR_EMAIL)
      .find(({ subject }) => subject.includes(name));
    expect(mail?.text).toMatch(
      new RegExp(`Spam or a scam.*/c/${collectionId}.*Sells replicas`, 's'),
    );
  });

  it('limits the reports of one user', async () => {
    const { viewer, collectionId } = await setUpViewer();
    const report = () =>
      viewer.request('POST', `/collections/${collectionId}/reports`, { reason: 'spam' });
    for (let count = 0; count < MAX_REPORTS_PER_DAY; count++) await report();

    expect(await readOutcome(report())).toBe('rate_limited');
  });
});

describe('hiding an owner', () => {
  async function setUpHiddenOwner() {
    const fixture = await setUpViewer();
    await fixture.viewer.request('PUT', `/me/hidden-owners/${fixture.owner.id}`);
    return fixture;
  }

  it('removes their collections from that user’s listing only', async () => {
    const { viewer, name } = await setUpHiddenOwner();

    expect(await isListed(viewer, name)).toBe(false);
    expect(await isListed(await createUser(server), name)).toBe(true);
  });

  it('ends the live hints about their watched collections', async () => {
    const { viewer, owner, collectionId } = await setUpViewer();
    await watch(viewer, collectionId);

    await viewer.request('PUT', `/me/hidden-owners/${owner.id}`);

    expect(await selectCurrentHints(server.database, viewer.id)).toEqual([]);
  });

  it('lists the owner by display name', async () => {
    const { viewer, owner } = await setUpHiddenOwner();

    expect((await viewer.request('GET', '/me/hidden-owners')).json()).toEqual({
      owners: [{ id: owner.id, displayName: 'Collector' }],
    });
  });

  it('can be undone', async () => {
    const { viewer, owner, name } = await setUpHiddenOwner();

    await viewer.request('DELETE', `/me/hidden-owners/${owner.id}`);

    expect(await isListed(viewer, name)).toBe(true);
  });

  it('refuses the caller’s own id', async () => {
    const { owner } = await setUpViewer();

    const response = owner.request('PUT', `/me/hidden-owners/${owner.id}`);

    expect(await readOutcome(response)).toBe('invalid_request');
  });
});
