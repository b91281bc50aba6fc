import { parseArgs } from 'node:util';

import { ServerProcess } from '../support/server_process';
import { runSeeds } from './run_seeds';

const PROGRESS_INTERVAL = 100;

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    concurrency: { type: 'string', default: '6' },
  },
});

async function main(): Promise<void> {
  const range = {
    firstSeed: Number(values.seed),
    scheduleCount: Number(values.schedules),
    concurrency: Number(values.concurrency),
  };
  const server = await ServerProcess.create();
  const startTime = Date.now();
  let printedFailureCount = 0;
  try {
    const report = await runSeeds(server, range, ({ finishedCount, failures }) => {
      for (const { seed, message } of failures.slice(printedFailureCount)) {
        console.error(`Seed ${seed} failed: ${message}`);
      }
      printedFailureCount = failures.length;
      if (finishedCount % PROGRESS_INTERVAL === 0 || finishedCount === range.scheduleCount) {
        const seconds = Math.round((Date.now() - startTime) / 1000);
        console.log(`${finishedCount} schedules, ${failures.length} failed, ${seconds} s`);
      }
    });
    console.table(report.outcomeCounts);
    process.exitCode = report.failures.length > 0 ? 1 : 0;
  } finally {
    await server.dispose();
  }
}

void main();
