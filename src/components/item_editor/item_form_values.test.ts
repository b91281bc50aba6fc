import type { ItemContent, ItemPatch } from '@domain/model';

import {
  type ContentFormValues,
  type FormContext,
  getEditedProperties,
  toFormValues,
  toItemContent,
} from './item_form_values';

const context: FormContext = {
  fields: [
    { id: 'value', type: 'number', mandatory: false },
    { id: 'acquired', type: 'date', mandatory: false },
  ],
  locale: {
    separators: { decimal: ',', grouping: '.' },
    dateLayout: { order: 'DMY', separator: '.' },
  },
};

const base: ItemContent = {
  containerId: 'france',
  name: '5 Francs',
  description: 'Imported with a trailing line break\n',
  qtyHeld: 1,
  qtyWanted: 0,
  barcode: '0-06-092987-1',
  fieldValues: { value: 0.0015, acquired: '1850-01-02', deletedField: 'Paris' },
  tags: ['silver'],
};

function editForm(edit: (values: ContentFormValues) => void): ItemPatch {
  const values = toFormValues(base, context);
  edit(values);
  return getEditedProperties(base, toItemContent(values, context), context);
}

describe('getEditedProperties', () => {
  it('contains only the edited property', () => {
    const patch = editForm((values) => (values.name = '10 Francs'));

    expect(patch).toEqual({ name: '10 Francs' });
  });

  it('parses a number in the device locale', () => {
    const patch = editForm((values) => (values.fieldValues.value = '1.234,50'));

    expect(patch).toEqual({ fieldValues: { value: 1234.5 } });
  });

  it('clears an emptied field', () => {
    const patch = editForm((values) => (values.fieldValues.acquired = ''));

    expect(patch).toEqual({ fieldValues: { acquired: null } });
  });

  it('includes a tag that was typed but not confirmed', () => {
    const patch = editForm((values) => (values.tags.text = 'rare'));

    expect(patch).toEqual({ tags: ['silver', 'rare'] });
  });
});

describe('toFormValues', () => {
  it('shows a number at full precision and a date in the device order', () => {
    expect(toFormValues(base, context).fieldValues).toEqual({
      value: '0,0015',
      acquired: '02.01.1850',
    });
  });

  it('keeps the half-typed date of a draft', () => {
    const draft = { ...base, fieldValues: { acquired: '02.01.' } };

    expect(toFormValues(draft, context).fieldValues.acquired).toBe('02.01.');
  });
});
