import type { CatalogueEntry } from './types';

export const EPIC_ENTRIES: CatalogueEntry[] = [
  {
    id: 'crane-vase',
    name: 'Crane Vase',
    description:
      'Cranes cross a gilded sun, taking turns at the front. It went through the kiln four times, once for the gold alone.',
  },
  {
    id: 'koi-charger',
    name: 'Koi Charger',
    description:
      'The story goes that a carp which swims up the waterfall becomes a dragon. These two are in training.',
  },
  {
    id: 'peacock-ewer',
    name: 'Peacock Ewer',
    description:
      'Made for pouring rosewater over the hands of guests. The gold left the kiln dull and was burnished, eye by eye, with agate.',
  },
  {
    id: 'parade-elephant',
    name: 'Parade Elephant',
    description:
      'Dressed in every tassel it owns. The procession moves at its pace, and has always arrived.',
  },
  {
    id: 'firefly-lantern',
    name: 'Firefly Lantern',
    description:
      'A riverbank at dusk, under a gilded roof. Each firefly is a dot of gold, and together they are enough to read by.',
  },
  {
    id: 'voyage-urn',
    name: 'Voyage Urn',
    description:
      'A ship leaves harbour with the sunrise in its sails. The far side shows it coming home, but you must take that on trust.',
  },
];
