import { openDoneBlock } from '../support/checkIn';
import { createBlock, getRows } from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';
import {
  getBlock,
  getBox,
  saveWithName,
  selectCalendarDate,
  selectTime,
} from '../support/timetable';

test('shows a weekday series on Monday and not on Saturday', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add block').tap();
  await page.getByRole('radio', { name: 'Weekdays' }).tap();
  await saveWithName(page, 'Run');

  await selectCalendarDate(page, 'Saturday 6 February');
  await expect(page.getByText('Drag to create your first block')).toBeVisible();
  await selectCalendarDate(page, 'Monday 8 February');
  await expect(getBlock(page, 'Run, 08:00 to 09:00, planned')).toBeVisible();
});

test('applies "This day only" to one date of a series', async ({ page }) => {
  await openApp(page);
  await createBlock(page, { recurrence: 'daily' });
  await getBlock(page, 'Study').tap();
  await getButton(page, 'Edit').tap();

  await selectTime(page, 'End time', '18:00');
  await getButton(page, 'Save').tap();
  await getButton(page, 'This day only').tap();

  await expect(getBlock(page, 'Study, 09:00 to 18:00')).toBeVisible();
  await getButton(page, 'Next day').tap();
  await expect(getBlock(page, 'Study, 09:00 to 10:00')).toBeVisible();
});

test('offers to skip the dates on which a series overlaps single blocks', async ({ page }) => {
  await openApp(page);
  await createBlock(page, { date: '2027-03-10', startMin: 510, endMin: 570 });
  await getButton(page, 'Add block').tap();
  await page.getByRole('radio', { name: 'Daily' }).tap();
  await saveWithName(page, 'Run');

  await expect(page.getByRole('dialog')).toContainText('Wed 10 Mar');
  await getButton(page, 'Skip those days').tap();

  await expect(getBlock(page, 'Run, 08:00 to 09:00')).toBeVisible();
});

test('saves one row and navigates once on a double tap', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add block').tap();
  await page.getByRole('textbox', { name: 'Task name' }).fill('Study');

  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getBlock(page, 'Study')).toBeVisible();
  expect(await getRows(page, 'SELECT id FROM BlockOccurrence')).toHaveLength(1);
});

test('stays on the Timetable when a second tap on Save reaches the tab bar', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await getButton(page, 'Add block').tap();
  await page.getByRole('textbox', { name: 'Task name' }).fill('Study');
  const { x, y, width, height } = await getBox(getButton(page, 'Save'));
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.getByRole('tablist').waitFor();
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.resume();
  await expect(getBlock(page, 'Study')).toBeVisible();
});

test('offers no name or time field for a done single block', async ({ page }) => {
  await openDoneBlock(page);

  await getButton(page, 'Edit block').tap();

  await getButton(page, 'Save').waitFor();
  await expect(page.getByRole('textbox').or(getButton(page, /^Start time/))).toHaveCount(0);
});

test('asks before discarding a changed form', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add block').tap();
  await page.getByRole('textbox', { name: 'Task name' }).fill('Study');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Discard').tap();

  await expect(page.getByText('Drag to create your first block')).toBeVisible();
});
