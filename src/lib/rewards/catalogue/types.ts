/** In ascending order of rarity. */
export const RARITIES = ['common', 'uncommon', 'rare', 'epic', 'legendary'] as const;

export type Rarity = (typeof RARITIES)[number];

export interface CatalogueEntry {
  /** Stored in the database and in backups, so it must never change. */
  id: string;
  name: string;
  description: string;
}

export interface ItemDef extends CatalogueEntry {
  rarity: Rarity;
  /** Base name of the item's files in `assets/items`. */
  art: string;
}
