import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { findItemDef, ITEM_DEFS, RARITIES } from '.';

const MAX_NAME_LENGTH = 16;

describe('ITEM_DEFS', () => {
  it('has 24 common, 16 uncommon, 10 rare, 6 epic and 4 legendary items', () => {
    expect(countBy(ITEM_DEFS, 'rarity')).toEqual({
      common: 24,
      uncommon: 16,
      rare: 10,
      epic: 6,
      legendary: 4,
    });
  });

  it('is sorted by ascending rarity', () => {
    expect(ITEM_DEFS).toEqual(sortBy(ITEM_DEFS, (item) => RARITIES.indexOf(item.rarity)));
  });

  it.each(['id', 'name', 'description', 'art'] as const)('has no duplicate %s', (field) => {
    const values = ITEM_DEFS.map((item) => item[field]);

    expect(values).toEqual(uniq(values));
  });

  it(`has no name longer than the ${MAX_NAME_LENGTH} characters of a grid cell`, () => {
    expect(ITEM_DEFS.filter((item) => item.name.length > MAX_NAME_LENGTH)).toEqual([]);
  });
});

describe('findItemDef', () => {
  it('returns the item with the given id', () => {
    expect(findItemDef('moon-hare')).toMatchObject({ name: 'Moon Hare', rarity: 'legendary' });
  });

  it('returns undefined for an unknown id', () => {
    expect(findItemDef('unknown-item')).toBeUndefined();
  });
});
