import type { Acknowledgement, ItemVersionChange } from '@domain/protocol';

import type { Change } from '@/database/change';

import type { SimulatedDevice } from './simulated_device';

/** The server's answer to one delivery of a change, observed on the wire. */
export interface Outcome {
  device: SimulatedDevice;
  changeId: string;
  change: Change;
  status: number;
  query: { seenRevision?: number };
  body: { version?: number; items?: { id: string; version: number }[] };
  response: Acknowledgement & { code?: string };
}

export function listOutcomes(devices: readonly SimulatedDevice[]): Outcome[] {
  return devices.flatMap((device) =>
    device.network.exchanges.flatMap(({ request, status, responseText }) => {
      const changeId = request.headers.get('Idempotency-Key');
      if (typeof changeId !== 'string') return [];
      const change = device.savedChanges.get(changeId);
      if (!change) throw new Error(`${request.url} sent change ${changeId}, which nobody saved.`);
      const body = JSON.parse(request.data ?? '{}');
      const response = JSON.parse(responseText);
      return { device, changeId, change, status, query: request.params ?? {}, body, response };
    }),
  );
}

/** One outcome for each change that the server applied, in the order of commit. */
export function listCommits(outcomes: readonly Outcome[]): Outcome[] {
  const successes = outcomes.filter(({ status }) => status === 200);
  const commits = new Map(successes.map((outcome) => [outcome.changeId, outcome]));
  return Array.from(commits.values()).sort(
    (first, second) => first.response.revision - second.response.revision,
  );
}

export function listVersionChanges({ change, response }: Outcome): ItemVersionChange[] {
  const { previousVersion = 0, version, itemVersions = [] } = response;
  return version !== undefined && 'id' in change
    ? [{ id: change.id, previousVersion, version }]
    : itemVersions;
}
