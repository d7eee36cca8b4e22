import type { Locator } from '@playwright/test';

import { getReflectionField, takePhoto, waitForCameraFrame } from '../support/checkIn';
import { createBlock, createCheckIn, setClockTime } from '../support/devControls';
import { expect, getButton, openApp, openTab, test } from '../support/fixtures';
import {
  CREATE_HOLD_MS,
  createPointer,
  dragByMinutes,
  getBlock,
  getHourPoint,
  saveWithName,
} from '../support/timetable';

test('keeps a recurring block and its photo check-in from first launch across a restart', async ({
  page,
}) => {
  const firstLaunch = { scenario: null, now: '2027-02-01T09:10' };
  await openApp(page, firstLaunch);
  await getButton(page, 'Skip').tap();
  await getButton(page, 'Turn on reminders').tap();
  await page.getByText('Drag to create your first block').waitFor();
  await dragByMinutes(
    await createPointer(page),
    await getHourPoint(page, '09:00'),
    60,
    CREATE_HOLD_MS,
  );
  await page.getByRole('radio', { name: 'Daily' }).tap();
  await saveWithName(page, 'Study');
  await getButton(page, 'Check in to Study').tap();
  await takePhoto(page);
  await getReflectionField(page).fill('Chapter one.');
  await getButton(page, 'Save check-in').tap();
  await getBlock(page, 'Study, 09:00 to 10:00, done').waitFor();

  await openApp(page, firstLaunch);
  await getBlock(page, 'Study, 09:00 to 10:00, done, repeats').tap();

  await expect(page.getByText('Chapter one.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of Study' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('plans, checks in and picks a reward while offline', async ({ page, context }) => {
  await openApp(page, { now: '2027-02-01T07:40' });
  // A phone has the item art in its bundle; the preview loads it on demand from its own server.
  await page.route('/assets/**', (route) =>
    route.fulfill({ path: `dev/dist${new URL(route.request().url()).pathname}` }),
  );
  await context.setOffline(true);
  await createBlock(page, { taskName: 'Run', startMin: 420, endMin: 450 });
  await createBlock(page, { taskName: 'Stretch', startMin: 450, endMin: 465 });
  await createBlock(page, { taskName: 'Work', startMin: 720, endMin: 1140 });
  await createCheckIn(page, 'Run', '2027-02-01');
  await createCheckIn(page, 'Stretch', '2027-02-01');

  await dragByMinutes(
    await createPointer(page),
    await getHourPoint(page, '09:00'),
    60,
    CREATE_HOLD_MS,
  );
  await saveWithName(page, 'Study');
  await getBlock(page, 'Study, 09:00 to 10:00').waitFor();
  await setClockTime(page, '2027-02-01T09:05');
  await getButton(page, 'Check in to Study').tap();
  await takePhoto(page);
  await getReflectionField(page).fill('Offline.');
  await getButton(page, 'Save check-in').tap();
  await getButton(page, 'Challenges').tap();
  await getButton(page, 'Box 2').tap();
  await getButton(page, 'Skip').tap();
  await getButton(page, 'See collection').tap();

  await expect(page.getByText('1 of 60', { exact: true })).toBeVisible();
  await openTab(page, 'Overview');
  await expect(getButton(page, /^Check-in, Study/)).toBeVisible();
});

test('goes from planning to a reward with named controls and the keyboard alone', async ({
  page,
}) => {
  function activateControl(control: Locator) {
    return control.press('Enter');
  }

  await openApp(page, { now: '2027-02-01T07:30' });
  for (const [taskName, startText, endText] of [
    ['Run', '07:00', '07:15'],
    ['Stretch', '07:15', '07:30'],
    ['Work', '07:30', '15:00'],
  ]) {
    await activateControl(getButton(page, 'Add block'));
    await page.getByRole('textbox', { name: 'Task name' }).fill(taskName);
    await activateControl(getButton(page, /^Start time/));
    await activateControl(page.getByRole('radio', { name: startText }));
    await activateControl(getButton(page, /^End time/));
    await activateControl(page.getByRole('radio', { name: endText }));
    await activateControl(getButton(page, 'Save'));

    await activateControl(getButton(page, `Check in to ${taskName}`));
    await waitForCameraFrame(page);
    await activateControl(getButton(page, 'Take photo'));
    await getButton(page, 'Retake').waitFor();
    await getReflectionField(page).fill('Done.');
    await activateControl(getButton(page, 'Save check-in'));
  }
  await activateControl(getButton(page, /^Challenges, 3 of 3/));
  await activateControl(getButton(page, 'Box 1'));
  await activateControl(getButton(page, 'Skip'));

  await expect(page.getByText('First obtained')).toBeVisible();
});
