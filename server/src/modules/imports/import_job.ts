import type { Context } from '../../context.ts';
import { MAX_LEVEL_LABEL_LENGTH, MAX_LEVEL_LABELS } from '../../domain/limits.ts';
import { truncateText } from '../../domain/text.ts';
import { createCollection } from '../collections/service.ts';
import { writeCollection, type Write } from '../sync/write.ts';
import { applyPlan } from './apply_plan.ts';
import { executeRun, type RunPayload } from './import_run.ts';
import type { ColumnMapping } from './mapping/column_rule.ts';
import { guessAppearance } from './mapping/guess_appearance.ts';
import { ImportError } from './notes.ts';
import { createEmptyDestination, loadDestination } from './planning/destination.ts';
import { planImport, type ImportPlan } from './planning/plan_import.ts';
import type { ItemChange } from './planning/row_changes.ts';
import { scaleProgress } from './progress.ts';
import { readBatches, RowFileWriter } from './tables/row_file.ts';
import { getWorkspacePath } from './workspace.ts';

export interface ImportPayload extends RunPayload {
  mapping: ColumnMapping;
  /** `null` for an import into the existing collection `collectionId`. */
  newCollectionName: string | null;
}

const PLANNING_SHARE = 0.15;

/** Plans every change into a row file first, and takes the collection's lock only to write them. */
export function runImport(context: Context, payload: ImportPayload): Promise<void> {
  const { importId, runId, collectionId, mapping, newCollectionName } = payload;
  return executeRun(context, payload, async ({ row, reportProgress, complete }) => {
    const { userId, fileName, stagedTable: table } = row;
    if (!table) throw new Error(`Import ${importId} has no staged table.`);
    const destination =
      newCollectionName === null
        ? await loadDestination(context.database, userId, collectionId)
        : createEmptyDestination(collectionId);
    const changeFilePath = getWorkspacePath(context, importId, `${runId}.changes`);
    const writer = new RowFileWriter<ItemChange>(changeFilePath);
    const plan = await planImport(context.database, {
      table,
      rowFilePath: getWorkspacePath(context, importId, table.rowFileName),
      mapping,
      destination,
      async onChanges(changes, progress) {
        for (const change of changes) await writer.write(change);
        await reportProgress(progress * PLANNING_SHARE);
      },
    });
    await writer.flush();
    const [problem] = plan.problems;
    if (problem) throw new ImportError(problem.code, problem);

    const itemCount = plan.report.newCount + plan.report.changedCount;
    const fill = async (write: Write): Promise<void> => {
      await applyPlan(
        write,
        plan,
        () => readBatches(changeFilePath),
        scaleProgress(reportProgress, PLANNING_SHARE, 1),
      );
      write.activity = { kind: 'items.import', subjectName: fileName, itemCount };
      await complete(write.transaction, plan.report);
    };
    if (newCollectionName !== null) {
      const appearance = guessAppearance([
        newCollectionName,
        ...table.columns.map(({ header }) => header),
      ]);
      const input = {
        id: collectionId,
        name: newCollectionName,
        levelLabels: listLevelLabels(plan),
        ...appearance,
      };
      await createCollection(context, { userId }, input, fill);
    } else if (itemCount > 0) {
      const target = { type: 'collection', id: collectionId, permission: 'editContent' } as const;
      await writeCollection(context, { userId }, target, (write) => fill(write).then(() => ({})));
    } else {
      await complete(context.database, { ...plan.report, fieldCount: 0, containerCount: 0 });
    }
  });
}

/** A column that holds whole paths says nothing about what its levels are. */
function listLevelLabels({ columns }: ImportPlan): string[] {
  const levels = columns.filter(({ rule }) => rule.target === 'container');
  if (levels.some(({ rule }) => rule.separator !== null)) return [];
  return levels
    .slice(0, MAX_LEVEL_LABELS)
    .map(({ title }) => truncateText(title, MAX_LEVEL_LABEL_LENGTH));
}
