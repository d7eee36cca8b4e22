import { createBlock, setClockTime } from '../support/devControls';
import { expect, getButton, getToast, openApp, openTab, test } from '../support/fixtures';
import { createPointer, dragByMinutes, getBlock, getBlockPoints } from '../support/timetable';

const LONG_PRESS_HOLD_MS = 900;

test.beforeEach(({ page }) => openApp(page));

test('moves a selected block that is held first, without opening the editor', async ({ page }) => {
  await createBlock(page);
  await getBlock(page, 'Study').tap();
  const { body } = await getBlockPoints(getBlock(page, 'Study'));

  await dragByMinutes(await createPointer(page), body, 30, LONG_PRESS_HOLD_MS);

  await expect(getBlock(page, 'Study, 09:30 to 10:30')).toBeVisible();
});

test('opens the editor when a long press on a selected block is released', async ({ page }) => {
  await createBlock(page);
  await getBlock(page, 'Study').tap();
  const { body } = await getBlockPoints(getBlock(page, 'Study'));

  await dragByMinutes(await createPointer(page), body, 0, LONG_PRESS_HOLD_MS);

  await expect(page.getByRole('heading', { name: 'Edit block' })).toBeVisible();
});

test('explains why a selected block of an earlier date cannot move', async ({ page }) => {
  await createBlock(page);
  await setClockTime(page, '2027-02-02T08:00');
  await getButton(page, 'Previous day').tap();
  await getBlock(page, 'Study').tap();
  const { body } = await getBlockPoints(getBlock(page, 'Study'));

  await dragByMinutes(await createPointer(page), body, 30);

  await expect(getToast(page)).toContainText('Earlier days are a record');
});

test('keeps the badge of a long running block in view', async ({ page }) => {
  await createBlock(page, { endMin: 1080 });

  await setClockTime(page, '2027-02-01T16:00');

  await expect(page.getByRole('img', { name: 'Now, 16:00' })).toBeInViewport();
  await expect(getButton(page, 'Check in to Study')).toBeInViewport({ ratio: 1 });
});

test('returns to today when the day changes', async ({ page }) => {
  await getButton(page, 'Next day').tap();

  await setClockTime(page, '2027-03-08T08:00');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('returns to today when its tab is pressed again', async ({ page }) => {
  await getButton(page, 'Next day').tap();

  await openTab(page, 'Timetable');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
