import { generateChallenges } from '@/lib/challenges/updateChallenges';
import { toLocalDate } from '@/lib/date/localDate';
import { generateOccurrences } from '@/lib/schedule/occurrences';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';

import { updateDerivedState } from './common/updateDerivedState';

export interface RefreshResult {
  didChangeData: boolean;
}

/** Brings stored data up to the clock. Idempotent; runs at launch, on foreground and each minute. */
export function refreshSchedule(services: Services, settings: Settings): Promise<RefreshResult> {
  return services.database.runTransaction(async (executor) => {
    const now = services.clock.getNow();
    const today = toLocalDate(now);

    await generateOccurrences(executor, today);
    const { didChangeStatus } = await updateDerivedState(executor, now, []);
    // Challenge types depend on streaks, so they are generated after the streak days are updated.
    const didCreateChallenges = await generateChallenges(executor, today, settings);
    return { didChangeData: didChangeStatus || didCreateChallenges };
  });
}
