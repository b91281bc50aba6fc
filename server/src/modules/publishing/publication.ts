import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { fieldDefs } from '../../database/schema/index.ts';
import type { Acknowledgement } from '../../domain/protocol.ts';
import { ApiError } from '../../http/api_error.ts';
import { setVisibility } from '../collections/visibility.ts';
import { type Write, writeCollection, type WriteTarget } from '../sync/write.ts';
import type { Publication } from './schemas.ts';

/** Unpublishing keeps each field's setting for the next publication. */
async function getMembersOnlyFieldIds(write: Write, publication: Publication): Promise<string[]> {
  const fields = await write.transaction
    .select({ id: fieldDefs.id, isMembersOnly: fieldDefs.isMembersOnly })
    .from(fieldDefs)
    .where(eq(fieldDefs.collectionId, write.collection.id));
  if (!publication.isPublic)
    return fields.filter((field) => field.isMembersOnly).map(({ id }) => id);

  const fieldIds = fields.map(({ id }) => id);
  const unknownId = publication.publicFieldIds.find((id) => !fieldIds.includes(id));
  if (unknownId) {
    throw new ApiError('field_not_found', `Field ${unknownId} is not in the collection.`);
  }
  return fieldIds.filter((id) => !publication.publicFieldIds.includes(id));
}

export function setPublication(
  context: Context,
  userId: string,
  collectionId: string,
  publication: Publication,
): Promise<Acknowledgement> {
  const target: WriteTarget = {
    type: 'collection',
    id: collectionId,
    permission: 'manageCollection',
  };
  return writeCollection(context, { userId }, target, async (write) => {
    const membersOnlyFieldIds = await getMembersOnlyFieldIds(write, publication);
    await setVisibility(write, { isPublic: publication.isPublic, membersOnlyFieldIds });
    return {};
  });
}
