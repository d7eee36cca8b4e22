import { test as testWithConsoleErrors } from '@playwright/test';

import { captureState } from '../support/captureState';
import { getButton, openApp, openTab, test } from '../support/fixtures';

test('a slow read', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => {
    devControls.blocker.listInstalledApps = () => new Promise(() => undefined);
  });
  await getButton(page, /^Blocked apps/).tap();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureState(page, 'fallback-loading');
});

testWithConsoleErrors('the error boundary', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    devControls.blocker.isSupported = () => {
      throw new Error('injected render failure');
    };
  });
  await openTab(page, 'Settings');
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'fallback-error-boundary');
});
