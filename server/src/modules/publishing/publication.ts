import type { Context } from '../../context.ts';
import type { Acknowledgement } from '../../domain/protocol.ts';
import { ApiError } from '../../http/api_error.ts';
import { setVisibility } from '../collections/visibility.ts';
import { selectFields } from '../fields/reading.ts';
import { type Write, writeCollection, type WriteTarget } from '../sync/write.ts';
import type { Publication } from './schemas.ts';

async function listOtherFieldIds(write: Write, publicFieldIds: string[]): Promise<string[]> {
  const fieldIds = (await selectFields(write.transaction, write.collection.id)).map(({ id }) => id);
  const unknownId = publicFieldIds.find((id) => !fieldIds.includes(id));
  if (unknownId) {
    throw new ApiError('field_not_found', `Field ${unknownId} is not in this collection.`);
  }
  return fieldIds.filter((id) => !publicFieldIds.includes(id));
}

/** Unpublishing keeps each field's setting for the next publication. */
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
    const membersOnlyFieldIds = publication.isPublic
      ? await listOtherFieldIds(write, publication.publicFieldIds)
      : undefined;
    await setVisibility(write, { isPublic: publication.isPublic, membersOnlyFieldIds });
    return {};
  });
}
