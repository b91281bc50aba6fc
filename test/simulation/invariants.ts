import assert from 'node:assert/strict';

import type { Item } from '@domain/model';
import type { ItemVersionChange } from '@domain/protocol';
import { getPath, indexById } from '@domain/tree';

import type { Change } from '@/database/change';
import { pendingChanges, serverSnapshots } from '@/database/schema/sync';
import { getCreatedDeletionId } from '@/sync/queue/change_references';

import { type CollectionContent, readDeviceRows } from '../support/device_rows';
import { listCommits, listVersionChanges, type Outcome } from './server_log';
import type { SimulatedDevice } from './simulated_device';

/** Copies both values, because under Jest SQLite's arrays have the prototype of another realm. */
function assertEqualContent(actual: unknown, expected: unknown): void {
  assert.deepEqual(structuredClone(actual), structuredClone(expected));
}

/** Invariant 1: the device equals the server row for row, and has nothing left to send. */
export async function assertConvergence(
  { app }: SimulatedDevice,
  collectionId: string,
  serverRows: CollectionContent,
): Promise<void> {
  const { reader } = app.database;
  assertEqualContent(await readDeviceRows(app.database, collectionId), serverRows);
  assertEqualContent(await reader.select().from(serverSnapshots), []);
  const entries = await reader.select().from(pendingChanges);
  assertEqualContent(
    entries.filter(({ status }) => status !== 'failed'),
    [],
  );
}

/** No move or deletion has left a row that the user cannot reach from the root container. */
export function assertReachability({ collection, containers, items }: CollectionContent): void {
  const liveContainers = indexById(containers.filter(({ deletedAt }) => deletedAt === null));
  const itemParentIds = items.filter(({ deletedAt }) => !deletedAt).map((item) => item.containerId);
  for (const id of [...liveContainers.keys(), ...itemParentIds]) {
    assert.equal(getPath(liveContainers, id)[0]?.id, collection?.id, `${id} is unreachable.`);
  }
}

/** Whether the problem's change `shown` has gathered the later edit `change`. */
function isGatheredInto(change: Change, shown: Change): boolean {
  if (shown.kind !== 'item.create' && shown.kind !== 'item.update') return false;
  if (change.kind === 'item.adjustQuantity') {
    return change.id === shown.id && shown.properties.qtyHeld !== undefined;
  }
  return (
    change.kind === 'item.update' &&
    change.id === shown.id &&
    Object.keys(change.properties).every((property) => property in shown.properties)
  );
}

/** A deletion and its undo cancel each other when the server refuses the deletion. */
function isCancelledByUndo(change: Change, unappliedChanges: readonly Change[]): boolean {
  const deletionId =
    change.kind === 'trash.restore' ? change.deletionId : getCreatedDeletionId(change);
  return (
    unappliedChanges.some((other) => deletionId && getCreatedDeletionId(other) === deletionId) &&
    unappliedChanges.some(
      (other) => other.kind === 'trash.restore' && other.deletionId === deletionId,
    )
  );
}

/** Invariant 2, first half: every saved change was applied, or shown to its author. */
export function assertNothingLost(device: SimulatedDevice, outcomes: readonly Outcome[]): void {
  const commits = listCommits(outcomes).filter((commit) => commit.device === device);
  const committedIds = new Set(commits.map(({ changeId }) => changeId));
  const unapplied = Array.from(device.savedChanges).filter(([id]) => !committedIds.has(id));
  const unappliedChanges = unapplied.map(([, change]) => change);

  for (const [id, change] of unapplied) {
    const isShown = device.shownChanges.some(
      (shown) => shown.id === id || isGatheredInto(change, shown.change),
    );
    assert(
      isShown || isCancelledByUndo(change, unappliedChanges),
      `Lost ${JSON.stringify(change)}`,
    );
  }
  for (const itemId of commits.flatMap(({ response }) => response.conflictItemIds ?? [])) {
    const isShown = device.shownChanges.some(
      ({ change }) => change.kind === 'items.edit' && change.itemIds.includes(itemId),
    );
    assert(isShown, `A bulk edit skipped item ${itemId} silently.`);
  }
}

type TracedContent = Pick<Item, 'name' | 'description' | 'qtyHeld'>;

function replayCommits(commits: readonly Outcome[]): Map<string, TracedContent> {
  const items = new Map<string, TracedContent>();
  for (const { change } of commits) {
    const item = 'id' in change ? items.get(change.id) : undefined;
    if (change.kind === 'item.create') {
      const { name, description, qtyHeld } = change.properties;
      items.set(change.id, { name, description, qtyHeld });
    } else if (item && change.kind === 'item.update') {
      item.name = change.properties.name ?? item.name;
      item.description = change.properties.description ?? item.description;
    } else if (item && change.kind === 'item.adjustQuantity') {
      item.qtyHeld += change.delta;
    }
  }
  return items;
}

/** Invariant 2, second half: the server's items result from applying each commit exactly once. */
export function assertAppliedOnce(outcomes: readonly Outcome[], server: CollectionContent): void {
  const commits = listCommits(outcomes);
  const revisions = new Map(commits.map(({ changeId, response }) => [changeId, response.revision]));
  for (const { changeId, change, response } of outcomes.filter(({ status }) => status === 200)) {
    assert.equal(response.revision, revisions.get(changeId), `${change.kind} was applied twice.`);
  }
  assert.equal(new Set(revisions.values()).size, commits.length, 'Two commits share a revision.');

  if (server.collection === null) return;
  const serverItems = server.items.map(
    ({ id, name, description, qtyHeld }) => [id, { name, description, qtyHeld }] as const,
  );
  assertEqualContent(new Map(serverItems), replayCommits(commits));
}

/** The items, with the versions that were sent, that the server refused for having a newer one. */
function listConflicts(
  { change, body, response }: Outcome,
  commits: readonly Outcome[],
): { id: string; version: number }[] {
  if (response.code === 'version_conflict' && 'id' in change) {
    return [{ id: change.id, version: body.version ?? 0 }];
  }
  // A bulk edit also reports the items that are in the trash or were never created.
  const earlierVersions = commits
    .filter((commit) => commit.response.revision < response.revision)
    .flatMap(listVersionChanges);
  return (body.items ?? []).filter(
    (sent) => response.conflictItemIds?.includes(sent.id) && hasNewerVersion(earlierVersions, sent),
  );
}

function hasNewerVersion(
  versions: readonly ItemVersionChange[],
  sent: { id: string; version: number },
): boolean {
  return versions.some(({ id, version }) => id === sent.id && version > sent.version);
}

/** Invariant 3: each conflict was caused by a write of which the device had no acknowledgement. */
export function assertNoSelfConflict(device: SimulatedDevice, outcomes: readonly Outcome[]): void {
  // A delayed request can still be applied after its retry was refused.
  const refusedIds = new Set(
    outcomes.filter(({ status }) => status >= 400).map(({ changeId }) => changeId),
  );
  const commits = listCommits(outcomes);
  const foreignCommits = commits.filter(
    (commit) => commit.device !== device || refusedIds.has(commit.changeId),
  );
  const foreignVersions = foreignCommits.flatMap(listVersionChanges);

  for (const outcome of outcomes.filter((candidate) => candidate.device === device)) {
    const message = `Conflict with itself: ${JSON.stringify(outcome.change)}`;
    for (const sent of listConflicts(outcome, commits)) {
      assert(hasNewerVersion(foreignVersions, sent), message);
    }
    if (outcome.response.code === 'container_changed') {
      const { seenRevision = 0 } = outcome.query;
      assert(
        foreignCommits.some(({ response }) => response.revision > seenRevision),
        message,
      );
    }
  }
}
