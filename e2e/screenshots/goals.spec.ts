import { captureState } from '../support/captureState';
import { createBlock, createCheckIn, pinGoal, setClockTime } from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { checkInFromTimetable, createDailyGoal } from '../support/streakHistory';

const LONG_NAME = 'Read the collected letters of Wordsworth';
const LONG_REFLECTION = 'Two chapters on the bench by the river. '.repeat(7);

test('a first goal', async ({ page }) => {
  await openApp(page, { path: '/goals' });
  await captureState(page, 'goals-no-tasks');

  await getButton(page, 'Add goal').tap();
  await captureState(page, 'goals-picker-no-tasks');
  await getButton(page, 'Close').tap();

  await createBlock(page, { taskName: LONG_NAME, recurrence: 'daily' });
  await captureState(page, 'goals-empty');

  await pinGoal(page, LONG_NAME);
  await getButton(page, 'Add goal').tap();
  await captureState(page, 'goals-picker-all-pinned');
  await getButton(page, 'Close').tap();

  await getButton(page, /0 day streak/).tap();
  await captureState(page, 'goal-no-check-ins');

  await setClockTime(page, '2027-02-01T09:00');
  await createCheckIn(page, LONG_NAME, '2027-02-01', LONG_REFLECTION);
  await captureState(page, 'goal-one-check-in');

  await getButton(page, 'Back').tap();
  await captureState(page, 'goals-one-check-in');
});

for (const scenario of ['three-months', 'five-years'] as const) {
  test(`goals with ${scenario}`, async ({ page }) => {
    await openApp(page, { scenario, now: '2027-01-13T09:40', path: '/goals' });
    await captureState(page, `goals-${scenario}`);

    await getButton(page, /^Read, /).tap();
    await expect(page.getByRole('img', { name: /^Heatmap/ })).toBeVisible();
    await captureState(page, `goal-${scenario}`);
  });
}

test('the goal picker', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/goals' });
  await createBlock(page, { taskName: LONG_NAME, startMin: 1380, endMin: 1440 });
  await getButton(page, 'Add goal').tap();
  await captureState(page, 'goals-picker');

  await page.getByRole('textbox', { name: 'Search tasks' }).fill('Cello');
  await captureState(page, 'goals-picker-no-match');
});

test('a deleted task', async ({ page }) => {
  await openApp(page, { path: '/goal/unknown' });
  await captureState(page, 'goal-deleted');

  await openApp(page, { path: '/mend' });
  await captureState(page, 'mend-nothing');
});

test('a mend', async ({ page }) => {
  await openApp(page);
  await createDailyGoal(page, LONG_NAME, ['done', 'done', 'missed']);
  await checkInFromTimetable(page);
  await expect(page.getByRole('group', { name: /4 day streak/ })).toHaveCSS('opacity', '1');
  await captureState(page, 'mend');
});
