import { eq, getTableColumns, sql } from 'drizzle-orm';
import { defineStatement, type Executor } from '../../database/connection.ts';
import { fieldDefs } from '../../database/schema/index.ts';
import type { Field } from '../../domain/model.ts';
import type { Access } from '../collections/access.ts';

const { revision: _revision, ...modelColumns } = getTableColumns(fieldDefs);
export const fieldColumns = modelColumns;

const selectFieldsOfCollection = defineStatement((executor) =>
  executor
    .select(fieldColumns)
    .from(fieldDefs)
    .where(eq(fieldDefs.collectionId, sql.placeholder('collectionId')))
    .orderBy(fieldDefs.position, fieldDefs.id)
    .prepare('select_fields'),
);

/** All of a collection's fields, members-only ones included, in display order. */
export function selectFields(executor: Executor, collectionId: string): Promise<Field[]> {
  return selectFieldsOfCollection(executor).execute({ collectionId });
}

export function getPublicFields(fields: Field[]): Field[] {
  return fields.filter((field) => !field.isMembersOnly);
}

/** The fields that the caller's audience may see. */
export async function listFields(executor: Executor, access: Access): Promise<Field[]> {
  const fields = await selectFields(executor, access.collection.id);
  return access.audience === 'member' ? fields : getPublicFields(fields);
}
