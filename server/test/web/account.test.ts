import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { createCollection, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createVisitor, readNames } from './visitor.ts';

const server = await startTestServer();
const anonymous = createVisitor(server);

async function requestCode() {
  const email = `${randomUUID()}@example.test`;
  await anonymous.submitForm('/sign-in', { email });
  const code = server.smtp.getMessages(email).at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
  return { email, code };
}

test('signs in with the mailed code and sets an HttpOnly cookie', async () => {
  const response = await anonymous.submitForm('/sign-in/code', await requestCode());

  expect(response.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Lax' }]);
});

test.each([
  ['/c/1/restock?page=2', '/c/1/restock?page=2'],
  ['//other.test', '/'],
  ['/\\other.test', '/'],
  ['https://other.test', '/'],
])('after sign-in, next=%s leads to %s', async (next, expectedLocation) => {
  const response = await anonymous.submitForm('/sign-in/code', { ...(await requestCode()), next });

  expect(response.headers.location).toBe(expectedLocation);
});

test('refuses a wrong code with a message', async () => {
  const { email } = await requestCode();

  const response = await anonymous.submitForm('/sign-in/code', { email, code: 'wrong' });

  expect(response.body).toContain('That code is wrong or has expired');
});

test('keeps a mistyped address in the form', async () => {
  const response = await anonymous.submitForm('/sign-in', { email: 'no-at-sign' });

  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('value="no-at-sign"');
});

test("lists a member's collections on the home page", async () => {
  const user = await createUser(server);
  await createCollection(user, { name: 'Records' });

  expect(readNames(await createVisitor(server, user).openPage('/'))).toEqual(['Records']);
});

test('revokes the session at sign-out', async () => {
  const user = await createUser(server);

  await createVisitor(server, user).submitForm('/sign-out', {});

  expect((await user.request('GET', '/me')).statusCode).toBe(401);
});

test('names the owned collections and their members before a deletion', async () => {
  const user = await createUser(server);
  const { id } = await createCollection(user, { name: 'Records' });
  const member = await createMember(server, id, 'READ');

  const response = await createVisitor(server, user).openPage('/account/delete');

  expect(readNames(response)).toEqual(['Records']);
  expect(response.body).toContain(member.email);
});

test('deletes the account when its address is typed', async () => {
  const user = await createUser(server);

  await createVisitor(server, user).submitForm('/account/delete', { email: user.email });

  expect((await user.request('GET', '/me')).statusCode).toBe(401);
});

test('keeps the account when another address is typed', async () => {
  const user = await createUser(server);

  await createVisitor(server, user).submitForm('/account/delete', { email: 'other@example.test' });

  expect((await user.request('GET', '/me')).statusCode).toBe(200);
});

test('refuses a form from another origin', async () => {
  const user = await createUser(server);
  const visitor = createVisitor(server, user);

  const response = await visitor.submitForm(
    '/account/delete',
    { email: user.email },
    'https://other.test',
  );

  expect(response.statusCode).toBe(403);
});

async function createInvite() {
  const owner = await createUser(server);
  const invitee = await createUser(server);
  const { id } = await createCollection(owner);
  await owner.request('POST', `/collections/${id}/invites`, { email: invitee.email });
  await runDueJobs(server.context);
  const url = server.smtp
    .getMessages(invitee.email)
    .at(-1)
    ?.text.match(/\/invites\/[\w-]+/)?.[0];
  return { collectionId: id, invitee, url: url ?? '' };
}

test('leads the invitee from the invitation to the collection', async () => {
  const { collectionId, invitee, url } = await createInvite();

  const response = await createVisitor(server, invitee).openPage(url);

  expect(response.headers.location).toBe(`/c/${collectionId}`);
});

test("does not show the invitee's address on the invitation", async () => {
  const { invitee, url } = await createInvite();

  const { body } = await anonymous.openPage(url);

  expect(body).toContain('invited you');
  expect(body).not.toContain(invitee.email);
});

test('ends the invitation page together with the membership', async () => {
  const { collectionId, invitee, url } = await createInvite();
  await createVisitor(server, invitee).openPage(url);

  await invitee.request('DELETE', `/collections/${collectionId}/members/${invitee.id}`);

  expect((await anonymous.openPage(url)).statusCode).toBe(410);
});

test('attaches an invite on the home page of a visitor who is already signed in', async () => {
  const { collectionId, invitee } = await createInvite();

  const { body } = await createVisitor(server, invitee).openPage('/');

  expect(body).toContain(`/c/${collectionId}`);
});

test('refuses a large body without a session', async () => {
  const response = await anonymous.submitForm('/sign-in', { email: 'x'.repeat(200_000) });

  expect(response.statusCode).toBe(413);
});
