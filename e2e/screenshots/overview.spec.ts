import { captureState } from '../support/captureState';
import { createBlock, createCheckIn, setClockTime, updateSettings } from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';

const LONG_TASK_NAME = 'Write the literature review, chapter two';
const LONG_REFLECTION = 'Moved the oldest studies to the front. '.repeat(8).slice(0, 280);

test('overview and journal with no data, then one check-in', async ({ page }) => {
  await openApp(page, { path: '/overview', now: '2027-02-01T11:00' });
  await captureState(page, 'overview-empty');
  await getButton(page, 'Journal').tap();
  await captureState(page, 'journal-empty');

  await updateSettings(page, { clockFormat: '12h' });
  await createBlock(page, {
    taskName: LONG_TASK_NAME,
    startMin: 660,
    endMin: 705,
    recurrence: 'daily',
  });
  await createCheckIn(page, LONG_TASK_NAME, '2027-02-01', LONG_REFLECTION);
  await captureState(page, 'journal-one');
  await getButton(page, 'Back').tap();
  await captureState(page, 'overview-one');

  await setClockTime(page, '2027-02-10T08:00');
  await page.getByRole('radio', { name: '7 days' }).tap();
  await captureState(page, 'overview-only-missed');
});

test('overview and journal with three months', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/overview' });
  await captureState(page, 'overview');

  await page.getByRole('radio', { name: 'Custom' }).tap();
  await getButton(page, 'Previous month').tap();
  await page.getByRole('checkbox', { name: 'Monday 4 January' }).tap();
  await page.getByRole('checkbox', { name: 'Wednesday 13 January' }).tap();
  await captureState(page, 'overview-range-sheet');
  await getButton(page, 'Show these days').tap();
  await captureState(page, 'overview-custom');

  await getButton(page, 'Journal').tap();
  await captureState(page, 'journal');
  await page.getByRole('textbox').fill('river');
  await captureState(page, 'journal-search');
  await page.getByRole('radio', { name: 'Stretch' }).tap();
  await captureState(page, 'journal-no-match');
});

test('overview with five years', async ({ page }) => {
  await openApp(page, { scenario: 'five-years', path: '/overview' });
  await page.getByRole('radio', { name: 'All time' }).tap();
  await expect(page.getByText(/^\d+,\d+ check-ins$/)).toBeVisible();
  await captureState(page, 'overview-five-years');

  await page.getByRole('heading', { name: 'Top streaks' }).hover();
  await page.mouse.wheel(0, 500);
  await captureState(page, 'overview-mosaic');
});
