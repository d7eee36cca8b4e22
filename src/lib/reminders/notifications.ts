import { addMinutes } from 'date-fns/addMinutes';

import { formatTimeRange } from '@/lib/date/format';
import { toLocalDateTime } from '@/lib/date/localTime';
import type { ScheduledBlock } from '@/lib/schedule/types';
import type { Settings } from '@/lib/settings';
import type { SqlExecutor } from '@/services/Database';
import type { ScheduledNotification } from '@/services/Notifier';

import { listUpcomingTaskBlocks } from './listUpcomingTaskBlocks';

/** Every other notification is a reminder, whose id is that of its occurrence. */
export const FINAL_NOTICE_ID = 'final-notice';

/** With the final notice, this stays below iOS's limit of 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** Shorter than any block, so the notice precedes the first reminder that is not scheduled. */
const FINAL_NOTICE_DELAY_MINUTES = 5;

function buildReminder(block: ScheduledBlock, settings: Settings): ScheduledNotification {
  return {
    id: block.id,
    fireAt: addMinutes(toLocalDateTime(block.date, block.startMin), -settings.reminderLeadMin),
    title: `${block.taskName} · ${formatTimeRange(block, settings.clockFormat)}`,
    body: `${block.taskName} starts now — check in`,
  };
}

function buildFinalNotice(lastReminder: ScheduledNotification): ScheduledNotification {
  return {
    id: FINAL_NOTICE_ID,
    fireAt: addMinutes(lastReminder.fireAt, FINAL_NOTICE_DELAY_MINUTES),
    title: 'Keep your reminders coming',
    body: 'Open Goldseam to get reminders for your next blocks.',
  };
}

/** Returns the soonest reminders that fire after `now`, and the final notice if more would follow. */
export async function listExpectedNotifications(
  executor: SqlExecutor,
  now: Date,
  settings: Settings,
): Promise<ScheduledNotification[]> {
  const leadEndTime = addMinutes(now, settings.reminderLeadMin);
  const { blocks, hasLaterBlock } = await listUpcomingTaskBlocks(
    executor,
    leadEndTime,
    MAX_REMINDER_COUNT,
  );
  const reminders = blocks.map((block) => buildReminder(block, settings));
  const lastReminder = reminders.at(-1);
  return lastReminder && hasLaterBlock ? [...reminders, buildFinalNotice(lastReminder)] : reminders;
}
