import { findMatchSnippet } from './match_snippet';

const item = { description: 'Late Cérès head', fieldValues: { mint: 'Paris' }, tags: ['silver'] };
const fields = [{ id: 'mint', label: 'Mint', searchable: true }];

describe('findMatchSnippet', () => {
  it('returns null when the row already shows every word', () => {
    expect(findMatchSnippet(item, fields, ['ceres'], ['5 Francs Cérès'])).toBeNull();
  });

  it.each([
    ['ceres', '“Late Cérès head”'],
    ['paris', 'Mint: Paris'],
    ['silver', 'Tags: silver'],
  ])('shows where %s matched', (word, expected) => {
    expect(findMatchSnippet(item, fields, [word], ['5 Francs'])).toBe(expected);
  });
});
