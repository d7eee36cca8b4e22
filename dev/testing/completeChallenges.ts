import type { LocalDate } from '@/lib/date/localDate';

import type { TestServices } from './createTestServices';
import { checkInAtStart, createBlock, setClockTime } from './scheduleHelpers';

/** With a check-in each, these meet `fill_day`, `early_task` and `check_in_count`. */
export const CHALLENGE_BLOCKS = [
  { taskName: 'Run', startMin: 420, endMin: 465 },
  { taskName: 'Read', startMin: 465, endMin: 480 },
  { taskName: 'Study', startMin: 480, endMin: 900 },
];

/** Meets the default challenges of `date`, which must be empty. The clock stops at 08:00. */
export async function completeChallenges(services: TestServices, date: LocalDate): Promise<void> {
  await setClockTime(services, `${date}T06:00`);
  for (const block of CHALLENGE_BLOCKS) {
    await createBlock(services, { ...block, date });
    await checkInAtStart(services, block.taskName, date);
  }
}
