import { getSearchExcerpt } from './searchExcerpt';

const REFLECTION = 'Two chapters on the bench by the river. Cold hands, worth it.';

it.each([
  ['is empty', ''],
  ['has no match', 'piano'],
  ['matches near the start', 'chapters'],
])('returns the whole reflection when searchText %s', (_, searchText) => {
  expect(getSearchExcerpt(REFLECTION, searchText)).toBe(REFLECTION);
});

it('starts one word before a late match', () => {
  expect(getSearchExcerpt(REFLECTION, 'HANDS')).toBe('…Cold hands, worth it.');
});

it('keeps the whole word in which a match starts', () => {
  expect(getSearchExcerpt(REFLECTION, 'ands, wor')).toBe('…Cold hands, worth it.');
});

it('locates a match after text that case folding lengthens', () => {
  expect(getSearchExcerpt(`${'Straße '.repeat(20)}am Fluss`, 'fluss')).toBe('…am Fluss');
});
