import type { LocalDate } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import type { OwnedItem, RewardPick } from './types';

export function listOwnedItems(executor: SqlExecutor): Promise<OwnedItem[]> {
  return executor.getRows<OwnedItem>('SELECT * FROM OwnedItem');
}

export async function findRewardPick(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<RewardPick | null> {
  const [rewardPick] = await executor.getRows<RewardPick>(
    'SELECT * FROM RewardPick WHERE date = ?',
    [date],
  );
  return rewardPick ?? null;
}
