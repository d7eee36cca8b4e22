import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';

import { insertRows } from '@/database/tables';
import { addDays, toLocalDate } from '@/lib/date/localDate';
import { toLocalDateTime } from '@/lib/date/localTime';
import { RARITIES, type Rarity } from '@/lib/rewards/catalogue';
import { listItemDefsByRarity } from '@/lib/rewards/rarity';
import { BOX_INDEXES, type RewardPick } from '@/lib/rewards/types';

import type { FakeRandom } from '../fakes/FakeRandom';
import type { SeedServices } from './seedHistory';

const PICK_MINUTE = 810;

/** For each rarity, the number of distinct items and the number of further picks among them. */
type CollectionProfile = Record<Rarity, { itemCount: number; duplicateCount: number }>;

export const PARTIAL_COLLECTION: CollectionProfile = {
  common: { itemCount: 12, duplicateCount: 9 },
  uncommon: { itemCount: 6, duplicateCount: 2 },
  rare: { itemCount: 3, duplicateCount: 0 },
  epic: { itemCount: 1, duplicateCount: 0 },
  legendary: { itemCount: 1, duplicateCount: 0 },
};

export const NEARLY_FULL_COLLECTION: CollectionProfile = {
  common: { itemCount: 24, duplicateCount: 276 },
  uncommon: { itemCount: 16, duplicateCount: 109 },
  rare: { itemCount: 10, duplicateCount: 40 },
  epic: { itemCount: 5, duplicateCount: 15 },
  legendary: { itemCount: 3, duplicateCount: 2 },
};

function shuffleElements<Element>(random: FakeRandom, elements: Element[]): Element[] {
  return sortBy(elements, () => random.getFraction());
}

/** Writes the picks of `profile`, spread over the `dayCount` days before today, and their items. */
export function seedRewards(
  { clock, database, random }: SeedServices,
  profile: CollectionProfile,
  dayCount: number,
): Promise<void> {
  const pickedItems = RARITIES.flatMap((rarity) => {
    const { itemCount, duplicateCount } = profile[rarity];
    const items = shuffleElements(random, listItemDefsByRarity(rarity)).slice(0, itemCount);
    return [...items, ...times(duplicateCount, () => random.pickElement(items))];
  });

  const startDate = addDays(toLocalDate(clock.getNow()), -dayCount);
  const rewardPicks = shuffleElements(random, pickedItems).map((item, index): RewardPick => {
    const date = addDays(startDate, Math.floor((index * dayCount) / pickedItems.length));
    const pickedAt = toLocalDateTime(date, PICK_MINUTE).toISOString();
    return { date, boxIndex: random.pickElement(BOX_INDEXES), itemId: item.id, pickedAt };
  });

  const countsByItemId = countBy(rewardPicks, 'itemId');
  const ownedItems = uniqBy(rewardPicks, 'itemId').map(({ itemId, pickedAt }) => ({
    itemId,
    count: countsByItemId[itemId],
    firstObtainedAt: pickedAt,
  }));

  return database.runTransaction(async (executor) => {
    await insertRows(executor, 'OwnedItem', ownedItems);
    await insertRows(executor, 'RewardPick', rewardPicks);
  });
}
