import type { Page } from '@playwright/test';

import type { BlockInput } from '@/lib/schedule/blockInput';
import type { Settings } from '@/lib/settings';

export function setClockTime(page: Page, localDateTime: string) {
  return page.evaluate((value) => devControls.setClockTime(value), localDateTime);
}

/** The defaults are "Study", 2027-02-01, 09:00–10:00. */
export function createBlock(page: Page, input: Partial<BlockInput> = {}) {
  return page.evaluate((value) => devControls.createBlock(value), input);
}

export function createCheckIn(page: Page, taskName: string, date: string, reflection = 'Done') {
  return page.evaluate((value) => devControls.createCheckIn(value), { taskName, date, reflection });
}

export function pinGoal(page: Page, taskName: string) {
  return page.evaluate((value) => devControls.pinGoal(value), taskName);
}

export function updateSettings(page: Page, changes: Partial<Settings>) {
  return page.evaluate((value) => devControls.updateSettings(value), changes);
}

export function getRows(page: Page, sql: string) {
  return page.evaluate((value) => devControls.getRows(value), sql);
}
