import { captureState } from '../support/captureState';
import { getButton, openApp, test } from '../support/fixtures';

test('onboarding', async ({ page }) => {
  await openApp(page, { scenario: null });
  for (const panelName of ['timetable', 'check-in', 'mend']) {
    await captureState(page, `onboarding-${panelName}`);
    await getButton(page, 'Continue').tap();
  }
  await captureState(page, 'onboarding-reminders');
});
