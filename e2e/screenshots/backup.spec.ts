import { editBackupJson, removeFirstPhoto } from '@dev/testing/editArchive';
import { readFixture } from '@dev/testing/readFixture';
import type { Page } from '@playwright/test';
import set from 'lodash/set';

import { chooseBackup, downloadBackup, getDialog } from '../support/backupActions';
import { captureState } from '../support/captureState';
import { updateSettings } from '../support/devControls';
import { getButton, getToast, openApp, test } from '../support/fixtures';

const ARCHIVE = readFixture('backup.zip');

async function captureDialog(page: Page, title: string, name: string) {
  await getDialog(page, title).waitFor();
  await captureState(page, name);
}

function setArchiverPaused(page: Page, isPaused: boolean) {
  return page.evaluate((value) => devControls.archiver.setPaused(value), isPaused);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'three-months', now: '2027-02-08T08:00', path: '/settings' });
});

test('export', async ({ page }) => {
  await page.getByText(/^No account/).evaluate((element) => element.scrollIntoView());
  await captureState(page, 'backup-overdue');

  await page.evaluate(() => devControls.fileStore.setDiskFull(true));
  await getButton(page, /^Export backup/).tap();
  await captureDialog(page, 'Couldn’t export the backup', 'backup-export-failed');
  await getButton(page, 'Close').tap();
  await page.evaluate(() => devControls.fileStore.setDiskFull(false));

  await setArchiverPaused(page, true);
  await getButton(page, /^Export backup/).tap();
  await captureDialog(page, 'Preparing your backup', 'backup-export-progress');

  await setArchiverPaused(page, false);
  await getToast(page).waitFor();
  await captureState(page, 'backup-exported');
});

test('import', async ({ page }) => {
  await updateSettings(page, { clockFormat: '12h' });
  await setArchiverPaused(page, true);
  await chooseBackup(page, removeFirstPhoto(ARCHIVE));
  await captureDialog(page, 'Checking the backup', 'backup-import-progress');

  await setArchiverPaused(page, false);
  await captureDialog(page, 'Replace your data?', 'backup-import-confirmation');

  await getButton(page, 'Replace all data').tap();
  await captureDialog(page, 'Backup imported', 'backup-imported');
});

test('refused files', async ({ page }) => {
  const archives = {
    truncated: ARCHIVE.slice(0, 5000),
    newer: editBackupJson(ARCHIVE, (backup) => set(backup, 'schemaVersion', 2)),
    row: editBackupJson(ARCHIVE, (backup) => set(backup, 'tables.BlockOccurrence[11].taskId', 'x')),
  };
  for (const [name, archive] of Object.entries(archives)) {
    await chooseBackup(page, archive);
    await captureDialog(page, 'Couldn’t import that file', `backup-refused-${name}`);
    await getButton(page, 'Close').tap();
  }
});

test('delete all data', async ({ page }) => {
  await getButton(page, 'Delete all data').tap();
  await captureDialog(page, 'Delete all data?', 'backup-delete');

  await downloadBackup(page, 'Export a backup first');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureDialog(page, 'Delete all data?', 'backup-delete-confirmed');

  // A deletion that never settles keeps the progress dialog open.
  await page.evaluate(() => {
    devControls.fileStore.deleteFile = () => new Promise(() => undefined);
  });
  await getButton(page, 'Delete everything').tap();
  await captureDialog(page, 'Deleting all data', 'backup-delete-progress');
});
