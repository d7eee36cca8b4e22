import { formatDate } from '@/lib/date/format';
import type { LocalDate } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';

export type ScheduleErrorDetail =
  | { code: 'block_overlap'; taskName: string }
  | { code: 'series_overlap'; taskName: string }
  | { code: 'series_overlaps_blocks'; dates: LocalDate[] }
  | { code: 'block_not_found' }
  | { code: 'block_done' }
  | { code: 'invalid_block' }
  | { code: 'past_date' }
  | { code: 'day_off' }
  | { code: 'no_free_slot' }
  | { code: 'shift_passes_midnight'; taskName: string }
  | { code: 'shift_overlaps_done'; taskName: string; doneTaskName: string }
  | { code: 'undo_expired' }
  | { code: 'undo_conflict' };

const MAX_LISTED_DATES = 5;

function formatDateList(dates: readonly LocalDate[]): string {
  const listedDates = dates.slice(0, MAX_LISTED_DATES).map((date) => formatDate(date, 'short'));
  const remainingCount = dates.length - listedDates.length;
  const suffix = remainingCount > 0 ? ` and ${formatCount(remainingCount, 'more day')}` : '';
  return listedDates.join(', ') + suffix;
}

export function getScheduleErrorMessage(detail: ScheduleErrorDetail): string {
  switch (detail.code) {
    case 'block_overlap':
      return `That overlaps “${detail.taskName}”. Choose a free time.`;
    case 'series_overlap':
      return `That overlaps the repeating block “${detail.taskName}”. Choose another time or other days.`;
    case 'series_overlaps_blocks':
      return `This overlaps another block on ${formatDateList(detail.dates)}.`;
    case 'block_not_found':
      return 'That block is no longer on your timetable.';
    case 'block_done':
      return 'You have checked in, so this block keeps its task and times.';
    case 'invalid_block':
      return 'Check the block’s name, times and days, then save again.';
    case 'past_date':
      return 'Earlier days are a record, so they can’t be changed.';
    case 'day_off':
      return 'That falls on a day off. Restore the day to plan it.';
    case 'no_free_slot':
      return 'There is no gap that long later in the day. Try Copy day, or shorten the block.';
    case 'shift_passes_midnight':
      return `“${detail.taskName}” would run past midnight. Shorten or move it first.`;
    case 'shift_overlaps_done':
      return `“${detail.taskName}” would run into “${detail.doneTaskName}”, which is done. Move it first.`;
    case 'undo_expired':
      return 'That can’t be undone now that the day has changed.';
    case 'undo_conflict':
      return 'That can’t be undone, because your timetable has changed since.';
  }
}
