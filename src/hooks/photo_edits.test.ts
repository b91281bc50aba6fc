import fc from 'fast-check';

import {
  applyPhotoEdits,
  buildPhotoChanges,
  EMPTY_PHOTO_EDITS,
  moveId,
  removePhoto,
} from './photo_edits';

describe('applyPhotoEdits', () => {
  it('keeps a photo that another device added during the edit', () => {
    const edits = { addedIds: ['new'], removedIds: ['b'], orderedIds: ['new', 'b', 'a'] };
    expect(applyPhotoEdits(['a', 'b', 'remote'], edits)).toEqual(['new', 'a', 'remote']);
  });

  it('does not bring back a photo that another device removed', () => {
    expect(applyPhotoEdits(['a'], { ...EMPTY_PHOTO_EDITS, orderedIds: ['b', 'a'] })).toEqual(['a']);
  });
});

it('leaves no edit when a photo that was just added is removed', () => {
  expect(removePhoto({ ...EMPTY_PHOTO_EDITS, addedIds: ['new'] }, 'new')).toEqual(
    EMPTY_PHOTO_EDITS,
  );
});

describe('buildPhotoChanges', () => {
  it('queues nothing for an unsent photo among sent ones', () => {
    expect(buildPhotoChanges('item', ['a', 'b'], ['a', 'new', 'b'], [])).toEqual([]);
  });

  it('reaches any order of any subset of the sent photos', () => {
    const sentIds = [...'abcdef'];
    fc.assert(
      fc.property(fc.shuffledSubarray(sentIds), (expectedIds) => {
        const removedIds = sentIds.filter((id) => !expectedIds.includes(id));
        let ids = sentIds;
        for (const change of buildPhotoChanges('item', sentIds, expectedIds, removedIds)) {
          if (change.kind === 'photo.delete') ids = ids.filter((id) => id !== change.id);
          if (change.kind === 'photo.reorder') {
            ids = moveId(ids, change.id, ids.indexOf(change.afterId ?? '') + 1);
          }
        }
        expect(ids).toEqual(expectedIds);
      }),
    );
  });
});
