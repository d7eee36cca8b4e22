import type { CatalogueEntry } from './types';

export const RARE_ENTRIES: CatalogueEntry[] = [
  {
    id: 'wave-bottle',
    name: 'Wave Bottle',
    description:
      'One small arc, painted over and over until it became a sea. Cobalt goes on grey and turns blue only in the fire.',
  },
  {
    id: 'lemon-pitcher',
    name: 'Lemon Pitcher',
    description:
      'Painted straight on to raw tin glaze, where no stroke can be taken back. It pours July in any month.',
  },
  {
    id: 'ginger-jar',
    name: 'Ginger Jar',
    description:
      'Plum blossom on cracking ice, the old sign that winter is nearly over. It was given full, and meant to be returned.',
  },
  {
    id: 'calico-cat',
    name: 'Calico Cat',
    description:
      'She has a patch for each of her favourite places to sleep. Her timetable is full and she keeps to it.',
  },
  {
    id: 'canal-house',
    name: 'Canal House',
    description:
      'Tall and thin, because houses on the water were taxed by their width. Someone on the top floor is always up early.',
  },
  {
    id: 'tulip-tile',
    name: 'Tulip Tile',
    description:
      'One of four thousand made for a bathhouse wall, and the only one left over. The red stands proud enough to feel.',
  },
  {
    id: 'meadow-pig',
    name: 'Meadow Pig',
    description:
      'It takes one small coin a day and never seems any heavier. Then one morning you need both hands.',
  },
  {
    id: 'night-owl',
    name: 'Night Owl',
    description:
      'Every feather is a single press of the brush. It does its best work late and has stopped apologising.',
  },
  {
    id: 'olive-amphora',
    name: 'Olive Amphora',
    description:
      'The black and the red are the same clay, fired with and without air. Olive growers plant for their grandchildren.',
  },
  {
    id: 'folk-horse',
    name: 'Folk Horse',
    description:
      'Its saddle was painted with two colours on one brush, a knack that takes a long winter to learn.',
  },
];
