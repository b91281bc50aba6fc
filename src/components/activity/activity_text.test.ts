import type { Activity } from '@domain/activity';
import type { Field } from '@domain/model';
import { DEFAULT_SEPARATORS } from '@domain/numbers';

import { describeActivity, describeChange } from './activity_text';

const ACTIVITY: Activity = {
  revision: 1,
  kind: 'item.update',
  userId: 'user',
  userName: 'Sam',
  subjectId: 'item',
  subjectName: 'Franc',
  itemCount: 1,
  changes: [],
  createdAt: '2025-01-02T12:00:00.000Z',
};
const VALUE_FIELD = { id: 'value', label: 'Value', type: 'number', format: '0.00 €' } as Field;
const VALUE_CHANGE = {
  property: 'field',
  fieldId: 'value',
  label: 'Price',
  oldValue: null,
  newValue: 3.5,
};

describe('describeActivity', () => {
  it('names a bulk move by its item count', () => {
    const changes = [{ property: 'container', oldValue: null, newValue: 'France' }];
    const activity: Activity = {
      ...ACTIVITY,
      kind: 'items.edit',
      subjectName: '',
      itemCount: 5000,
      changes,
    };

    expect(describeActivity(activity, DEFAULT_SEPARATORS)).toEqual({
      action: 'moved',
      subject: '5,000 items',
    });
  });
});

describe('describeChange', () => {
  it('uses the current label and format of a field', () => {
    expect(describeChange(VALUE_CHANGE, [VALUE_FIELD], DEFAULT_SEPARATORS)).toEqual({
      label: 'Value',
      oldText: null,
      newText: '3.50 €',
    });
  });

  it('uses the recorded label of a deleted field', () => {
    expect(describeChange(VALUE_CHANGE, [], DEFAULT_SEPARATORS)).toMatchObject({
      label: 'Price',
      newText: '3.5',
    });
  });

  it('does not format a value that predates a type change', () => {
    const dateField: Field = { ...VALUE_FIELD, type: 'date', format: 'MMM YYYY' };

    expect(
      describeChange({ ...VALUE_CHANGE, newValue: 'unknown' }, [dateField], DEFAULT_SEPARATORS)
        .newText,
    ).toBe('unknown');
  });

  it('lists only the tags that differ', () => {
    const change = { property: 'tags', oldValue: ['gold', 'rare'], newValue: ['gold', 'worn'] };

    expect(describeChange(change, [], DEFAULT_SEPARATORS)).toMatchObject({
      oldText: 'rare',
      newText: 'worn',
    });
  });
});
