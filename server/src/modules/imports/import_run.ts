import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import { imports } from '../../database/schema/index.ts';
import type { ImportNote } from '../../domain/import_notes.ts';
import { toApiError } from '../../http/error_handler.ts';
import type { ImportRow } from './import_store.ts';
import { createNote, ImportError } from './notes.ts';
import { createProgressReporter, JobCancelledError, type ReportProgress } from './progress.ts';
import type { ImportReport } from './schemas.ts';
import { deleteWorkspace } from './workspace.ts';

export interface RunPayload {
  importId: string;
  runId: string;
  collectionId: string;
}

/** One attempt at an import or a restore. */
export interface ImportRun {
  row: ImportRow;
  reportProgress: ReportProgress;
  /** Must run in the transaction that writes the data, so that both commit or neither does. */
  complete: (transaction: Executor, report: ImportReport) => Promise<void>;
}

/** Runs `work` unless the attempt was cancelled, and records a failure as the import's problem. */
export async function executeRun(
  context: Context,
  { importId, runId }: RunPayload,
  work: (run: ImportRun) => Promise<void>,
): Promise<void> {
  const isThisRun = and(
    eq(imports.id, importId),
    eq(imports.runId, runId),
    eq(imports.status, 'running'),
  );
  const updateRun = (executor: Executor, values: Partial<ImportRow>): Promise<unknown[]> =>
    executor
      .update(imports)
      .set({ ...values, heartbeatAt: sql`clock_timestamp()` })
      .where(isThisRun)
      .returning({ id: imports.id });

  const [row] = await context.database.select().from(imports).where(isThisRun);
  if (!row) return;
  const reportProgress = createProgressReporter((progress) =>
    updateRun(context.database, { progress }),
  );
  try {
    await reportProgress(0);
    await work({
      row,
      reportProgress,
      async complete(transaction, report) {
        const values = { status: 'completed', progress: 1, report, stagedTable: null } as const;
        if ((await updateRun(transaction, values)).length === 0) throw new JobCancelledError();
      },
    });
    await deleteWorkspace(context, importId);
  } catch (error) {
    if (error instanceof JobCancelledError) return;
    const problem = toProblem(error);
    const failedRows = await updateRun(context.database, { status: 'failed', problem });
    if (problem.code === 'interrupted' && failedRows.length > 0) {
      context.logger.error({ err: error }, 'import failed');
    }
  }
}

function toProblem(error: unknown): ImportNote {
  if (error instanceof ImportError) return error.note;
  const { statusCode, code } = toApiError(error);
  if (code === 'limit_exceeded') return createNote('too_many_rows');
  if (code.startsWith('drive_')) return createNote('drive_unavailable');
  return createNote(
    statusCode < 500 || code === 'collection_busy' ? 'collection_changed' : 'interrupted',
  );
}
