import type { InputLocale } from '@domain/field_input';

import { type FilterInputs, parseFilterInputs, toFilterInputs } from './filter_inputs';

const locale: InputLocale = {
  separators: { decimal: ',', grouping: '.' },
  dateLayout: { order: 'DMY', separator: '.' },
};
const numberField = { id: 'value', type: 'number' } as const;
const blankRange: FilterInputs = { kind: 'range', text: '', minimum: '', maximum: '' };

describe('parseFilterInputs', () => {
  it('yields no filter for blank inputs', () => {
    expect(parseFilterInputs(numberField, blankRange, locale)).toEqual({ filter: null });
  });

  it('accepts 0 as the only bound', () => {
    const { filter } = parseFilterInputs(numberField, { ...blankRange, maximum: '0' }, locale);

    expect(filter).toEqual({ fieldId: 'value', kind: 'range', maximum: 0 });
  });

  it('reports a bound that is not a number', () => {
    const { errors } = parseFilterInputs(numberField, { ...blankRange, minimum: 'ten' }, locale);

    expect(errors?.minimum).toMatch(/Enter a number/);
  });

  it('reports a range that ends before it starts', () => {
    const inputs = { ...blankRange, minimum: '10', maximum: '9' };

    expect(parseFilterInputs(numberField, inputs, locale).errors?.maximum).toMatch(/before/);
  });

  it('restores a date range from its inputs', () => {
    const field = { id: 'acquired', type: 'date' } as const;
    const expected = {
      fieldId: 'acquired',
      kind: 'range',
      minimum: '1850-01-02',
      maximum: '1900-12-31',
    } as const;

    const { filter } = parseFilterInputs(field, toFilterInputs(field, expected, locale), locale);

    expect(filter).toEqual(expected);
  });
});
