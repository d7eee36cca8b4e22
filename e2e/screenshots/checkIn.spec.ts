import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { captureState } from '../support/captureState';
import {
  getPhotoPreview,
  getReflectionField,
  openCheckIn,
  openReminder,
  selectGalleryPhoto,
  setDiskFull,
} from '../support/checkIn';
import { createBlock, createCheckIn, setClockTime, updateSettings } from '../support/devControls';
import { expect, getButton, getToast, openApp, test } from '../support/fixtures';

const LONG_NAME = 'Monday woodwork and marquetry workshop 2';
const LONG_REFLECTION = 'Planed the lid, then glued and clamped it. '.repeat(7).slice(0, 280);

function openHistory(page: Page) {
  return openApp(page, { scenario: 'three-months', now: '2027-02-01T09:05' });
}

async function selectSamplePhoto(page: Page, width: number, height: number) {
  const bytes = await page.evaluate(() => [
    ...([...devControls.fileStore.files.values()][0] ?? []),
  ]);
  await selectGalleryPhoto(page, await sharp(Buffer.from(bytes)).resize(width, height).toBuffer());
  await expect(getPhotoPreview(page)).toBeVisible();
}

async function openDetail(page: Page, taskName: string) {
  await openCheckIn(page, taskName);
  await getButton(page, 'See check-in').tap();
  await expect(getButton(page, 'See this day')).toBeVisible();
}

test('check-in form', async ({ page }) => {
  await openHistory(page);
  await openCheckIn(page, 'Thesis writing');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureState(page, 'check-in-camera');

  await getButton(page, 'Save check-in').tap();
  await captureState(page, 'check-in-errors');

  await selectSamplePhoto(page, 600, 800);
  await getReflectionField(page).fill('Took the laptop outside. Methods section first.');
  await captureState(page, 'check-in-photo');

  await page.getByRole('switch', { name: 'Square' }).tap();
  await captureState(page, 'check-in-square');

  await setDiskFull(page, true);
  await getButton(page, 'Save check-in').tap();
  await expect(getToast(page)).toBeVisible();
  await captureState(page, 'check-in-disk-full');

  await setClockTime(page, '2027-02-01T11:31');
  await openCheckIn(page, 'Spanish');
  await selectSamplePhoto(page, 800, 600);
  await captureState(page, 'check-in-mend-hint');
});

test('check-in with the longest texts', async ({ page }) => {
  await openHistory(page);
  await updateSettings(page, { clockFormat: '12h' });
  await createBlock(page, { taskName: LONG_NAME, startMin: 1365, endMin: 1425 });
  await setClockTime(page, '2027-02-02T00:10');
  await openCheckIn(page, LONG_NAME);
  await selectSamplePhoto(page, 600, 800);
  await getReflectionField(page).fill(`${LONG_REFLECTION} ok`);
  await setClockTime(page, '2027-02-02T00:46');
  await captureState(page, 'check-in-long-closed');

  await setClockTime(page, '2027-02-02T00:10');
  await getReflectionField(page).fill(LONG_REFLECTION);
  await getButton(page, 'Save check-in').tap();
  await expect(getToast(page)).toBeVisible();
  await openDetail(page, LONG_NAME);
  await expect(getToast(page)).toBeHidden();
  await captureState(page, 'check-in-detail-long');
});

test('check-in unavailable', async ({ page }) => {
  await openHistory(page);
  await setClockTime(page, '2027-02-01T10:00');
  const taskNames = { pending: 'Read', closed: 'Inbox', break: 'Break', done: 'Morning run' };
  for (const [stateName, taskName] of Object.entries(taskNames)) {
    await openCheckIn(page, taskName);
    await captureState(page, `check-in-${stateName}`);
    await getButton(page, 'Close').tap();
  }
  await openReminder(page, 'unknown');
  await captureState(page, 'check-in-deleted');
});

test('check-in detail', async ({ page }) => {
  await openApp(page, {
    scenario: 'three-months',
    now: '2027-02-01T09:05',
    path: '/check-in-detail/unknown',
  });
  await captureState(page, 'check-in-detail-deleted');

  await openDetail(page, 'Morning run');
  await captureState(page, 'check-in-detail');
  await getButton(page, 'Back').tap();

  await page.evaluate(() => devControls.fileStore.files.clear());
  await openDetail(page, 'Morning run');
  await captureState(page, 'check-in-detail-missing-file');

  await createCheckIn(
    page,
    'Thesis writing',
    '2027-02-01',
    'No camera today, but four hundred words.',
  );
  await openDetail(page, 'Thesis writing');
  await captureState(page, 'check-in-detail-text-only');
});

test('check-in without a camera', async ({ page }) => {
  await openHistory(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('no video input'));
  });
  await openCheckIn(page, 'Thesis writing');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'check-in-no-camera');

  await selectGalleryPhoto(page, Buffer.from('not an image'));
  await expect(getToast(page)).toContainText('couldn’t be read');
  await captureState(page, 'check-in-unreadable-photo');
});

test('check-in before the camera prompt', async ({ page, context }) => {
  await context.clearPermissions();
  await openHistory(page);
  await openCheckIn(page, 'Thesis writing');
  await captureState(page, 'check-in-undetermined');
});

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('check-in', async ({ page }) => {
    await openHistory(page);
    await openCheckIn(page, 'Thesis writing');
    await expect(getButton(page, 'Save without a photo')).toBeVisible();
    await captureState(page, 'check-in-denied');

    await getReflectionField(page).fill('Methods section first.');
    await getButton(page, 'Close').tap();
    await captureState(page, 'check-in-discard');
  });
});
