import { readFixture } from '@dev/testing/readFixture';
import type { Page } from '@playwright/test';

import { TABLE_COLUMNS } from '@/database/tables';

import { chooseBackup, downloadBackup, getDialog } from '../support/backupActions';
import { getRows, updateSettings } from '../support/devControls';
import { expect, getButton, openApp, openTab, test } from '../support/fixtures';

/** Returns every row, and a checksum of each file by its path inside the photo directory. */
async function readStoredData(page: Page) {
  const tableNames = Object.keys(TABLE_COLUMNS).filter((name) => name !== 'Metadata');
  const tables = await Promise.all(
    tableNames.map((name) => getRows(page, `SELECT * FROM ${name}`)),
  );
  const files = await page.evaluate(() =>
    [...devControls.fileStore.files].map(([path, bytes]) => [
      path.replace(/.*photos\//, ''),
      bytes.reduce((checksum, byte) => (checksum * 31 + byte) | 0, 0),
    ]),
  );
  return { tables, files: Object.fromEntries(files) };
}

async function skipOnboardingToSettings(page: Page) {
  await getButton(page, 'Skip').tap();
  await getButton(page, 'Not now').tap();
  await openTab(page, 'Settings');
}

async function confirmImport(page: Page) {
  await getButton(page, 'Replace all data').tap();
  await getButton(page, 'Done').tap();
}

test('restores the same rows, photos and Settings after deleting all data', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/settings' });
  await updateSettings(page, { weekStart: 0 });
  const expectedData = await readStoredData(page);

  await getButton(page, 'Delete all data').tap();
  const archive = await downloadBackup(page, 'Export a backup first');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').tap();
  await skipOnboardingToSettings(page);
  expect(await getRows(page, 'SELECT * FROM Task')).toEqual([]);
  await chooseBackup(page, archive, 'Goldseam backup.ZIP');
  await confirmImport(page);

  expect(await readStoredData(page)).toEqual(expectedData);
  await expect(getButton(page, 'Week starts on, Sunday')).toBeVisible();
});

test('keeps an imported backup across a restart', async ({ page }) => {
  await openApp(page, { scenario: null, now: '2027-02-07T08:00' });
  await skipOnboardingToSettings(page);
  await chooseBackup(page, readFixture('backup.zip'));
  await confirmImport(page);
  const expectedData = await readStoredData(page);

  await openApp(page, { scenario: null, now: '2027-02-07T08:00', path: '/settings' });

  expect(await readStoredData(page)).toEqual(expectedData);
  await expect(getButton(page, 'Export backup, 3 days ago')).toBeVisible();
});

test('refuses a truncated file with its cause', async ({ page }) => {
  await openApp(page, { path: '/settings' });

  await chooseBackup(page, readFixture('backup.zip').slice(0, 5000));

  await expect(getDialog(page, 'Couldn’t import that file')).toContainText('damaged, incomplete');
});
