import { addDays } from '@/lib/date/localDate';
import type { BlockInput } from '@/lib/schedule/blockInput';

import { createTestServices, type TestServices } from './createTestServices';
import { checkInAtStart, createBlock, getBlock, setClockTime } from './scheduleHelpers';

const FIRST_DATE = '2027-02-01';

export interface TaskHistory {
  services: TestServices;
  taskId: string;
}

type Outcomes = readonly ('done' | 'missed')[];

/** Creates a daily "Read" at 09:00–10:00 with one of `outcomes` for each date from 2027-02-01. */
export async function createTaskCheckIns(
  outcomes: Outcomes,
  overrides?: Partial<BlockInput>,
): Promise<TaskHistory> {
  const services = await createTestServices();
  await createBlock(services, { taskName: 'Read', recurrence: 'daily', ...overrides });
  const { taskId } = await getBlock(services, 'Read', FIRST_DATE);
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome === 'done') await checkInAtStart(services, 'Read', addDays(FIRST_DATE, index));
  }
  return { services, taskId };
}

/** Runs `createTaskCheckIns`, then sets the clock to 06:00 on the date after the last outcome. */
export async function createTaskHistory(
  outcomes: Outcomes,
  overrides?: Partial<BlockInput>,
): Promise<TaskHistory> {
  const history = await createTaskCheckIns(outcomes, overrides);
  await setClockTime(history.services, `${addDays(FIRST_DATE, outcomes.length)}T06:00`);
  return history;
}
