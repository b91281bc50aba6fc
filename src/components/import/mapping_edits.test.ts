import type { ColumnRule } from '@/api/imports';

import { changeTarget, replaceRule, resolveAmbiguity } from './mapping_edits';

function createRule(properties: Partial<ColumnRule> = {}): ColumnRule {
  return {
    target: 'field',
    label: 'Year',
    fieldType: 'number',
    format: '',
    showInList: false,
    decimalMark: '.',
    dateOrder: 'dayFirst',
    separator: null,
    level: 0,
    statuses: [],
    isKey: false,
    ...properties,
  };
}

test('turns the former name column into a field', () => {
  const mapping = [createRule({ target: 'name', isKey: true }), createRule()];

  const newMapping = replaceRule(mapping, 1, changeTarget(createRule(), 'name'));

  expect(newMapping).toMatchObject([
    { target: 'field', isKey: false },
    { target: 'name', isKey: true },
  ]);
});

test('splits a column at commas when it becomes tags', () => {
  expect(changeTarget(createRule(), 'tags').separator).toBe(',');
});

test('applies an answer only to the columns that are ambiguous', () => {
  const mapping = [createRule({ dateOrder: null }), createRule({ dateOrder: 'dayFirst' })];

  const newMapping = resolveAmbiguity(mapping, { dateOrder: 'monthFirst' });

  expect(newMapping.map(({ dateOrder }) => dateOrder)).toEqual(['monthFirst', 'dayFirst']);
});
