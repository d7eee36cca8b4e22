import type { Page } from '@playwright/test';

import { createBlock, createCheckIn, getRows } from './devControls';
import { expect, getButton, openApp } from './fixtures';
import { getBlock } from './timetable';

export function openReminder(page: Page, occurrenceId: string) {
  return page.evaluate((id) => devControls.notifier.openNotification(id), occurrenceId);
}

/** Opens the Check-in of the first block of `taskName` on `date`, as a tapped reminder does. */
export async function openCheckIn(page: Page, taskName = 'Study', date = '2027-02-01') {
  const [occurrence] = await getRows(
    page,
    `SELECT BlockOccurrence.id FROM BlockOccurrence JOIN Task ON Task.id = taskId
     WHERE name = '${taskName}' AND date = '${date}' ORDER BY startMin`,
  );
  await openReminder(page, (occurrence as { id: string }).id);
}

/** Opens the app with one done block, and opens that block's Check-in Detail. */
export async function openDoneBlock(page: Page) {
  await openApp(page, { now: '2027-02-01T09:10' });
  await createBlock(page);
  await createCheckIn(page, 'Study', '2027-02-01');
  await getBlock(page, 'Study, 09:00 to 10:00, done').tap();
}

export function getReflectionField(page: Page) {
  return page.getByRole('textbox', { name: 'Reflection' });
}

export function getPhotoPreview(page: Page) {
  return page.getByRole('img', { name: 'Your photo' });
}

/** In a browser, onCameraReady fires before the video has a frame to capture. */
export async function waitForCameraFrame(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page) {
  await waitForCameraFrame(page);
  await getButton(page, 'Take photo').tap();
  await expect(getPhotoPreview(page)).toBeVisible();
}

export async function selectGalleryPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').tap();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export function listStoredFilePaths(page: Page) {
  return page.evaluate(() => [...devControls.fileStore.files.keys()]);
}

export function setDiskFull(page: Page, isDiskFull: boolean) {
  return page.evaluate((value) => devControls.fileStore.setDiskFull(value), isDiskFull);
}
