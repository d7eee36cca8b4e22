import { captureState } from '../support/captureState';
import { createBlock, setClockTime, updateSettings } from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';

const BLOCKED_APP_TOKENS = [
  'example.videos',
  'example.photo-feed',
  'example.sports-scores-and-live-match-commentary',
];

test('blocker statuses', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await updateSettings(page, { blockerEnabled: true });
  await captureState(page, 'focus-no-apps');

  await updateSettings(page, { blockedAppTokens: BLOCKED_APP_TOKENS, clockFormat: '12h' });
  await captureState(page, 'focus-no-intervals');

  await createBlock(page, { date: '2027-02-10', endMin: 630, blockApps: true });
  await captureState(page, 'focus-scheduled');

  await setClockTime(page, '2027-02-10T09:30');
  await captureState(page, 'focus-locked');
});

test('blocker permissions', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => devControls.blocker.setPermissionStatus('denied'));
  await page.getByRole('switch', { name: /^App blocker/ }).tap();
  await getButton(page, 'Open settings').tap();
  await captureState(page, 'focus-usage-access-refused');

  await page.evaluate(() => devControls.blocker.setPermissionStatus('undetermined'));
  await getButton(page, 'Open settings').tap();
  await captureState(page, 'focus-overlay');

  await getButton(page, 'Close').tap();
  await captureState(page, 'focus-permission-needed');

  await page.evaluate(() => {
    devControls.blocker.setPlatform('ios');
    devControls.blocker.setPermissionStatus('undetermined');
  });
  await getButton(page, /^Blocked apps/).tap();
  await captureState(page, 'focus-screen-time');
});

test('blocked apps', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await updateSettings(page, { blockedAppTokens: BLOCKED_APP_TOKENS });
  await getButton(page, /^Blocked apps/).tap();
  await captureState(page, 'blocked-apps');

  await page.getByRole('textbox', { name: 'Search apps' }).fill('Dialler');
  await captureState(page, 'blocked-apps-no-match');

  await page.evaluate(() => (devControls.blocker.installedApps = []));
  await setClockTime(page, '2027-02-01T08:01');
  await captureState(page, 'blocked-apps-empty');
});

test('blocker failures', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => {
    // These failures are logged by design, and any console error would fail the test.
    console.error = () => undefined;
    devControls.blocker.setFailingMethods(['setActive', 'listInstalledApps']);
  });
  await updateSettings(page, { blockerEnabled: true });
  await captureState(page, 'focus-failed');

  await getButton(page, /^Blocked apps/).tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'blocked-apps-error');
});

test('notification banner above a locked block', async ({ page }) => {
  await openApp(page);
  await createBlock(page, { startMin: 450, endMin: 540, blockApps: true });
  await updateSettings(page, { blockerEnabled: true, blockedAppTokens: BLOCKED_APP_TOKENS });
  await page.evaluate(() => devControls.notifier.setPermissionStatus('denied'));
  await setClockTime(page, '2027-02-01T08:01');
  await captureState(page, 'notification-banner');
});
