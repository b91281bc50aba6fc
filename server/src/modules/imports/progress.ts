import { lt, sql, type Column, type SQL } from 'drizzle-orm';

/** Takes a share from 0 to 1. It throws `JobCancelledError` once the job has been cancelled. */
export type ReportProgress = (progress: number) => Promise<void>;

export class JobCancelledError extends Error {}

const REPORT_INTERVAL_MS = 250;

/** Whether the process that ran a job has stopped. A job that waits for a worker has no heartbeat. */
export function isStale(heartbeatAt: Column): SQL {
  return lt(heartbeatAt, sql`now() - interval '10 minutes'`);
}

/** `save` stores the progress with a heartbeat, and returns the rows that it updated. */
export function createProgressReporter(
  save: (progress: number) => Promise<unknown[]>,
): ReportProgress {
  let reportedAt = -Infinity;
  return async (progress) => {
    if (performance.now() - reportedAt < REPORT_INTERVAL_MS) return;
    reportedAt = performance.now();
    if ((await save(progress)).length === 0) throw new JobCancelledError();
  };
}

/** Maps a step's own progress to the range from `start` to `end` of the whole job. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (progress) => report(start + (end - start) * Math.min(progress, 1));
}
