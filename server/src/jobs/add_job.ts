import { sql } from 'drizzle-orm';
import type { TaskSpec } from 'graphile-worker';
import type { Executor } from '../database/connection.ts';

export type JobOptions = Pick<
  TaskSpec,
  'runAt' | 'maxAttempts' | 'jobKey' | 'jobKeyMode' | 'queueName'
>;

/** Inside a transaction, the job exists only if that transaction commits. */
export async function addJob(
  executor: Executor,
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      identifier => ${taskName},
      payload => ${JSON.stringify(payload)},
      queue_name => ${options.queueName ?? null},
      run_at => ${options.runAt ?? null},
      max_attempts => ${options.maxAttempts ?? null},
      job_key => ${options.jobKey ?? null},
      job_key_mode => ${options.jobKeyMode ?? 'replace'}
    )`);
}
