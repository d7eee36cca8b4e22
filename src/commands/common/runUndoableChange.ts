import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { getScheduleFingerprint } from '@/lib/schedule/fingerprint';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import type { CommittedScheduleChange } from './commitScheduleChange';

export interface UndoableChange extends CommittedScheduleChange {
  commitDate: LocalDate;
  /** `getScheduleFingerprint` immediately after the change. */
  fingerprint: string;
}

/** Runs `commitChange` in a transaction and adds what `undoScheduleChange` needs to its result. */
export function runUndoableChange<Change extends CommittedScheduleChange>(
  { clock, database }: Services,
  commitChange: (executor: SqlExecutor, now: Date) => Promise<Change>,
): Promise<Change & UndoableChange> {
  return database.runTransaction(async (executor) => {
    const now = clock.getNow();
    const commitDate = toLocalDate(now);
    const change = await commitChange(executor, now);
    return {
      ...change,
      commitDate,
      fingerprint: await getScheduleFingerprint(executor, commitDate),
    };
  });
}
