import type { Page } from '@playwright/test';

import { addDays } from '@/lib/date/localDate';

import { getReflectionField, takePhoto } from './checkIn';
import { createBlock, createCheckIn, pinGoal, setClockTime } from './devControls';
import { getButton } from './fixtures';

/**
 * Pins a daily 09:00 task with one of `outcomes` for each day from 2027-02-01, then moves the clock
 * to the start of the next day's block.
 */
export async function createDailyGoal(
  page: Page,
  taskName: string,
  outcomes: ('done' | 'missed')[],
) {
  let date = '2027-02-01';
  await createBlock(page, { taskName, date, recurrence: 'daily' });
  await pinGoal(page, taskName);
  await setClockTime(page, `${date}T09:00`);
  for (const outcome of outcomes) {
    if (outcome === 'done') await createCheckIn(page, taskName, date);
    date = addDays(date, 1);
    await setClockTime(page, `${date}T09:00`);
  }
}

export async function checkInFromTimetable(page: Page) {
  await getButton(page, /^Check in/).tap();
  await takePhoto(page);
  await getReflectionField(page).fill('Back at it');
  await getButton(page, 'Save check-in').tap();
}
