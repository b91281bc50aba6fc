import { addTypedText, listEnteredTags, suggestTags } from './tag_entry';

describe('listEnteredTags', () => {
  it('includes the pending text', () => {
    expect(listEnteredTags({ tags: ['silver'], text: ' rare ' })).toEqual(['silver', 'rare']);
  });
});

describe('addTypedText', () => {
  it('splits pasted text at commas and ignores a duplicate', () => {
    expect(addTypedText(['silver'], 'Silver, rare, go')).toEqual({
      tags: ['silver', 'rare'],
      text: 'go',
    });
  });
});

describe('suggestTags', () => {
  it('lists prefix matches before other matches', () => {
    const suggestions = suggestTags(['brass', 'gold', 'Rare'], { tags: [], text: 'ra' });

    expect(suggestions).toEqual(['Rare', 'brass']);
  });

  it('omits tags that are already entered', () => {
    expect(suggestTags(['gold', 'rare'], { tags: ['GOLD'], text: '' })).toEqual(['rare']);
  });
});
