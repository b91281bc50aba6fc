import { toItemFilter } from './search_preset';

describe('toItemFilter', () => {
  it('turns a null value into an empty condition', () => {
    const filter = toItemFilter({ fieldValue: { fieldId: 'year', value: null } });

    expect(filter.fields).toEqual([{ fieldId: 'year', kind: 'empty' }]);
  });

  it('keeps 0 as a value', () => {
    const filter = toItemFilter({ fieldValue: { fieldId: 'year', value: 0 } });

    expect(filter.fields).toEqual([{ fieldId: 'year', kind: 'value', value: 0 }]);
  });
});
