import { setClockTime } from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { getBlock, saveWithName } from '../support/timetable';

test('saves a new block on the new day when midnight passes in the editor', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T23:50' });
  await getButton(page, 'Add block').tap();
  await getButton(page, 'Save').waitFor();

  await setClockTime(page, '2027-02-02T00:01');
  await saveWithName(page, 'Study');

  await expect(getBlock(page, 'Study, 23:45 to 24:00, planned')).toBeVisible();
});

test('offers the first date of a series that starts later', async ({ page }) => {
  await openApp(page, { now: '2027-02-06T08:00' });
  await getButton(page, 'Add block').tap();
  await page.getByRole('radio', { name: 'Weekdays' }).tap();
  await saveWithName(page, 'Study');

  await getButton(page, 'View').tap();

  await expect(getButton(page, 'Calendar, Monday 8 February')).toBeVisible();
});

test('ignores malformed link parameters', async ({ page }) => {
  await page.goto('/block-editor?scenario=empty&date=0001-01-01&taskName=a&taskName=b&startMin=x');

  await saveWithName(page, 'Study');

  await expect(getBlock(page, 'Study')).toBeVisible();
});
