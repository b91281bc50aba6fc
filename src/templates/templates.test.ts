import { validateCollection, validateField } from '@domain/validation';

import { getCurrencyFormat } from './currency_format';
import { getTemplateFields, TEMPLATES } from './templates';

test.each(TEMPLATES)('the $name template passes validation', (template) => {
  const fields = getTemplateFields(template, '$#,##0.00');

  expect([...validateCollection(template), ...fields.flatMap(validateField)]).toEqual([]);
});

test.each([
  ['en-US', 'USD', '$#,##0.00'],
  ['de-DE', 'EUR', '#,##0.00 €'],
  ['en-JP', 'JPY', '¥#,##0'],
  ['en', undefined, '#,##0.00'],
])('formats prices for %s in %s', (languageTag, currencyCode, expected) => {
  expect(getCurrencyFormat({ languageTag, currencyCode })).toBe(expected);
});
