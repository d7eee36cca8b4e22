import { captureState } from '../support/captureState';
import { getButton, openApp, test } from '../support/fixtures';

test('settings', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/settings' });
  await captureState(page, 'settings');

  await getButton(page, /^Appearance/).tap();
  await captureState(page, 'settings-appearance');
  await getButton(page, 'Close').tap();

  await getButton(page, /^Challenge targets/).tap();
  await captureState(page, 'settings-challenge-targets');
});
