import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { PREVIEW_ORIGIN } from '../../dev/sharing.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { getWorkspacePath } from '../../src/modules/imports/workspace.ts';
import { addPhoto, createFixture, fillTrash, uploadCsv } from '../access/fixture.ts';
import { createItem, createMember, readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import { createConnectedUser } from '../transfer/drive_steps.ts';
import { SoftwareAuthenticator } from './software_authenticator.ts';
import {
  createOwnedCollection,
  invite,
  readOutcome,
  readRole,
  registerDevice,
  watch,
} from './support.ts';

const server = await startTestServer();

/** The tables in which any row mentions one of `values`. */
async function listTablesContaining(values: string[]): Promise<string[]> {
  const { rows: tables } = await server.database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const names: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(name)} entry where entry::text ~ ${values.join('|')}`,
    );
    if (rowCount) names.push(name);
  }
  return names;
}

async function addPasskey(user: TestUser): Promise<void> {
  const options = (await user.request('POST', '/me/passkeys/options')).json();
  const credential = new SoftwareAuthenticator(PREVIEW_ORIGIN).createAttestation(options);
  await readBody(user.request('POST', '/me/passkeys', { name: 'iPhone', credential }));
}

describe('the summary', () => {
  it('names the owned collections and their other members', async () => {
    const { owner, id, member } = await createFixture(server, await createUser(server), false);

    expect((await owner.request('GET', '/me/deletion-summary')).json()).toEqual({
      ownedCollections: [
        {
          id,
          name: 'Coins',
          color: 'sage',
          icon: 'archive',
          itemCount: 1,
          members: [{ displayName: 'Collector', email: member.email }],
        },
      ],
      sharedCollectionCount: 0,
    });
  });

  it('counts the collections of other owners', async () => {
    const { member } = await createFixture(server, await createUser(server), false);

    expect((await member.request('GET', '/me/deletion-summary')).json()).toEqual({
      ownedCollections: [],
      sharedCollectionCount: 1,
    });
  });
});

describe('deleting an account', () => {
  it('leaves no row about the user or their collections', async () => {
    const user = await createUser(server);
    const fixture = await createFixture(server, user, true);
    await fillTrash(fixture);
    await addPasskey(user);
    await uploadCsv(user);
    const token = await registerDevice(user);
    const other = await createOwnedCollection(server);
    await invite(other.owner, other.collectionId, user.email);
    await readRole(user, other.collectionId);
    await watch(user, other.collectionId);
    await server.app.inject({ method: 'POST', url: '/auth/code', payload: { email: user.email } });

    await user.request('DELETE', '/me');
    await runDueJobs(server.context);

    const values = [user.id, user.email, fixture.id, fixture.itemId, token];
    expect(await listTablesContaining(values)).toEqual([]);
  });

  it('deletes the photo files of the owned collections', async () => {
    const { owner, id, itemId } = await createFixture(server, await createUser(server), false);
    await addPhoto(owner, itemId);
    const directory = join(server.context.settings.storageDirectory, 'photos', id);
    expect(existsSync(directory)).toBe(true);

    await owner.request('DELETE', '/me');
    await runDueJobs(server.context);

    expect(existsSync(directory)).toBe(false);
  });

  it('deletes the uploads of unfinished imports', async () => {
    const user = await createUser(server);
    const directory = getWorkspacePath(server.context, await uploadCsv(user));
    expect(existsSync(directory)).toBe(true);

    await user.request('DELETE', '/me');

    expect(existsSync(directory)).toBe(false);
  });

  it('revokes the Drive token at Google', async () => {
    const { oauth } = server.standIns.transfer.drive;
    const user = await createConnectedUser(server);

    await user.request('DELETE', '/me');

    expect(oauth.revokedTokens).toContain(oauth.issuedRefreshTokens.at(-1));
  });

  it('ends the sessions of other devices', async () => {
    const user = await createUser(server);
    const secondDevice = await createUser(server, user.email);

    await user.request('DELETE', '/me');

    expect(await readOutcome(secondDevice.request('GET', '/me'))).toBe('unauthenticated');
  });

  it('keeps the items written in another owner’s collection', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);
    const writer = await createMember(server, collectionId, 'WRITE');
    await createItem(writer, collectionId, { name: 'Gift' });

    await writer.request('DELETE', '/me');

    const { items } = (await owner.request('GET', `/collections/${collectionId}/changes`)).json();
    expect(items).toMatchObject([{ name: 'Gift', updatedBy: null }]);
  });
});
