import { COMMON_ENTRIES } from './common';
import { EPIC_ENTRIES } from './epic';
import { LEGENDARY_ENTRIES } from './legendary';
import { RARE_ENTRIES } from './rare';
import { type CatalogueEntry, type ItemDef, RARITIES, type Rarity } from './types';
import { UNCOMMON_ENTRIES } from './uncommon';

export { type ItemDef, RARITIES, type Rarity };

const ENTRIES_BY_RARITY: Record<Rarity, CatalogueEntry[]> = {
  common: COMMON_ENTRIES,
  uncommon: UNCOMMON_ENTRIES,
  rare: RARE_ENTRIES,
  epic: EPIC_ENTRIES,
  legendary: LEGENDARY_ENTRIES,
};

/** Every item, in the order of `RARITIES`. */
export const ITEM_DEFS: readonly ItemDef[] = RARITIES.flatMap((rarity) =>
  ENTRIES_BY_RARITY[rarity].map((entry) => ({ ...entry, rarity, art: entry.id })),
);

export function findItemDef(id: string): ItemDef | undefined {
  return ITEM_DEFS.find((item) => item.id === id);
}
