import type { CatalogueEntry } from './types';

export const COMMON_ENTRIES: CatalogueEntry[] = [
  {
    id: 'oatmeal-cup',
    name: 'Oatmeal Cup',
    description:
      'The freckles are specks of iron that surfaced in the firing. With no handle, it tells your fingers when the tea is ready.',
  },
  {
    id: 'studio-mug',
    name: 'Studio Mug',
    description:
      'Dipped once, at a slant, and left to dry. It holds exactly enough for the first job of the day.',
  },
  {
    id: 'cream-jug',
    name: 'Cream Jug',
    description:
      'Its lip was pulled with one wet finger while the clay was soft. It has not spilt a drop since.',
  },
  {
    id: 'rice-bowl',
    name: 'Rice Bowl',
    description:
      'Apprentices throw this shape a thousand times before they keep one. This is the one that was kept.',
  },
  {
    id: 'egg-cup',
    name: 'Egg Cup',
    description:
      'It has a single duty, lasting about four minutes, and it turns up for it every morning.',
  },
  {
    id: 'bud-vase',
    name: 'Bud Vase',
    description: 'There is room for one stem only, which makes choosing it the whole pleasure.',
  },
  {
    id: 'cactus-pot',
    name: 'Cactus Pot',
    description:
      'Bare terracotta breathes, so the roots never sit wet. Its tenant grows a centimetre a year and is right on schedule.',
  },
  {
    id: 'espresso-cup',
    name: 'Espresso Cup',
    description:
      'Thick walls keep three sips hot. Proof that a short break still counts as a break.',
  },
  {
    id: 'butter-dish',
    name: 'Butter Dish',
    description: 'A small cool room with a roof that lifts off. Toast has never had to wait.',
  },
  {
    id: 'salt-pig',
    name: 'Salt Pig',
    description:
      'Pig is an old Scots word for a pot. The unglazed inside drinks the damp, so the salt stays loose.',
  },
  {
    id: 'chamberstick',
    name: 'Chamberstick',
    description:
      'Made for carrying one flame up the stairs. When the candle is out, the day is done.',
  },
  {
    id: 'oil-cruet',
    name: 'Oil Cruet',
    description:
      'Clay keeps the light off the oil, and the thin spout keeps the cook from hurrying.',
  },
  {
    id: 'soup-spoon',
    name: 'Soup Spoon',
    description:
      'Its flat base lets it stand by itself between mouthfuls. Even a spoon can take a rest.',
  },
  {
    id: 'spice-mortar',
    name: 'Spice Mortar',
    description:
      'Left rough inside on purpose. Nothing in it gives way at the first turn, and everything does by the fiftieth.',
  },
  {
    id: 'sugar-bowl',
    name: 'Sugar Bowl',
    description:
      'The lid was fired in place so that the two would shrink together. It still cannot be lifted quietly.',
  },
  {
    id: 'brush-pot',
    name: 'Brush Pot',
    description:
      'It began as a mug whose handle came off in the drying. It has been much busier in its second career.',
  },
  {
    id: 'side-plates',
    name: 'Side Plates',
    description:
      'Thrown on five different days from the same bag of clay. No two match, yet they stack.',
  },
  {
    id: 'cider-flagon',
    name: 'Cider Flagon',
    description:
      'Carried out to the hayfield on one hooked finger, and left in the hedge until the row was finished.',
  },
  {
    id: 'stew-pot',
    name: 'Stew Pot',
    description:
      'Slow to warm and slower to cool. Give it an afternoon and it will do the rest without you.',
  },
  {
    id: 'inkwell',
    name: 'Inkwell',
    description:
      'Wide at the base, so that no elbow can tip it. Whole books have come out of it, a dip at a time.',
  },
  {
    id: 'pebble-wren',
    name: 'Pebble Wren',
    description:
      'Pinched from the clay left over at the end of the day. The tail went up by accident and stayed.',
  },
  {
    id: 'table-bell',
    name: 'Table Bell',
    description:
      'A well-fired pot rings when it is tapped. This one decided to make a living of it.',
  },
  {
    id: 'pear-weight',
    name: 'Pear Weight',
    description:
      'It keeps loose pages on the desk when the window is open, and is always one day short of ripe.',
  },
  {
    id: 'tea-caddy',
    name: 'Tea Caddy',
    description:
      'Six flat slabs, joined edge to edge. Empty it, wash it, and it will still smell faintly of smoke and leaves.',
  },
];
