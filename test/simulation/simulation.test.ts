import { ServerProcess } from '../support/server_process';
import { runSeeds } from './run_seeds';

const SIMULATION_TIMEOUT_MS = 600_000;

let server: ServerProcess;
beforeAll(async () => {
  server = await ServerProcess.create();
});
afterAll(() => server.dispose());

test(
  'seeded schedules end with no loss, duplicate, divergence or conflict of a device with itself',
  async () => {
    const report = await runSeeds(server, { firstSeed: 1, scheduleCount: 100, concurrency: 4 });

    expect(report.failures).toEqual([]);
    expect(report.outcomeCounts.version_conflict).toBeGreaterThan(0);
  },
  SIMULATION_TIMEOUT_MS,
);
