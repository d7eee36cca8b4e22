import { addDays } from '@/lib/date/localDate';
import type { BlockInput } from '@/lib/schedule/blockInput';

import { createTestServices, type TestServices } from './createTestServices';
import { checkInAtStart, createBlock, getBlock, setClockTime } from './scheduleHelpers';

const FIRST_DATE = '2027-02-01';

export interface TaskHistory {
  services: TestServices;
  taskId: string;
}

/**
 * Creates a daily "Read" at 09:00–10:00 with one of `outcomes` for each date from 2027-02-01. The
 * clock ends at 06:00 on the following date.
 */
export async function createTaskHistory(
  outcomes: readonly ('done' | 'missed')[],
  overrides?: Partial<BlockInput>,
): Promise<TaskHistory> {
  const services = await createTestServices();
  await createBlock(services, { taskName: 'Read', recurrence: 'daily', ...overrides });
  const { taskId } = await getBlock(services, 'Read', FIRST_DATE);
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome === 'done') await checkInAtStart(services, 'Read', addDays(FIRST_DATE, index));
  }
  await setClockTime(services, `${addDays(FIRST_DATE, outcomes.length)}T06:00`);
  return { services, taskId };
}
