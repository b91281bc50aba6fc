import { BLANK_FORM, getUpdateChanges, validateCollectionForm } from './collection_form';

const COINS = { ...BLANK_FORM, name: 'Coins', levelLabels: ['Country'] };

test('an update holds only the changed properties', () => {
  const changes = getUpdateChanges('coins', COINS, { ...COINS, name: ' Medals ' });

  expect(changes).toEqual([
    { kind: 'collection.update', id: 'coins', properties: { name: 'Medals' } },
  ]);
});

test('a blank last level is not a change', () => {
  expect(getUpdateChanges('coins', COINS, { ...COINS, levelLabels: ['Country', ' '] })).toEqual([]);
});

test('a blank level above a named one is required', () => {
  const issues = validateCollectionForm({ ...COINS, levelLabels: ['', 'Year'] });

  expect(issues).toEqual([{ path: 'levelLabels.0', code: 'required' }]);
});
