import assert from 'node:assert/strict';

import { type ApiClient, createApiClient } from '@/api/api_client';
import { ApiError } from '@/api/api_error';

import {
  buildCollectionCreation,
  buildContainerCreation,
  buildFieldCreation,
  buildItemCreation,
} from '../support/changes';
import { readDeviceRows, readServerRows } from '../support/device_rows';
import { choose, DeviceView } from './device_view';
import { type EditName, EDITS } from './edits';
import * as invariants from './invariants';
import type { EventName, Schedule, Step } from './schedule';
import { listOutcomes, type Outcome } from './server_log';
import { SimulatedDevice } from './simulated_device';
import type { SimulationEnvironment } from './simulation_environment';

/** An online-only request may name a field, member or collection that a step has removed. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError && error.status >= 400 && error.status < 500)) throw error;
}

/** One schedule on one new collection. */
class Simulation {
  private readonly creation = buildCollectionCreation();
  private readonly collectionId = this.creation.id;
  private readonly backgroundSyncs: Promise<boolean>[] = [];
  /** The owner, on a connection without faults. */
  private readonly ownerApi: ApiClient;

  constructor(
    private readonly environment: SimulationEnvironment,
    private readonly devices: SimulatedDevice[],
  ) {
    const { serverUrl, ownerPhone } = environment;
    this.ownerApi = createApiClient({ serverUrl, getToken: () => ownerPhone.token });
  }

  async setUp(): Promise<void> {
    const { collectionId } = this;
    const field = buildFieldCreation();
    const box = buildContainerCreation(collectionId, 'Box');
    const imageUrl = 'https://example.test/franc.jpg';
    await this.devices[0]?.save(collectionId, [
      this.creation,
      field,
      box,
      buildContainerCreation(collectionId, 'Tray'),
      buildItemCreation(box.id, { name: 'Franc', tags: ['rare'], imageUrl }),
      buildItemCreation(box.id, { name: 'Peso', fieldValues: { [field.id]: 1850 } }),
    ]);
    await this.devices[0]?.app.engine.syncCollection(collectionId);
    await this.environment.addMember(collectionId);
    await Promise.all(
      this.devices.slice(1).map(({ app }) => app.engine.syncCollection(collectionId)),
    );
  }

  async run({ steps, faults, pageSize }: Schedule): Promise<void> {
    const remainingFaults = [...faults];
    for (const { network } of this.devices) {
      network.feedPageSize = pageSize;
      network.chooseFault = () => remainingFaults.shift() ?? 'none';
    }
    for (const [index, step] of steps.entries()) await this.runStep(step, index + 1);
    remainingFaults.length = 0;
  }

  /** The first round sends every queue, and the second delivers the result to every device. */
  async settle(): Promise<void> {
    await Promise.all(this.backgroundSyncs);
    await Promise.all(this.devices.map(({ network }) => network.waitUntilIdle()));
    const firstRound = await this.syncEveryDevice();
    const secondRound = await Promise.all(this.devices.map(({ app }) => app.engine.syncAll()));
    assert(![...firstRound, ...secondRound].includes(false), 'A sync failed without a fault.');
  }

  async checkInvariants(): Promise<Outcome[]> {
    const { collectionId, devices, environment } = this;
    const ownerRows = await readServerRows(this.ownerApi, collectionId);
    const outcomes = listOutcomes(devices);
    for (const device of devices) {
      device.network.feedPageSize = undefined;
      const isMember = device.app.user.id === environment.member.user.id;
      const serverRows = isMember ? await readServerRows(device.app.api, collectionId) : ownerRows;
      await invariants.assertConvergence(device, collectionId, serverRows);
      await device.viewProblems();
      invariants.assertNothingLost(device, outcomes);
      invariants.assertNoSelfConflict(device, outcomes);
    }
    invariants.assertAppliedOnce(outcomes, ownerRows);
    invariants.assertReachability(ownerRows);
    return outcomes;
  }

  async tearDown(): Promise<void> {
    await Promise.all(this.backgroundSyncs);
    const path = { id: this.collectionId };
    await this.ownerApi.request('delete', '/collections/{id}', { path }).catch(ignoreRefusal);
    for (const device of this.devices) await device.dispose();
  }

  private syncEveryDevice(): Promise<boolean[]> {
    return Promise.all(
      this.devices.map(({ app }) => app.engine.syncCollection(this.collectionId, 0)),
    );
  }

  private async runStep({ deviceIndex, action, choices }: Step, stepNumber: number): Promise<void> {
    const { collectionId } = this;
    const device = this.devices[deviceIndex];
    assert(device);
    const rows = await readDeviceRows(device.app.database, collectionId);
    const view = new DeviceView(collectionId, rows, choices, stepNumber);
    if (!(action in EDITS)) {
      await this.runEvent(action as EventName, device, view);
      return;
    }
    const change = EDITS[action as EditName].build(view, device.previousView ?? view);
    device.previousView = view;
    if (change) await device.save(collectionId, change);
  }

  private async runEvent(
    event: EventName,
    device: SimulatedDevice,
    { choices, field }: DeviceView,
  ): Promise<unknown> {
    const { engine } = device.app;
    switch (event) {
      case 'startSync':
        return this.backgroundSyncs.push(engine.syncCollection(this.collectionId));
      case 'sync':
        return engine.syncAll();
      case 'syncEveryDevice':
        return this.syncEveryDevice();
      case 'restart':
        return device.restart();
      case 'retryProblem':
      case 'discardProblem': {
        const id = choose(await device.viewProblems(), choices[0]);
        if (id === undefined) return undefined;
        return event === 'retryProblem' ? device.retryProblem(id) : engine.discardProblem(id);
      }
      case 'changeRole':
        return this.changeRole(choices[0]).catch(ignoreRefusal);
      case 'changeFieldType':
        return field && this.changeFieldType(field.id).catch(ignoreRefusal);
    }
  }

  private changeRole(choice: number): Promise<unknown> {
    const route = '/collections/{id}/members/{userId}';
    const path = { id: this.collectionId, userId: this.environment.member.user.id };
    const role = choose(['READ', 'READ', 'WRITE', 'ADMIN', 'ADMIN', undefined] as const, choice);
    return role
      ? this.ownerApi.request('patch', route, { path, body: { role } })
      : this.ownerApi.request('delete', route, { path });
  }

  private changeFieldType(id: string): Promise<unknown> {
    return this.ownerApi.request('patch', '/fields/{id}', {
      path: { id },
      body: { type: 'string' },
    });
  }
}

/** Rejects when an invariant is violated. Returns what the server answered to each change. */
export async function runSchedule(
  environment: SimulationEnvironment,
  schedule: Schedule,
): Promise<Outcome[]> {
  const { serverUrl, ownerPhone, ownerTablet, member } = environment;
  const devices = await Promise.all(
    [ownerPhone, ownerTablet, member].map((session) => SimulatedDevice.create(serverUrl, session)),
  );
  const simulation = new Simulation(environment, devices);
  try {
    await simulation.setUp();
    await simulation.run(schedule);
    await simulation.settle();
    return await simulation.checkInvariants();
  } finally {
    await simulation.tearDown();
  }
}
