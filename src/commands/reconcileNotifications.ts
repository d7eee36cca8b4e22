import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import { listExpectedNotifications } from '@/lib/reminders/notifications';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';

/**
 * Makes the scheduled notifications match the timetable, changing only those that differ. If a
 * change fails, it makes the others and then rejects with the first error.
 */
export async function reconcileNotifications(
  { clock, database, notifier }: Services,
  settings: Settings,
): Promise<void> {
  if ((await notifier.getPermissionStatus()) !== 'granted') return notifier.cancelAll();

  const now = clock.getNow();
  const scheduled = await notifier.listScheduled();
  const expected = await database.runExclusive((executor) =>
    listExpectedNotifications(executor, now, settings),
  );

  // The minute tick can run before the OS delivers a reminder that is due, so those are kept.
  const obsolete = differenceBy(scheduled, expected, 'id').filter(({ fireAt }) => fireAt > now);
  const scheduledById = keyBy(scheduled, 'id');
  const changed = expected.filter((entry) => !isEqual(entry, scheduledById[entry.id]));

  // Cancelling first keeps the total within the OS limit.
  const cancelResults = await Promise.allSettled(obsolete.map(({ id }) => notifier.cancel(id)));
  const scheduleResults = await Promise.allSettled(
    changed.map(({ id, fireAt, title, body }) => notifier.schedule(id, fireAt, title, body)),
  );
  const failure = [...cancelResults, ...scheduleResults].find(
    (result) => result.status === 'rejected',
  );
  if (failure) throw failure.reason;
}
