import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Item } from '@domain/model';

import { type ApiClient, createApiClient } from '@/api/api_client';
import { hasStatus } from '@/api/api_error';
import { fetchFeedPage } from '@/api/sync';

import { ApiAccount } from '../support/api_account';
import { ServerProcess } from '../support/server_process';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const TIMEOUT_MS = (KILL_COUNT + 1) * 60_000;
const WRITER_COUNT = 8;
const WRITES_BETWEEN_KILLS = 40;
const POLL_INTERVAL_MS = 10;

interface Run {
  api: ApiClient;
  collectionId: string;
  /** Every writer increments this item's quantity. */
  counterId: string;
  acknowledgedItemIds: string[];
  acknowledgedIncrementCount: number;
  isFinished: boolean;
}

/** Repeats a write under one idempotency key until the server answers, as the sync engine does. */
async function sendUntilAcknowledged(
  send: (headers: Record<string, string>) => Promise<unknown>,
): Promise<void> {
  const headers = { 'Idempotency-Key': randomUUID() };
  for (;;) {
    try {
      await send(headers);
      return;
    } catch (error) {
      if (!hasStatus(error, 0) && !hasStatus(error, 503)) throw error;
      await sleep(POLL_INTERVAL_MS * 10);
    }
  }
}

async function runWriter(run: Run): Promise<void> {
  const { api, collectionId, counterId } = run;
  while (!run.isFinished) {
    const body = { id: randomUUID(), collectionId, containerId: collectionId, name: 'Penny' };
    await sendUntilAcknowledged((headers) => api.request('post', '/items', { body, headers }));
    run.acknowledgedItemIds.push(body.id);
    await sendUntilAcknowledged((headers) =>
      api.request('post', '/items/{id}/quantity', {
        path: { id: counterId },
        body: { delta: 1 },
        headers,
      }),
    );
    run.acknowledgedIncrementCount += 1;
  }
}

async function killRepeatedly(server: ServerProcess, run: Run): Promise<void> {
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const killAtCount = run.acknowledgedItemIds.length + WRITES_BETWEEN_KILLS;
    while (run.acknowledgedItemIds.length < killAtCount) await sleep(POLL_INTERVAL_MS);
    await server.stop('SIGKILL');
    await server.start();
  }
  run.isFinished = true;
}

async function downloadItems(run: Run, cursor: string | null = null): Promise<Item[]> {
  const page = await fetchFeedPage(run.api, run.collectionId, cursor);
  return page.hasMore ? [...page.items, ...(await downloadItems(run, page.cursor))] : page.items;
}

let server: ServerProcess;

beforeAll(async () => {
  server = await ServerProcess.create();
});

afterAll(() => server.dispose());

test(
  `every acknowledged write is applied exactly once across ${KILL_COUNT} kills of the server`,
  async () => {
    const account = await ApiAccount.create(server);
    const { id: collectionId } = await account.createCollection();
    const { id: counterId } = await account.createItem(collectionId, {
      name: 'Counter',
      qtyHeld: 0,
    });
    const api = createApiClient({ serverUrl: server.url, getToken: () => account.token });
    const run: Run = {
      api,
      collectionId,
      counterId,
      acknowledgedItemIds: [],
      acknowledgedIncrementCount: 0,
      isFinished: false,
    };

    await Promise.all([
      killRepeatedly(server, run),
      ...Array.from({ length: WRITER_COUNT }, () => runWriter(run)),
    ]);

    const items = await downloadItems(run);
    expect(items.map(({ id }) => id).sort()).toEqual(
      [counterId, ...run.acknowledgedItemIds].sort(),
    );
    expect(items.find(({ id }) => id === counterId)?.qtyHeld).toBe(run.acknowledgedIncrementCount);
  },
  TIMEOUT_MS,
);
