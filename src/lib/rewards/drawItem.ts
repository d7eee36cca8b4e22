import times from 'lodash/times';

import type { Random } from '@/services/Random';

import { type ItemDef, RARITIES } from './catalogue';
import { listItemDefsByRarity, RARITY_WEIGHTS } from './rarity';

const UINT32_VALUE_COUNT = 2 ** 32;

/** Each rarity, repeated as many times as its weight. */
const WEIGHTED_RARITIES = RARITIES.flatMap((rarity) => times(RARITY_WEIGHTS[rarity], () => rarity));

/**
 * Returns a uniformly distributed element of the non-empty `elements`. Values from the highest
 * multiple of `elements.length` up are rejected, since their remainders would favour low indexes.
 */
function drawElement<Element>(random: Random, elements: readonly Element[]): Element {
  const rejectionThreshold = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % elements.length);
  let value = random.getUint32();
  while (value >= rejectionThreshold) value = random.getUint32();
  return elements[value % elements.length] as Element;
}

/** Draws a rarity by `RARITY_WEIGHTS`, then an item uniformly within that rarity. */
export function drawItem(random: Random): ItemDef {
  const rarity = drawElement(random, WEIGHTED_RARITIES);
  return drawElement(random, listItemDefsByRarity(rarity));
}
