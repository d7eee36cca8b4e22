import { toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { getScheduleFingerprint } from '@/lib/schedule/fingerprint';
import type { Services } from '@/services';

import { commitScheduleChange, type CommittedScheduleChange } from './common/commitScheduleChange';
import type { UndoableChange } from './common/runUndoableChange';

/** Restores the rows that `change` replaced, provided that nothing has changed since. */
export function undoScheduleChange(
  services: Services,
  change: UndoableChange,
): Promise<CommittedScheduleChange> {
  return services.database.runTransaction(async (executor) => {
    const now = services.clock.getNow();
    const today = toLocalDate(now);
    if (today !== change.commitDate) {
      throw new AppError(
        { code: 'undo_expired' },
        `commitDate (${change.commitDate}) differs from today (${today})`,
      );
    }
    if ((await getScheduleFingerprint(executor, today)) !== change.fingerprint) {
      throw new AppError({ code: 'undo_conflict' }, 'the schedule fingerprint has changed');
    }
    return commitScheduleChange(executor, now, { before: change.after, after: change.before });
  });
}
