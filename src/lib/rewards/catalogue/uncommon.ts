import type { CatalogueEntry } from './types';

export const UNCOMMON_ENTRIES: CatalogueEntry[] = [
  {
    id: 'honey-pot',
    name: 'Honey Pot',
    description:
      'The amber glaze ran in the kiln and stopped just short of the shelf. Guests keep trying to wipe it off.',
  },
  {
    id: 'pumpkin-teapot',
    name: 'Pumpkin Teapot',
    description:
      'Each rib was pressed in with the back of a spoon. It is at its best from October onwards.',
  },
  {
    id: 'gourd-flask',
    name: 'Gourd Flask',
    description:
      'Copper turns red only when the kiln is starved of air. The blue running over it was the fire’s own idea.',
  },
  {
    id: 'rain-chime',
    name: 'Rain Chime',
    description:
      'Hung under the eaves, where the paper catches the breeze. It rings a minute or two before the weather arrives.',
  },
  {
    id: 'scallop-dish',
    name: 'Scallop Dish',
    description:
      'Moulded on a shell found at low tide. The glaze pools in every groove, as the sea did.',
  },
  {
    id: 'hanging-planter',
    name: 'Hanging Planter',
    description:
      'The glaze trailed down first and the ivy followed its example. Turn it a little every Sunday.',
  },
  {
    id: 'ember-tagine',
    name: 'Ember Tagine',
    description:
      'Steam climbs the cone, cools and trickles back to the dish. Nothing is lost, it only takes the long way round.',
  },
  {
    id: 'frost-goblet',
    name: 'Frost Goblet',
    description:
      'The white glaze crept down like icicles at over a thousand degrees. Plain water tastes colder from it.',
  },
  {
    id: 'toadstool',
    name: 'Toadstool',
    description:
      'It seems to have sprung up overnight, but each gill was cut separately. Most sudden things are like that.',
  },
  {
    id: 'cake-stand',
    name: 'Cake Stand',
    description:
      'Its cover was iced once, permanently, in raspberry glaze. It makes an occasion of whatever you have finished.',
  },
  {
    id: 'ring-vase',
    name: 'Ring Vase',
    description:
      'Thrown flat as a hollow hoop, then stood on its edge. The gap in the middle took the most work.',
  },
  {
    id: 'harbour-whale',
    name: 'Harbour Whale',
    description:
      'The grooves of its throat were drawn with a comb. It comes up for air regularly and recommends the habit.',
  },
  {
    id: 'garden-snail',
    name: 'Garden Snail',
    description:
      'Its shell is one long coil, added to a little at a time. It has never been late by its own reckoning.',
  },
  {
    id: 'sauce-boat',
    name: 'Sauce Boat',
    description:
      'Fluted from bow to stern and launched every Sunday. It has crossed the table hundreds of times without a wreck.',
  },
  {
    id: 'coffee-dripper',
    name: 'Coffee Dripper',
    description:
      'The ribs hold the paper off the wall so that the water can take its time. Three minutes, and no way to make it two.',
  },
  {
    id: 'pierced-lantern',
    name: 'Pierced Lantern',
    description:
      'Every hole was cut while the clay was as firm as cheese. The more that was taken away, the more light it gave.',
  },
];
