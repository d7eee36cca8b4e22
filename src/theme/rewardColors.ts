import type { Rarity } from '@/lib/rewards/catalogue';

/** Text and icons on the gold gradient, which is the same in both themes. */
export const ON_GOLD_COLOR = '#2B1D02';

/** Glows and translucent fills. The light theme's rarity tokens are too dark to read as light. */
export const RARITY_TINTS: Record<Rarity, string> = {
  common: '#C2B49A',
  uncommon: '#66C288',
  rare: '#6FA3F2',
  epic: '#BD82E8',
  legendary: '#F0BE42',
};

export const BOX_COLORS = {
  lidTop: '#F6E3BB',
  lidLeft: '#EDD1A0',
  lidRight: '#D6B077',
  bodyLeft: '#E3C28B',
  bodyRight: '#C8A065',
  interiorLeft: '#8A6534',
  interiorRight: '#A67E45',
  edge: '#FFF5DC',
  grain: '#7A5526',
};

/** Indexed by `BoxIndex`. */
export const RIBBON_COLORS = [
  { base: '#C24A33', shade: '#963321' },
  { base: '#33795F', shade: '#215441' },
  { base: '#3B5BA8', shade: '#283F7C' },
] as const;
