// The app logs each startup failure, which the project's own `test` would count as a violation.
import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { getRows } from '../support/devControls';
import { getButton, openApp } from '../support/fixtures';

const SQL_BY_FAILURE = {
  'newer-version': 'PRAGMA user_version = 999',
  'open-failure': 'DROP TABLE Metadata',
};

for (const [name, sql] of Object.entries(SQL_BY_FAILURE)) {
  test(name, async ({ page }) => {
    await openApp(page, { scenario: null });
    await getRows(page, sql);

    await page.reload();

    await getButton(page, 'Try again').waitFor();
    await captureState(page, `startup-${name}`);
  });
}
