import type { Item } from '@domain/model';
import { DEFAULT_SEPARATORS } from '@domain/numbers';

import {
  buildDraftChanges,
  createEditDraft,
  createNewItemDraft,
  getDraftKey,
  hasEdits,
  rebaseDraft,
} from './item_draft';
import type { FormContext } from './item_form_values';

const context: FormContext = {
  fields: [{ id: 'value', type: 'number', mandatory: false }],
  locale: { separators: DEFAULT_SEPARATORS, dateLayout: { order: 'MDY', separator: '/' } },
};

const item: Item = {
  ...createNewItemDraft('franc', 'france', { name: '5 Francs', fieldValues: { value: 84 } })
    .content,
  id: 'franc',
  collectionId: 'coins',
  position: 1000,
  photos: [],
  createdAt: '2025-01-02T10:00:00.000Z',
  updatedAt: '2025-01-02T10:00:00.000Z',
  updatedBy: null,
  version: 3,
  deletedAt: null,
  deletionId: null,
};

describe('buildDraftChanges', () => {
  it('returns no change for an untouched item', () => {
    expect(buildDraftChanges(createEditDraft(item), context)).toEqual([]);
  });

  it('bases an update on the version on which the editor opened', () => {
    const changes = buildDraftChanges(createEditDraft(item, { name: '10 Francs' }), context);

    expect(changes).toEqual([
      { kind: 'item.update', id: 'franc', baseVersion: 3, properties: { name: '10 Francs' } },
    ]);
  });
});

describe('rebaseDraft', () => {
  it('keeps both the entered name and a value changed elsewhere', () => {
    const draft = createEditDraft(item, { name: '10 Francs' });

    const rebased = rebaseDraft(
      draft,
      { ...item, version: 4, fieldValues: { value: 90 } },
      context,
    );

    expect(rebased).toMatchObject({
      baseVersion: 4,
      content: { name: '10 Francs', fieldValues: { value: 90 } },
    });
  });
});

describe('hasEdits', () => {
  it('is false for prefilled content', () => {
    expect(hasEdits(createNewItemDraft('id', 'france', { name: 'Cola' }), context)).toBe(false);
  });

  it('is true when only a photo was added', () => {
    const photoEdits = { addedIds: ['photo'], removedIds: [], orderedIds: [] };

    expect(hasEdits({ ...createEditDraft(item), photoEdits }, context)).toBe(true);
  });
});

describe('getDraftKey', () => {
  it('separates a scanned item from a blank one', () => {
    const params = { collectionId: 'coins', containerId: 'france' };

    expect(getDraftKey({ ...params, prefill: { barcode: '96385074' } })).not.toBe(
      getDraftKey(params),
    );
  });
});
