import { ITEM_DEFS, type ItemDef, RARITIES, type Rarity } from './catalogue';

/** The percentage of draws that give each rarity. */
export const RARITY_WEIGHTS: Record<Rarity, number> = {
  common: 60,
  uncommon: 25,
  rare: 10,
  epic: 4,
  legendary: 1,
};

export const RARITY_LABELS: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  epic: 'Epic',
  legendary: 'Legendary',
};

/** Returns 0 for `common` through 4 for `legendary`. */
export function getTierIndex(rarity: Rarity): number {
  return RARITIES.indexOf(rarity);
}

export function listItemDefsByRarity(rarity: Rarity): ItemDef[] {
  return ITEM_DEFS.filter((item) => item.rarity === rarity);
}
