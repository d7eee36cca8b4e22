import type { Page } from '@playwright/test';

import { createBlock, setClockTime, updateSettings } from '../support/devControls';
import { expect, getButton, getToast, openApp, openTab, test } from '../support/fixtures';

function getBlockerSwitch(page: Page) {
  return page.getByRole('switch', { name: /^App blocker/ });
}

function isAppBlocked(page: Page, token: string) {
  return page.evaluate((value) => devControls.blocker.isBlocking(value), token);
}

test('locks the chosen app during a task and unlocks it during the break', async ({ page }) => {
  const studyBlock = getButton(page, /^Study, 14:00 to 15:00/);
  await openApp(page, { path: '/settings' });
  await createBlock(page, { startMin: 840, endMin: 900, blockApps: true });
  await createBlock(page, { taskName: 'Break', kind: 'break', startMin: 900, endMin: 915 });

  await getBlockerSwitch(page).tap();
  await expect(getBlockerSwitch(page)).toContainText('Choose apps to block');
  await getButton(page, 'Blocked apps, None').tap();
  await page.getByRole('textbox', { name: 'Search apps' }).fill('VID');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Videos' }).tap();
  await getButton(page, 'Done').tap();
  await expect(getButton(page, 'Blocked apps, 1 app')).toBeVisible();
  await expect(getBlockerSwitch(page)).toContainText('Locks today at 14:00');

  await setClockTime(page, '2027-02-01T14:30');
  await expect(getBlockerSwitch(page)).toContainText('Locked until 15:00');
  await openTab(page, 'Timetable');
  await expect(studyBlock).toContainText('Locked until 15:00');
  expect(await isAppBlocked(page, 'example.videos')).toBe(true);

  await setClockTime(page, '2027-02-01T15:05');
  await expect(studyBlock).not.toContainText('Locked');
  expect(await isAppBlocked(page, 'example.videos')).toBe(false);
});

test('shows "Permission needed" and asks again until both permissions are granted', async ({
  page,
}) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => devControls.blocker.setPermissionStatus('denied'));
  await getBlockerSwitch(page).tap();
  await getButton(page, 'Open settings').tap();
  await expect(page.getByText(/^That is still off/)).toBeVisible();
  await getButton(page, 'Not now').tap();
  await expect(getBlockerSwitch(page)).toContainText('Permission needed');

  await page.evaluate(() => devControls.blocker.setPermissionStatus('undetermined'));
  await getBlockerSwitch(page).tap();
  for (const name of ['Allow usage access', 'Allow display over apps']) {
    await page.getByRole('dialog', { name }).getByRole('button', { name: 'Open settings' }).tap();
  }

  await expect(getBlockerSwitch(page)).toBeChecked();
});

test('keeps the earlier selection when the system picker returns 51 apps', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => {
    devControls.blocker.setPlatform('ios');
    devControls.blocker.pickedTokens = Array.from({ length: 51 }, (_, index) => `app-${index}`);
  });
  await updateSettings(page, { blockedAppTokens: ['first', 'second'] });

  await getButton(page, 'Blocked apps, 2 selected').tap();

  await expect(getToast(page)).toContainText('up to 50 apps');
  await expect(getButton(page, 'Blocked apps, 2 selected')).toBeVisible();
});

test('hides the blocker controls where blocking is unsupported', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => devControls.blocker.setSupported(false));

  await openTab(page, 'Settings');

  await expect(getButton(page, 'Reminder, At start')).toBeVisible();
  await expect(getBlockerSwitch(page)).toBeHidden();
  await expect(getButton(page, /^Blocked apps/)).toBeHidden();

  await openTab(page, 'Timetable');
  await getButton(page, 'Add block').tap();

  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Block apps/ })).toBeHidden();
});

test('shows the banner while the notification permission is denied', async ({ page }) => {
  const banner = getButton(page, /^Reminders are off/);
  await openApp(page);
  await page.evaluate(() => devControls.notifier.setPermissionStatus('denied'));
  await setClockTime(page, '2027-02-01T08:01');

  await banner.tap();
  expect(await page.evaluate(() => devControls.notifier.systemSettingsOpenCount)).toBe(1);

  await page.evaluate(() => devControls.notifier.setPermissionStatus('granted'));
  await setClockTime(page, '2027-02-01T08:02');
  await expect(banner).toBeHidden();
});

test('opens the Check-in of a tapped reminder', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await createBlock(page);
  const reminderId = await page.waitForFunction(
    () => devControls.notifier.listPendingNotifications()[0]?.id ?? '',
  );
  await setClockTime(page, '2027-02-01T09:00');

  await page.evaluate((id) => devControls.notifier.openNotification(id), reminderId);

  await expect(page).toHaveURL(/\/check-in\/2027-02-01_/);
  await expect(page.getByRole('textbox')).toBeVisible();
});
