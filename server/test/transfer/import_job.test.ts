import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { imports } from '../../src/database/schema/index.ts';
import { deleteExpiredImports } from '../../src/modules/imports/import_store.ts';
import { getWorkspacePath } from '../../src/modules/imports/workspace.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import {
  downloadExport,
  finishImport,
  importTable,
  listCollections,
  postFile,
  startImport,
  uploadTable,
} from './transfer_steps.ts';

const server = await startTestServer();
const secondProcess = await startTestServer({
  databaseUrl: server.databaseUrl,
  settings: { storageDirectory: server.context.settings.storageDirectory },
});

const TABLE = 'Name,Year\nA,1850\nB,1990';

/** Runs `statement` inside the import's transaction, as soon as it has inserted items. */
async function runAfterItemInsert(statement: string, work: () => Promise<unknown>): Promise<void> {
  await server.database.execute(
    sql.raw(`
      create function interfere() returns trigger language plpgsql as $$ begin ${statement}; return null; end $$;
      create trigger interfere after insert on items execute function interfere()`),
  );
  await work().finally(() => server.database.execute(sql`drop function interfere cascade`));
}

describe('an import job', () => {
  it('creates a collection named after the file', async () => {
    const user = await createUser(server);

    const state = await importTable(server, user, TABLE);

    expect(state).toMatchObject({ status: 'completed', progress: 1 });
    expect(await listCollections(user)).toMatchObject([
      { id: state.collectionId, name: 'My coins' },
    ]);
  });

  it('decodes a file name that the phone has percent-encoded', async () => {
    const user = await createUser(server);
    const form = new FormData();
    form.set('file', new Blob(['Name\nThaler']), 'M%C3%BCnzen%20alt.csv');

    const response = await user.request('POST', '/imports', form);

    expect(response.json()).toMatchObject({ collectionName: 'Münzen alt' });
  });

  it('keeps the order of rows across batches', async () => {
    const user = await createUser(server);
    const names = Array.from({ length: 600 }, (_, index) => `Coin ${600 - index}`);
    const { collectionId } = await importTable(server, user, ['Name', ...names].join('\n'));

    const csv = String(await downloadExport(user, collectionId, 'csv'));

    expect(csv.match(/Coin \d+/g)).toEqual(names);
  });

  it('runs in another process than the one that received the file', async () => {
    const user = await createUser(server);
    const { id } = await uploadTable(user, TABLE);
    await startImport(user, id);

    expect((await finishImport(secondProcess, user, id)).status).toBe('completed');
  });

  it('starts once when the commit is repeated', async () => {
    const user = await createUser(server);
    const { id, collectionId } = await importTable(server, user, TABLE);

    expect((await startImport(user, id)).collectionId).toBe(collectionId);
    await finishImport(server, user, id);

    expect(await listCollections(user)).toHaveLength(1);
  });

  it('leaves no collection when a write fails', async () => {
    const user = await createUser(server);

    await runAfterItemInsert("raise exception 'disk full'", () => importTable(server, user, TABLE));

    expect(await listCollections(user)).toEqual([]);
  });

  it('rolls back when it is cancelled while it writes', async () => {
    const user = await createUser(server);
    const cancellation = `update imports set status = 'cancelled' where user_id = '${user.id}'`;

    await runAfterItemInsert(cancellation, () => importTable(server, user, TABLE));

    expect(await listCollections(user)).toEqual([]);
  });

  it('imports once when it is cancelled and started again', async () => {
    const user = await createUser(server);
    const { id } = await uploadTable(user, TABLE);
    await startImport(user, id);

    await user.request('POST', `/imports/${id}/cancel`);
    await startImport(user, id);
    await finishImport(server, user, id);

    expect(await listCollections(user)).toHaveLength(1);
  });

  it('is reported as failed when its process has stopped', async () => {
    const user = await createUser(server);
    const { id } = await uploadTable(user, TABLE);
    await startImport(user, id);

    await server.database
      .update(imports)
      .set({ heartbeatAt: new Date(0) })
      .where(eq(imports.id, id));

    expect((await user.request('GET', `/imports/${id}`)).json()).toMatchObject({
      status: 'failed',
      problem: { code: 'interrupted' },
    });
  });

  it('does not exist for another user', async () => {
    const { id } = await uploadTable(await createUser(server), TABLE);
    const stranger = await createUser(server);

    expect((await stranger.request('POST', `/imports/${id}/commit`)).statusCode).toBe(404);
  });
});

describe('an upload', () => {
  it('is deleted when its import completes', async () => {
    const { id } = await importTable(server, await createUser(server), TABLE);

    expect(existsSync(getWorkspacePath(server.context, id))).toBe(false);
  });

  it('is deleted when it is refused', async () => {
    const expectedNames = await readdir(getWorkspacePath(server.context, ''));

    await postFile(await createUser(server), '/imports', 'Name\n"cut off');

    expect(await readdir(getWorkspacePath(server.context, ''))).toEqual(expectedNames);
  });

  it('is deleted a day after it was abandoned', async () => {
    const { id } = await uploadTable(await createUser(server), TABLE);
    await server.database
      .update(imports)
      .set({ createdAt: new Date(0) })
      .where(eq(imports.id, id));

    await deleteExpiredImports(server.context);

    expect(existsSync(getWorkspacePath(server.context, id))).toBe(false);
  });
});
