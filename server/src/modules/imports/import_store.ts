import { and, desc, eq, inArray, lt, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { imports } from '../../database/schema/index.ts';
import { describeImportNote } from '../../domain/import_notes.ts';
import { requireFound } from '../../http/api_error.ts';
import { createNote } from './notes.ts';
import { isStale } from './progress.ts';
import type { ImportState } from './schemas.ts';
import { deleteWorkspace, deleteWorkspacesBefore } from './workspace.ts';

export type ImportRow = typeof imports.$inferSelect;

const MAX_IMPORTS_PER_USER = 20;
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** An import belongs to its uploader; to anyone else it does not exist. */
export async function getImport(context: Context, userId: string, id: string): Promise<ImportRow> {
  await failInterruptedImports(context);
  const [row] = await context.database.select().from(imports).where(isOwnImport(userId, id));
  return requireFound(row, `Import ${id}`);
}

export function toImportState(row: ImportRow): ImportState {
  const { id, status, progress, collectionId, report, problem } = row;
  return {
    id,
    status,
    progress,
    collectionId,
    report,
    problem,
    message: problem && describeImportNote(problem),
  };
}

/** The job notices at its next progress report, and rolls back. A finished import stays finished. */
export async function cancelImport(
  context: Context,
  userId: string,
  id: string,
): Promise<ImportRow> {
  await context.database
    .update(imports)
    .set({ status: 'cancelled' })
    .where(and(isOwnImport(userId, id), eq(imports.status, 'running')));
  return getImport(context, userId, id);
}

export async function deleteImport(context: Context, userId: string, id: string): Promise<void> {
  await deleteImportsWhere(context, isOwnImport(userId, id));
}

/** Bounds the storage that one user's uploads occupy. */
export async function deleteSurplusImports(context: Context, userId: string): Promise<void> {
  const surplusIds = context.database
    .select({ id: imports.id })
    .from(imports)
    .where(and(eq(imports.userId, userId), ne(imports.status, 'running')))
    .orderBy(desc(imports.createdAt))
    .offset(MAX_IMPORTS_PER_USER);
  await deleteImportsWhere(context, inArray(imports.id, surplusIds));
}

export async function deleteExpiredImports(context: Context): Promise<void> {
  const cutoff = new Date(Date.now() - RETENTION_MS);
  await deleteImportsWhere(context, lt(imports.createdAt, cutoff));
  await deleteWorkspacesBefore(context, cutoff);
}

async function failInterruptedImports(context: Context): Promise<void> {
  await context.database
    .update(imports)
    .set({ status: 'failed', problem: createNote('interrupted') })
    .where(and(eq(imports.status, 'running'), isStale(imports.heartbeatAt)));
}

async function deleteImportsWhere(context: Context, condition: SQL | undefined): Promise<void> {
  const rows = await context.database
    .delete(imports)
    .where(condition)
    .returning({ id: imports.id });
  for (const { id } of rows) await deleteWorkspace(context, id);
}

function isOwnImport(userId: string, id: string): SQL | undefined {
  return and(eq(imports.id, id), eq(imports.userId, userId));
}
