import type { ServerProcess } from '../support/server_process';
import { generateSchedule } from './schedule';
import { runSchedule } from './simulation';
import { createEnvironment } from './simulation_environment';

export interface SeedRange {
  firstSeed: number;
  scheduleCount: number;
  concurrency: number;
}

export interface SimulationReport {
  finishedCount: number;
  failures: { seed: number; message: string }[];
  /** How often the server gave each answer, which shows the paths that the schedules covered. */
  outcomeCounts: Record<string, number>;
}

/** Runs one schedule for each seed, `concurrency` at a time. */
export async function runSeeds(
  server: ServerProcess,
  { firstSeed, scheduleCount, concurrency }: SeedRange,
  onProgress?: (report: SimulationReport) => void,
): Promise<SimulationReport> {
  const report: SimulationReport = { finishedCount: 0, failures: [], outcomeCounts: {} };
  const seeds = Array.from(
    { length: scheduleCount },
    (_value, index) => firstSeed + index,
  ).values();

  async function runWorker(): Promise<void> {
    const environment = await createEnvironment(server);
    for (const seed of seeds) {
      try {
        for (const { response } of await runSchedule(environment, generateSchedule(seed))) {
          const outcome = response.code ?? 'acknowledged';
          report.outcomeCounts[outcome] = (report.outcomeCounts[outcome] ?? 0) + 1;
        }
      } catch (error) {
        report.failures.push({ seed, message: String(error) });
      }
      report.finishedCount++;
      onProgress?.(report);
    }
    await environment.dispose();
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return report;
}
