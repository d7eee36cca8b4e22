import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  getPhotoPreview,
  getReflectionField,
  listStoredFilePaths,
  openCheckIn,
  selectGalleryPhoto,
  setDiskFull,
  takePhoto,
} from '../support/checkIn';
import { createBlock, getRows, pinGoal } from '../support/devControls';
import { expect, getButton, getToast, openApp, openTab, test } from '../support/fixtures';

const REFLECTION = 'Two pages of notes.';
const EXIF_ROTATE_90 = 6;

/** Returns a JPEG that displays at 1800 × 2400 and records where it was taken. */
function createGeotaggedPhoto() {
  return sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: EXIF_ROTATE_90 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Returns the properties of the stored photo, then those of its thumbnail. */
async function listStoredImages(page: Page) {
  const files = await page.evaluate(() =>
    [...devControls.fileStore.files.values()].map((bytes) => [...bytes]),
  );
  const images = await Promise.all(files.map((bytes) => sharp(Buffer.from(bytes)).metadata()));
  return images.map(({ width, height, exif }) => ({ width, height, hasExif: exif !== undefined }));
}

async function saveCheckIn(page: Page, buttonName = 'Save check-in') {
  await getButton(page, buttonName).tap();
  await expect(getToast(page)).toContainText('Checked in.');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-02-01T09:05' });
  await createBlock(page);
  await openCheckIn(page);
  await getReflectionField(page).fill(REFLECTION);
});

test('shows a camera check-in on its block, in its goal and in the mosaic', async ({ page }) => {
  await pinGoal(page, 'Study');

  await takePhoto(page);
  await saveCheckIn(page);

  await expect(getButton(page, /^Study, 09:00 to 10:00, done/)).toBeVisible();
  await openTab(page, 'Goals');
  await getButton(page, /^Study, 1 day streak/).tap();
  await expect(getButton(page, new RegExp(REFLECTION))).toBeVisible();
  await getButton(page, 'Back').tap();
  await openTab(page, 'Overview');
  await getButton(page, /^Check-in, Study/).tap();
  await expect(page.getByRole('img', { name: 'Photo of Study' })).toBeVisible();
});

test('stores a gallery photo upright at 1600 px with a thumbnail and no EXIF', async ({ page }) => {
  await selectGalleryPhoto(page, await createGeotaggedPhoto());
  await expect(getPhotoPreview(page)).toBeVisible();

  await saveCheckIn(page);

  expect(await listStoredImages(page)).toEqual([
    { width: 1200, height: 1600, hasExif: false },
    { width: 320, height: 320, hasExif: false },
  ]);
});

test('keeps the form for another attempt when the disk is full', async ({ page }) => {
  await takePhoto(page);
  await setDiskFull(page, true);

  await getButton(page, 'Save check-in').tap();

  await expect(getToast(page)).toContainText('storage is full');
  expect(await getRows(page, 'SELECT id FROM CheckIn')).toEqual([]);
  expect(await listStoredFilePaths(page)).toEqual([]);

  await setDiskFull(page, false);
  await saveCheckIn(page);

  expect(await getRows(page, 'SELECT reflection FROM CheckIn')).toEqual([
    { reflection: REFLECTION },
  ]);
});

test('saves one check-in and navigates once on a double tap', async ({ page }) => {
  await takePhoto(page);

  await getButton(page, 'Save check-in').dblclick();

  await expect(getToast(page)).toContainText('Checked in.');
  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  expect(await getRows(page, 'SELECT id FROM CheckIn')).toHaveLength(1);
  expect(await listStoredFilePaths(page)).toHaveLength(2);
});

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('saves a check-in without a photo', async ({ page }) => {
    await saveCheckIn(page, 'Save without a photo');

    expect(await getRows(page, 'SELECT photoPath FROM CheckIn')).toEqual([{ photoPath: null }]);
  });
});
