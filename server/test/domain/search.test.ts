import { describe, expect, it } from 'vitest';

import { getMatchSnippet, splitByMatches } from '../../src/domain/highlight.ts';
import { buildSearchText, getQueryWords, toLikePattern } from '../../src/domain/search.ts';

const EMPTY_ITEM = { name: '', description: '', fieldValues: {}, tags: [] };

function isMatch(query: string, name: string): boolean {
  const searchText = buildSearchText({ ...EMPTY_ITEM, name }, []);
  return getQueryWords(query).every((word) => searchText.includes(word));
}

function markMatches(text: string, query: string): string {
  return splitByMatches(text, getQueryWords(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('matching', () => {
  it.each([
    ['etagere', 'Étagère blanche'],
    ['étagère', 'Étagère blanche'],
    ['ÉTAGÈRE', 'Étagère blanche'],
    ['étagère', 'E\u0301tage\u0300re blanche'],
    ["peter's", 'Peter’s'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['москва', 'Москва'],
    ['οδος', 'ΟΔΟΣ'],
    ['istanbul', 'İstanbul'],
    ['pesos 10', '10 Pesos'],
    ['1/2', '½ Franc'],
    ['1 1/2', '1½ Pence'],
    ['1914-1918', '1914–1918'],
    ['100%', '100% wool'],
    ['a_b', 'a_b'],
    ['\\', 'A\\B'],
  ])('%s finds %s', (query, name) => {
    expect(isMatch(query, name)).toBe(true);
  });

  it.each([
    ['100%', '1000'],
    ['a_b', 'axb'],
    ['pesos 20', '10 Pesos'],
    ['11/2', '1½ Pence'],
  ])('%s does not find %s', (query, name) => {
    expect(isMatch(query, name)).toBe(false);
  });

  it('escapes the wildcards of a LIKE pattern', () => {
    expect(toLikePattern('1%_\\')).toBe('%1\\%\\_\\\\%');
  });
});

describe('buildSearchText', () => {
  it('covers the name, tags, searchable values and description', () => {
    const item = {
      name: 'Rooster',
      description: 'Worn',
      tags: ['Gold'],
      fieldValues: { year: 1907, safe: 'Cellar' },
    };
    const fields = [
      { id: 'year', searchable: true },
      { id: 'safe', searchable: false },
    ];

    expect(buildSearchText(item, fields)).toBe('rooster gold 1907 worn');
  });
});

describe('highlighting', () => {
  it.each([
    ['Grand Café', 'cafe', 'Grand [Café]'],
    ['Cafe\u0301 noir', 'cafe', '[Cafe\u0301] noir'],
    ['Straße 12', 'sse 2', 'Stra[ße] 1[2]'],
    ['🪙 ½ Franc', '1/2', '🪙 [½] Franc'],
    ['banana', 'ana', 'b[anana]'],
    ['Zinc', 'gold', 'Zinc'],
  ])('marks the original characters of %s for %s', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  it('cuts a snippet around the first match', () => {
    const text = `${'filler '.repeat(50)}Paris mint ${'filler '.repeat(50)}`;

    expect(getMatchSnippet(text, ['paris'])).toMatch(/^…(filler ){3}Paris mint .{50,60}…$/);
  });

  it('gives no snippet without a match', () => {
    expect(getMatchSnippet('Paris mint', ['lyon'])).toBeNull();
  });
});
