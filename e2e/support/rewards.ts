import type { Page } from '@playwright/test';
import sumBy from 'lodash/sumBy';

import { type ItemDef, RARITIES } from '@/lib/rewards/catalogue';
import { getTierIndex, listItemDefsByRarity, RARITY_WEIGHTS } from '@/lib/rewards/rarity';

/** Makes the next pick draw `item`, by supplying the next two values of `crypto.getRandomValues`. */
export function stubNextDraw(page: Page, item: ItemDef) {
  const lowerRarities = RARITIES.slice(0, getTierIndex(item.rarity));
  const rarityValue = sumBy(lowerRarities, (rarity) => RARITY_WEIGHTS[rarity]);
  const itemValue = listItemDefsByRarity(item.rarity).indexOf(item);

  return page.evaluate(
    (values) => {
      const getRandomValues = crypto.getRandomValues.bind(crypto);
      crypto.getRandomValues = (array) => {
        const value = values.shift();
        if (value === undefined) return getRandomValues(array);
        new DataView(array.buffer).setUint32(0, value);
        return array;
      };
    },
    [rarityValue, itemValue],
  );
}
