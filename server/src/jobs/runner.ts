import { Logger, run, runOnce, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { AREAS } from '../areas.ts';
import type { Context } from '../context.ts';
import { unwrapQueryError } from '../database/errors.ts';

const CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

/** graphile-worker logs and stores a failure's message, which must not quote query parameters. */
function hideQueryParameters(task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      throw unwrapQueryError(error);
    }
  };
}

function createRunnerOptions(context: Context): RunnerOptions {
  const tasks = AREAS.flatMap((area) => Object.entries(area.createTasks?.(context) ?? {}));
  return {
    pgPool: context.database.$client,
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [name, task && hideQueryParameters(task)]),
    ),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
}

export function startJobRunner(context: Context): Promise<Runner> {
  return run({
    ...createRunnerOptions(context),
    concurrency: CONCURRENCY,
    crontab: AREAS.flatMap((area) => area.crontab ?? []).join('\n'),
  });
}

/** Runs the jobs that are due, and returns when none is left. */
export function runDueJobs(context: Context): Promise<void> {
  return runOnce(createRunnerOptions(context));
}
