import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { parse } from 'node:path';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runTransaction, type Executor } from '../../database/connection.ts';
import { getErrorCode, UNIQUE_VIOLATION } from '../../database/errors.ts';
import { imports } from '../../database/schema/index.ts';
import { isImportProblem } from '../../domain/import_notes.ts';
import { MAX_COLLECTION_NAME_LENGTH } from '../../domain/limits.ts';
import { truncateText } from '../../domain/text.ts';
import { ApiError } from '../../http/api_error.ts';
import { addJob } from '../../jobs/add_job.ts';
import type { ImportPayload } from './import_job.ts';
import { deleteSurplusImports, getImport, type ImportRow } from './import_store.ts';
import type { ColumnMapping } from './mapping/column_rule.ts';
import { getColumnLabel } from './mapping/labels.ts';
import { proposeMapping } from './mapping/propose_mapping.ts';
import { ImportError, NoteLog } from './notes.ts';
import {
  createEmptyDestination,
  loadDestination,
  type Destination,
} from './planning/destination.ts';
import { planImport } from './planning/plan_import.ts';
import { resolveColumns } from './planning/resolve_columns.ts';
import type { CommitRequest, ImportDraft, PreviewRequest } from './schemas.ts';
import { stageTable, type StagedTable } from './tables/stage_table.ts';
import { getUploadPath, getWorkspacePath } from './workspace.ts';

const EXAMPLE_COUNT = 3;

/** A failed or cancelled import keeps its upload, so that it can be corrected and started again. */
const isEditable = inArray(imports.status, ['pending', 'failed', 'cancelled']);

/** Parses the file that `receiveUpload` stored under `upload.id`. */
export async function createImport(
  context: Context,
  upload: Pick<ImportRow, 'id' | 'userId' | 'fileName'>,
): Promise<void> {
  const stagedTable = await stageTable(getUploadPath(context, upload.id), {});
  await context.database.insert(imports).values({ ...upload, stagedTable, status: 'pending' });
  await deleteSurplusImports(context, upload.userId);
}

export async function previewImport(
  context: Context,
  userId: string,
  id: string,
  request: PreviewRequest,
): Promise<ImportDraft> {
  const row = await getImport(context, userId, id);
  const destination = await getDestination(context, userId, request.collectionId);
  let table = requireEditableTable(row);
  if (request.readOptions) {
    const { rowFileName } = table;
    table = await stageTable(getUploadPath(context, id), request.readOptions);
    await updateEditableImport(context.database, id, { stagedTable: table });
    await rm(getWorkspacePath(context, id, rowFileName), { force: true });
  }
  const mapping = getMapping(table, destination, request.columnMapping);
  const rowFilePath = getWorkspacePath(context, id, table.rowFileName);
  const plan = await planImport(context.database, { table, rowFilePath, mapping, destination });
  return {
    ...table,
    id,
    fileName: row.fileName,
    collectionName: proposeCollectionName(row.fileName),
    columns: table.columns.map(({ header, values, filledCount }, index) => ({
      title: getColumnLabel(header, index),
      examples: values.slice(0, EXAMPLE_COUNT),
      filledCount,
    })),
    columnMapping: mapping,
    preview: { items: plan.sampleItems, report: plan.report, problems: plan.problems },
  };
}

/** Starts the job. Repeating the request while it runs, or afterwards, starts nothing. */
export async function commitImport(
  context: Context,
  userId: string,
  id: string,
  request: CommitRequest,
): Promise<ImportRow> {
  const row = await getImport(context, userId, id);
  if (row.status === 'running' || row.status === 'completed') return row;
  const table = requireEditableTable(row);
  const destination = await getDestination(context, userId, request.collectionId);
  const mapping = getMapping(table, destination, request.columnMapping);
  const notes = new NoteLog();
  resolveColumns(table.columns, mapping, destination, notes);
  const problem = notes.list().find(isImportProblem);
  if (problem) throw new ImportError(problem.code, problem);

  const { collectionId } = destination;
  const runId = randomUUID();
  const newCollectionName = request.collectionId
    ? null
    : (request.collectionName ?? proposeCollectionName(row.fileName));
  const payload: ImportPayload = { importId: id, runId, collectionId, mapping, newCollectionName };
  await runTransaction(context.database, async (transaction) => {
    const restart = { progress: 0, problem: null, heartbeatAt: null };
    await updateEditableImport(transaction, id, {
      status: 'running',
      runId,
      collectionId,
      ...restart,
    });
    await addJob(transaction, 'import_table', payload, { maxAttempts: 1 });
  }).catch((error: unknown) => {
    if (getErrorCode(error) !== UNIQUE_VIOLATION) throw error;
    throw new ApiError(
      'import_running',
      `Another import into collection ${collectionId} is running.`,
    );
  });
  return getImport(context, userId, id);
}

async function updateEditableImport(
  executor: Executor,
  id: string,
  values: Partial<ImportRow>,
): Promise<void> {
  const rows = await executor
    .update(imports)
    .set(values)
    .where(and(eq(imports.id, id), isEditable))
    .returning({ id: imports.id });
  if (rows.length === 0) throw new ApiError('import_running', `Import ${id} has already started.`);
}

function requireEditableTable({ id, status, stagedTable }: ImportRow): StagedTable {
  if (status === 'running' || !stagedTable) {
    throw new ApiError('import_running', `Import ${id} has already started.`);
  }
  return stagedTable;
}

async function getDestination(
  context: Context,
  userId: string,
  collectionId?: string,
): Promise<Destination> {
  return collectionId
    ? loadDestination(context.database, userId, collectionId)
    : createEmptyDestination(randomUUID());
}

function getMapping(
  table: StagedTable,
  destination: Destination,
  mapping?: ColumnMapping,
): ColumnMapping {
  if (mapping && mapping.length !== table.columns.length) {
    throw new ApiError(
      'invalid_request',
      `columnMapping has ${mapping.length} rules for ${table.columns.length} columns.`,
    );
  }
  return mapping ?? proposeMapping(table, destination);
}

function proposeCollectionName(fileName: string): string {
  const words =
    parse(fileName)
      .name.replace(/[_\s]+/g, ' ')
      .trim() || 'Imported collection';
  return truncateText(
    words.charAt(0).toUpperCase() + words.slice(1),
    MAX_COLLECTION_NAME_LENGTH,
  ).trim();
}
