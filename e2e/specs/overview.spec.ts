import type { Page } from '@playwright/test';

import { addDays } from '@/lib/date/localDate';

import { createBlock, createCheckIn, setClockTime } from '../support/devControls';
import { expect, getButton, openApp, openTab, test } from '../support/fixtures';

const TODAY = '2027-02-01';
const MAX_MOUNTED_TILE_COUNT = 100;

function getTiles(page: Page) {
  return getButton(page, /^Check-in, /);
}

function getTotalHours(page: Page) {
  return page.getByRole('group', { name: /^Total hours/ });
}

/** Moves the clock to `date`, and checks in to a new one-hour block. */
async function recordCheckIn(page: Page, taskName: string, date: string, reflection?: string) {
  await setClockTime(page, `${date}T09:00`);
  await createBlock(page, { taskName, date });
  await createCheckIn(page, taskName, date, reflection);
}

test('limits the total hours and the mosaic to the 7-day window', async ({ page }) => {
  await openApp(page, { now: `${addDays(TODAY, -60)}T08:00`, path: '/settings' });
  for (const dayOffset of [-59, -50, -40, -29, -20, -10, -7, -6, -3, 0]) {
    await recordCheckIn(page, 'Study', addDays(TODAY, dayOffset));
  }
  await openTab(page, 'Overview');
  await page.getByRole('radio', { name: '90 days' }).tap();
  await expect(getTiles(page)).toHaveCount(10);

  await page.getByRole('radio', { name: '7 days' }).tap();

  await expect(getTotalHours(page)).toHaveAccessibleName(/^Total hours, 3,/);
  await expect(getTiles(page)).toHaveCount(3);
});

test('shows the check-ins of a custom range', async ({ page }) => {
  await openApp(page, { path: '/overview' });
  await expect(page.getByText('No check-ins in this window')).toBeVisible();
  for (const day of [1, 2, 3, 4]) await recordCheckIn(page, 'Study', `2027-02-0${day}`);

  await page.getByRole('radio', { name: 'Custom' }).tap();
  await page.getByRole('checkbox', { name: 'Tuesday 2 February' }).tap();
  await page.getByRole('checkbox', { name: 'Wednesday 3 February' }).tap();
  await getButton(page, 'Show these days').tap();
  await expect(getTotalHours(page)).toHaveAccessibleName(/^Total hours, 2,/);
  await expect(getTiles(page)).toHaveCount(2);
  await expect(getTiles(page).last()).toHaveAccessibleName(/Tuesday 2 February/);
});

test('opens the check-in of a tapped tile', async ({ page }) => {
  await openApp(page, { path: '/overview' });
  await recordCheckIn(page, 'Study', '2027-02-02', 'Chapter 2');
  await recordCheckIn(page, 'Study', '2027-02-03', 'Chapter 3');

  await getButton(page, /^Check-in, Study, Tuesday 2 February/).tap();
  await expect(page.getByText('Chapter 2')).toBeVisible();
});

test('mounts a bounded number of tiles while older pages load', async ({ page }) => {
  await openApp(page, { scenario: 'five-years', path: '/overview' });
  await page.getByRole('radio', { name: 'All time' }).tap();
  await getTotalHours(page).hover();

  // December is more than 250 tiles from the top.
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    expect(await getButton(page, /^Check-in, .* December 2026/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });

  expect(await getTiles(page).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
});

test('combines a search with a task filter in the journal', async ({ page }) => {
  await openApp(page, { path: '/overview' });
  await recordCheckIn(page, 'Read', '2027-02-01', 'Глава у реки');
  await recordCheckIn(page, 'Run', '2027-02-02', 'Вдоль реки');
  await recordCheckIn(page, 'Run', '2027-02-03', 'Up the hill');
  const rows = getButton(page, /^(Read|Run), /);
  await getButton(page, 'Journal').tap();
  await expect(rows).toHaveText([/Up the hill/, /Вдоль реки/, /Глава у реки/]);

  await page.getByRole('textbox', { name: 'Search' }).pressSequentially('РЕКИ');
  await expect(rows).toHaveCount(2);

  await page.getByRole('radio', { name: 'Read' }).tap();
  await expect(rows).toHaveText([/Глава у реки/]);

  await page.getByRole('textbox', { name: 'Search' }).fill('%');
  await expect(page.getByText('No matching check-ins')).toBeVisible();

  await getButton(page, 'Show all check-ins').tap();
  await expect(rows).toHaveCount(3);
});
