import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { addJob } from '../../src/jobs/add_job.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { startTestServer } from '../support/test_server.ts';
import { createPhotoFixture } from './photo_fixtures.ts';

const server = await startTestServer();

async function runPurgeAfterDays(dayCount: number): Promise<void> {
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * 24 * 60 * 60 * 1000);
  await addJob(server.database, 'purge_deleted_content', {});
  await runDueJobs(server.context);
  vi.restoreAllMocks();
}

async function createTrashedItemWithPhoto() {
  const fixture = await createPhotoFixture(server);
  await fixture.addPhoto();
  await fixture.owner.request('DELETE', `/items/${fixture.itemId}?deletionId=${randomUUID()}`);
  return fixture;
}

describe('the purge job', () => {
  it('removes an item and its files 30 days after its deletion', async () => {
    const { readItem, countFiles } = await createTrashedItemWithPhoto();
    await runPurgeAfterDays(31);
    expect([await readItem(), countFiles()]).toEqual([undefined, 0]);
  });

  it('removes the history of the item’s photos', async () => {
    const { owner, collectionId } = await createTrashedItemWithPhoto();
    await runPurgeAfterDays(31);
    const response = await owner.request('GET', `/collections/${collectionId}/activity`);
    expect(response.json().activities).toMatchObject([{ kind: 'collection.create' }]);
  });

  it('deletes the files at a later attempt after a storage failure', async () => {
    const { countFiles } = await createTrashedItemWithPhoto();
    vi.spyOn(server.context.photoStorage, 'delete').mockRejectedValue(new Error('EIO'));
    await runPurgeAfterDays(31);
    await server.database.execute(sql`update graphile_worker._private_jobs set run_at = now()`);
    await runDueJobs(server.context);
    expect(countFiles()).toBe(0);
  });

  it('keeps an item and its files for 30 days', async () => {
    const { listPhotoIds, countFiles } = await createTrashedItemWithPhoto();
    await runPurgeAfterDays(29);
    expect([await listPhotoIds(), countFiles()]).toEqual([[expect.any(String)], 2]);
  });

  it('frees the files of a removed photo only', async () => {
    const { owner, itemId, addPhoto, countFiles } = await createPhotoFixture(server);
    const [removed, kept] = [await addPhoto(), await addPhoto()];
    await owner.request('DELETE', `/photos/${removed.id}?itemId=${itemId}`);
    await runPurgeAfterDays(31);
    expect(countFiles()).toBe(2);
    expect((await owner.request('GET', `/photos/${kept.id}`)).statusCode).toBe(200);
  });
});

it('frees the files of a deleted collection', async () => {
  const { owner, collectionId, addPhoto, countFiles } = await createPhotoFixture(server);
  await addPhoto();
  await owner.request('DELETE', `/collections/${collectionId}`);
  await runDueJobs(server.context);
  expect(countFiles()).toBe(0);
});
