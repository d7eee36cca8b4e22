import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

/** Taps the button that exports, and returns the downloaded zip. */
export async function downloadBackup(page: Page, buttonName: string | RegExp = /^Export backup/) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  return new Uint8Array(readFileSync(await (await download).path()));
}

export async function chooseBackup(page: Page, archive: Uint8Array, name = 'backup.zip') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import backup').tap();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(archive) });
}

export function getDialog(page: Page, title: string) {
  return page.getByRole('dialog', { name: title });
}
