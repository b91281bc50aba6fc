import type { Change } from '@/database/change';
import { createDataChange } from '@/database/data_change';
import { readItem } from '@/database/queries/items';
import { readUnsentPhotos, writeUnsentPhotoEdits } from '@/database/unsent_photos';
import { mergePhotos } from '@/sync/photos/item_photos';
import type { SubmitOptions } from '@/sync/queue/enqueue';

import { applyPhotoEdits, buildPhotoChanges, hasPhotoEdits, type PhotoEdits } from './photo_edits';
import { getPhotoAccess } from './photo_store';
import { useSession } from './use_session';

interface ItemSubmission extends Omit<SubmitOptions, 'withinTransaction'> {
  collectionId: string;
  itemId: string;
  /** The item's own creation or update, if any. */
  changes: Change[];
  edits: PhotoEdits;
}

interface PhotoEditActions {
  /** Commits the item and its photos in one transaction. */
  submitWithPhotos(submission: ItemSubmission): Promise<void>;
  /** Deletes the files that `edits` added. */
  discardPhotoEdits(edits: PhotoEdits): Promise<void>;
}

/** A file that cannot be deleted now is deleted at the next launch. */
async function deleteOriginals(photoIds: string[]): Promise<void> {
  await Promise.allSettled(
    photoIds.map(async (id) => getPhotoAccess().directories.originals.deletePhoto(id)),
  );
}

export function usePhotoEdits(): PhotoEditActions {
  const { database, engine } = useSession();

  async function submitWithPhotos(submission: ItemSubmission): Promise<void> {
    const { collectionId, itemId, changes, edits, ...options } = submission;
    if (!hasPhotoEdits(edits)) return engine.submit(collectionId, changes, options);

    // Read in this order, a photo whose upload completes in between is in at least one list.
    const unsentPhotos = await readUnsentPhotos(database.reader, itemId);
    const sentPhotos = (await readItem(database.reader, itemId))?.photos ?? [];
    const createsWebPhoto = changes.some(
      (change) => change.kind === 'item.create' && change.properties.imageUrl,
    );
    const webIds = createsWebPhoto ? [itemId] : [];
    const sentIds = [...webIds, ...sentPhotos.map(({ id }) => id)];
    const savedIds = [...webIds, ...mergePhotos(sentPhotos, unsentPhotos).map(({ id }) => id)];
    const finalIds = applyPhotoEdits(savedIds, edits);
    const removedIds = edits.removedIds.filter((id) => savedIds.includes(id));
    const unsentEdits = { collectionId, itemId, addedIds: edits.addedIds, removedIds, finalIds };

    const { sync } = getPhotoAccess();
    await engine.submit(
      collectionId,
      [...changes, ...buildPhotoChanges(itemId, sentIds, finalIds, removedIds)],
      {
        ...options,
        withinTransaction: (transaction) => writeUnsentPhotoEdits(transaction, unsentEdits),
      },
    );
    await sync.notifyPhotosChanged();
    database.publishChange(
      createDataChange(collectionId, { itemIds: [itemId], itemProperties: ['photos'] }),
    );
    await deleteOriginals(removedIds);
  }

  return { submitWithPhotos, discardPhotoEdits: (edits) => deleteOriginals(edits.addedIds) };
}
