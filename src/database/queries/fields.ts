import { eq } from 'drizzle-orm';

import type { Field } from '@domain/model';

import type { Queryable } from '../database';
import { fields } from '../schema/catalogue';

export function readFields(reader: Queryable, collectionId: string): Promise<Field[]> {
  return reader
    .select()
    .from(fields)
    .where(eq(fields.collectionId, collectionId))
    .orderBy(fields.position, fields.id);
}
