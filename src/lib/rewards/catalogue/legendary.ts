import type { CatalogueEntry } from './types';

export const LEGENDARY_ENTRIES: CatalogueEntry[] = [
  {
    id: 'aurora-bowl',
    name: 'Aurora Bowl',
    description:
      'It cracked on the coldest night of the year, with the whole sky alight. Now the gold keeps the mountains and the stars together.',
  },
  {
    id: 'moon-hare',
    name: 'Moon Hare',
    description:
      'It leapt from a high shelf, aiming for the moon. Every seam marks a place where it was worth putting back together.',
  },
  {
    id: 'daybreak-teapot',
    name: 'Daybreak Teapot',
    description:
      'Used every dawn for sixty years and dropped on just one of them. The mending took a month, and then the mornings carried on.',
  },
  {
    id: 'maple-fox',
    name: 'Maple Fox',
    description:
      'Found in pieces under the autumn leaves and joined again with lacquer and gold. It would not go back to being flawless.',
  },
];
