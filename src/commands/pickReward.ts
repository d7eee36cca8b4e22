import { insertRows, upsertRows } from '@/database/tables';
import { areChallengesComplete } from '@/lib/challenges/rules';
import { listChallenges } from '@/lib/challenges/sql';
import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import type { ItemDef } from '@/lib/rewards/catalogue';
import { drawItem } from '@/lib/rewards/drawItem';
import { findRewardPick, listOwnedItems } from '@/lib/rewards/sql';
import type { BoxIndex, OwnedItem } from '@/lib/rewards/types';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

export interface PickRewardResult {
  boxIndex: BoxIndex;
  item: ItemDef;
  /** The number of `item` owned after the pick. */
  ownedCount: number;
  /** The number of distinct items owned after the pick. */
  collectionSize: number;
}

async function assertRewardIsAvailable(executor: SqlExecutor, date: LocalDate): Promise<void> {
  if (await findRewardPick(executor, date)) {
    throw new AppError({ code: 'reward_already_picked' }, `date (${date}) has a RewardPick`);
  }
  if (!areChallengesComplete(await listChallenges(executor, date))) {
    throw new AppError(
      { code: 'challenges_incomplete' },
      `the challenges of date (${date}) are incomplete`,
    );
  }
}

/** Draws today's item and stores it before the reveal, so that closing the app cannot redraw it. */
export function pickReward(services: Services, boxIndex: BoxIndex): Promise<PickRewardResult> {
  return services.database.runTransaction(async (executor) => {
    const now = services.clock.getNow();
    const date = toLocalDate(now);
    const pickedAt = now.toISOString();
    await assertRewardIsAvailable(executor, date);

    const item = drawItem(services.random);
    const storedItems = await listOwnedItems(executor);
    const storedItem = storedItems.find(({ itemId }) => itemId === item.id);
    const ownedItem: OwnedItem = storedItem
      ? { ...storedItem, count: storedItem.count + 1 }
      : { itemId: item.id, count: 1, firstObtainedAt: pickedAt };
    await upsertRows(executor, 'OwnedItem', [ownedItem]);
    await insertRows(executor, 'RewardPick', [{ date, boxIndex, itemId: item.id, pickedAt }]);

    const collectionSize = storedItems.length + (storedItem ? 0 : 1);
    return { boxIndex, item, ownedCount: ownedItem.count, collectionSize };
  });
}
