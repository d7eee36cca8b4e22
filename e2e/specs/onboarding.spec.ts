import type { Page } from '@playwright/test';

import { expect, getButton, openApp, test, waitForApp } from '../support/fixtures';

function getPermissionStatus(page: Page) {
  return page.evaluate(() => devControls.notifier.getPermissionStatus());
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: null });
  await page.evaluate(() => devControls.notifier.setPermissionStatus('undetermined'));
});

test('requests the notification permission after three panels', async ({ page }) => {
  for (const title of ['Shape your day', 'Show up', 'A missed day mends in gold']) {
    await expect(page.getByRole('heading')).toContainText(title);
    await getButton(page, 'Continue').tap();
  }
  await getButton(page, 'Turn on reminders').tap();

  await expect(page.getByRole('tab', { name: 'Timetable', selected: true })).toBeVisible();
  expect(await getPermissionStatus(page)).toBe('granted');
});

test('shows the next panel on a swipe', async ({ page }) => {
  await page.getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(20, 550, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Show up' })).toBeInViewport({ ratio: 1 });
});

test('finishes permanently when reminders are declined', async ({ page }) => {
  await getButton(page, 'Skip').tap();
  await getButton(page, 'Not now').tap();
  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  expect(await getPermissionStatus(page)).toBe('undetermined');

  await page.reload();
  await waitForApp(page);

  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
});
