import { createBlock } from '../support/devControls';
import { expect, getButton, getToast, openApp, openTab, test } from '../support/fixtures';
import { getBlock, openDayMenuItem, saveWithName, selectTime } from '../support/timetable';

test.beforeEach(({ page }) => openApp(page));

test('undoes the deletion of a series', async ({ page }) => {
  await createBlock(page, { recurrence: 'daily' });
  await getBlock(page, 'Study').tap();
  await getButton(page, 'Edit').tap();
  await page.getByRole('heading', { name: 'Edit block' }).waitFor();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'This and future').tap();
  await expect(page.getByText('Drag to create your first block')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getBlock(page, 'Study, 09:00 to 10:00, planned, repeats')).toBeVisible();
});

test('shifts the remaining blocks in four taps', async ({ page }) => {
  await createBlock(page);

  await openDayMenuItem(page, 'Running late');
  await page.getByRole('radio', { name: '30 min' }).tap();
  await getButton(page, 'Move 1 block').tap();

  await expect(getBlock(page, 'Study, 09:30 to 10:30')).toBeVisible();
});

test('shifts the other blocks when the last one ends at midnight', async ({ page }) => {
  await createBlock(page);
  await createBlock(page, { taskName: 'Sleep', kind: 'break', startMin: 1380, endMin: 1440 });

  await openDayMenuItem(page, 'Running late');
  await page.getByRole('switch', { name: 'Finish the day on time' }).tap();
  await getButton(page, 'Move 1 block').tap();

  await expect(getBlock(page, 'Study, 09:15 to 10:15')).toBeVisible();
});

test('does not offer the copied date as a target', async ({ page }) => {
  await createBlock(page);

  await openDayMenuItem(page, 'Copy day');

  await expect(page.getByRole('checkbox', { name: 'Monday 1 February' })).toBeDisabled();
});

test('copies today to tomorrow in three taps', async ({ page }) => {
  await createBlock(page);

  await openDayMenuItem(page, 'Copy day');
  await getButton(page, 'Copy to 1 day').tap();

  await expect(getToast(page)).toContainText('Copied 1 block.');
  await getButton(page, 'Next day').tap();
  await expect(getBlock(page, 'Study, 09:00 to 10:00')).toBeVisible();
});

test('duplicates the selected block into the next free slot', async ({ page }) => {
  await createBlock(page);
  await getBlock(page, 'Study').tap();

  await getButton(page, 'Duplicate').tap();

  await expect(getBlock(page, 'Study, 10:00 to 11:00')).toBeVisible();
});

test('restores the blocks of days off', async ({ page }) => {
  await createBlock(page, { recurrence: 'daily' });
  await openDayMenuItem(page, 'Days off');
  await page.getByRole('checkbox', { name: 'Monday 1 February' }).tap();
  await page.getByRole('checkbox', { name: 'Wednesday 3 February' }).tap();
  await getButton(page, 'Take days off').tap();
  await expect(page.getByRole('heading', { name: 'Day off' })).toBeVisible();
  await expect(getBlock(page, 'Study')).toBeHidden();

  await getButton(page, 'Restore all 3 days').tap();

  await expect(getBlock(page, 'Study, 09:00 to 10:00')).toBeVisible();
});

test.describe('an overnight block', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Add block').tap();
    await selectTime(page, 'Start time', '22:00');
    await selectTime(page, 'End time', '06:00');
    await saveWithName(page, 'Night shift');
    await getButton(page, 'Save two blocks').tap();
  });

  test('is saved as two blocks', async ({ page }) => {
    await expect(getBlock(page, 'Night shift, 22:00 to 24:00')).toBeInViewport();
    await getButton(page, 'Next day').tap();
    await expect(getBlock(page, 'Night shift, 00:00 to 06:00')).toBeInViewport();
  });

  test('is edited as one block', async ({ page }) => {
    await getBlock(page, 'Night shift').tap();
    await getButton(page, 'Edit').tap();

    await selectTime(page, 'End time', '07:00');
    await getButton(page, 'Save').tap();

    await getButton(page, 'Next day').tap();
    await expect(getBlock(page, 'Night shift, 00:00 to 07:00')).toBeVisible();
  });
});

test('shows times in the 12-hour format after the setting changes', async ({ page }) => {
  await createBlock(page, { startMin: 690, endMin: 780 });
  await openTab(page, 'Settings');

  await getButton(page, 'Clock, 24-hour').tap();
  await page.getByRole('radio', { name: '12-hour' }).tap();

  await openTab(page, 'Timetable');
  await expect(getBlock(page, 'Study, 11:30 am to 1:00 pm')).toBeVisible();
});
