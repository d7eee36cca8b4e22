import { FakeRandom } from '@dev/fakes/FakeRandom';

import { RARITIES } from './catalogue';
import { drawItem } from './drawItem';
import { listItemDefsByRarity } from './rarity';

const LOWEST_RARITY_VALUES = { common: 0, uncommon: 60, rare: 85, epic: 95, legendary: 99 };

function drawWithValues(values: number[]) {
  const random = new FakeRandom();
  random.queueValues(values);
  return drawItem(random);
}

it.each([
  [0, 'common'],
  [59, 'common'],
  [60, 'uncommon'],
  [84, 'uncommon'],
  [85, 'rare'],
  [94, 'rare'],
  [95, 'epic'],
  [98, 'epic'],
  [99, 'legendary'],
  [100, 'common'],
])('maps random value %i to rarity %s', (value, expectedRarity) => {
  expect(drawWithValues([value]).rarity).toBe(expectedRarity);
});

it.each(RARITIES)('maps one remainder to each %s item', (rarity) => {
  const items = listItemDefsByRarity(rarity);

  const drawnItems = items.map((_, index) => drawWithValues([LOWEST_RARITY_VALUES[rarity], index]));

  expect(drawnItems).toEqual(items);
});

it('accepts the last rarity value below the highest multiple of 100', () => {
  expect(drawWithValues([4_294_967_199, 0]).rarity).toBe('legendary');
});

it('rejects rarity values from the highest multiple of 100 up', () => {
  expect(drawWithValues([4_294_967_200, 2 ** 32 - 1, 85]).rarity).toBe('rare');
});

it('rejects item values from the highest multiple of the item count up', () => {
  expect(drawWithValues([0, 4_294_967_280, 5])).toBe(listItemDefsByRarity('common')[5]);
});
