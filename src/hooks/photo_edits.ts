import type { Change } from '@/database/change';

/**
 * What an editor has done to an item's photos. It is a difference rather than a list, so that
 * saving it keeps a photo that another device added meanwhile.
 */
export interface PhotoEdits {
  /** Photos whose files are stored, but which belong to no item yet. */
  addedIds: string[];
  removedIds: string[];
  /** Empty until the user reorders. Photos that it omits come last. */
  orderedIds: string[];
}

export const EMPTY_PHOTO_EDITS: PhotoEdits = { addedIds: [], removedIds: [], orderedIds: [] };

export function hasPhotoEdits({ addedIds, removedIds, orderedIds }: PhotoEdits): boolean {
  return addedIds.length + removedIds.length + orderedIds.length > 0;
}

export function addPhoto(edits: PhotoEdits, photoId: string): PhotoEdits {
  return { ...edits, addedIds: [...edits.addedIds, photoId] };
}

export function removePhoto(edits: PhotoEdits, photoId: string): PhotoEdits {
  return edits.addedIds.includes(photoId)
    ? { ...edits, addedIds: edits.addedIds.filter((id) => id !== photoId) }
    : { ...edits, removedIds: [...edits.removedIds, photoId] };
}

export function moveId(ids: string[], movedId: string, targetIndex: number): string[] {
  const otherIds = ids.filter((id) => id !== movedId);
  return [...otherIds.slice(0, targetIndex), movedId, ...otherIds.slice(targetIndex)];
}

/** The ids that an item with `savedIds` shows once `edits` are applied. */
export function applyPhotoEdits(savedIds: string[], edits: PhotoEdits): string[] {
  const ids = [...savedIds, ...edits.addedIds].filter((id) => !edits.removedIds.includes(id));
  return [...new Set([...edits.orderedIds.filter((id) => ids.includes(id)), ...ids])];
}

/**
 * The queued changes that turn `sentIds` into the sent photos of `finalIds`. A removed unsent photo
 * is deleted on the server too, because its upload may have arrived without an answer.
 */
export function buildPhotoChanges(
  itemId: string,
  sentIds: string[],
  finalIds: string[],
  removedIds: string[],
): Change[] {
  const changes = removedIds.map((id): Change => ({ kind: 'photo.delete', id, itemId }));
  const targetIds = finalIds.filter((id) => sentIds.includes(id));
  let currentIds = sentIds.filter((id) => targetIds.includes(id));
  for (const [index, id] of targetIds.entries()) {
    if (currentIds[index] === id) continue;
    changes.push({ kind: 'photo.reorder', id, itemId, afterId: targetIds[index - 1] ?? null });
    currentIds = moveId(currentIds, id, index);
  }
  return changes;
}
