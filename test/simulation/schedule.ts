import fc from 'fast-check';

import type { Fault } from '../support/faulty_network';
import { EDITS, type EditName } from './edits';

/** Two devices of the owner, and one of a member whose role changes. */
export const DEVICE_COUNT = 3;

const EVENT_WEIGHTS = {
  /** Starts a sync and continues at once, so that it overlaps the next steps. */
  startSync: 8,
  sync: 8,
  syncEveryDevice: 4,
  restart: 3,
  retryProblem: 4,
  discardProblem: 1,
  changeRole: 2,
  changeFieldType: 1,
};

export type EventName = keyof typeof EVENT_WEIGHTS;

export interface Step {
  deviceIndex: number;
  action: EditName | EventName;
  /** Selects rows and values among those that the device has when the step runs. */
  choices: [number, number, number];
}

export interface Schedule {
  steps: Step[];
  /** The fault of each request in turn. Requests after the last entry succeed. */
  faults: Fault[];
  /** Rows per table in a page of the feed. Small pages let faults interrupt a pull. */
  pageSize: number;
}

const FAULT_WEIGHTS: Record<Fault, number> = {
  none: 20,
  droppedRequest: 1,
  lostResponse: 3,
  duplicatedRequest: 2,
  delayedResponse: 2,
  delayedRequest: 1,
  captivePortal: 1,
  serverError: 1,
};

function chooseByWeight<Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> {
  const names = (Object.keys(weights) as Name[]).flatMap((name) =>
    Array<Name>(weights[name]).fill(name),
  );
  return fc.noBias(fc.constantFrom(...names));
}

const editWeights = Object.fromEntries(
  Object.entries(EDITS).map(([name, { weight }]) => [name, weight]),
) as Record<EditName, number>;

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: chooseByWeight({ ...editWeights, ...EVENT_WEIGHTS }),
  choices: fc.tuple(fc.nat(59), fc.nat(59), fc.nat(59)),
});

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 8, maxLength: 32, size: 'max' }),
  faults: fc.array(chooseByWeight(FAULT_WEIGHTS), { maxLength: 60, size: 'max' }),
  pageSize: fc.constantFrom(1, 2, 1000),
});

export function generateSchedule(seed: number): Schedule {
  const [schedule] = fc.sample(scheduleArbitrary, { seed, numRuns: 1, unbiased: true });
  if (!schedule) throw new Error(`Seed ${seed} generated no schedule.`);
  return schedule;
}
