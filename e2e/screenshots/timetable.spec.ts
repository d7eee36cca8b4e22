import { captureState } from '../support/captureState';
import { createBlock, setClockTime, updateSettings } from '../support/devControls';
import { getButton, getToast, openApp, test } from '../support/fixtures';
import {
  CREATE_HOLD_MS,
  createPointer,
  getBlock,
  getBlockPoints,
  getHourPoint,
  moveByMinutes,
  openDayMenuItem,
} from '../support/timetable';

const WEDNESDAY_MORNING = { scenario: 'three-months', now: '2027-01-13T09:40' } as const;
const LONG_NAME = 'Comparative constitutional law revisions';

test('timetable with history', async ({ page }) => {
  await openApp(page, WEDNESDAY_MORNING);
  await updateSettings(page, { blockerEnabled: true, blockedAppTokens: ['video'] });
  await captureState(page, 'timetable');

  await getBlock(page, 'Inbox').tap();
  await captureState(page, 'timetable-selected');
  await getBlock(page, 'Thesis writing').tap();
  await updateSettings(page, { clockFormat: '12h' });
  await captureState(page, 'timetable-selected-open-12h');
  await getButton(page, 'Delete').tap();
  await captureState(page, 'timetable-delete-scope');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Previous day').tap();
  await captureState(page, 'timetable-past');
  await getButton(page, /^Calendar/).tap();
  await captureState(page, 'timetable-calendar');
});

test('empty timetable', async ({ page }) => {
  await openApp(page, { now: '2027-01-13T09:40' });
  await captureState(page, 'timetable-empty');
  await getButton(page, 'Previous day').tap();
  await captureState(page, 'timetable-empty-past');
});

test('drags', async ({ page }) => {
  await openApp(page);
  await createBlock(page);
  await createBlock(page, { taskName: 'Run', startMin: 420, endMin: 480 });
  const pointer = await createPointer(page);

  const start = await getHourPoint(page, '06:00');
  await pointer.press(start);
  await page.waitForTimeout(CREATE_HOLD_MS);
  await moveByMinutes(pointer, start, 45);
  await captureState(page, 'timetable-drag-create');
  await pointer.release();
  await getButton(page, 'Close').tap();

  await getBlock(page, 'Study').tap();
  const { body } = await getBlockPoints(getBlock(page, 'Study'));
  await pointer.press(body);
  await moveByMinutes(pointer, body, -90);
  await captureState(page, 'timetable-drag-overlap');
  await pointer.release();
  await getToast(page).waitFor();
  await captureState(page, 'timetable-toast');
});

test('a day of 96 blocks', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T23:05' });
  for (let startMin = 0; startMin < 1440; startMin += 15) {
    const taskName = startMin % 45 === 0 ? LONG_NAME : `Drill ${(startMin / 15) % 7}`;
    await createBlock(page, { taskName, startMin, endMin: startMin + 15 });
  }
  await captureState(page, 'timetable-96-blocks');
  await setClockTime(page, '2027-02-02T00:20');
  await captureState(page, 'timetable-late-check-in');
});

test('a long block', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T15:10' });
  await createBlock(page, { taskName: LONG_NAME, endMin: 1020 });
  await captureState(page, 'timetable-long-block');

  await setClockTime(page, '2027-02-02T08:00');
  await getButton(page, 'Previous day').tap();
  await getBlock(page, LONG_NAME).tap();
  await captureState(page, 'timetable-past-selected');
});

test('day menu', async ({ page }) => {
  await openApp(page, WEDNESDAY_MORNING);
  await createBlock(page, {
    taskName: LONG_NAME,
    date: '2027-01-13',
    startMin: 1350,
    endMin: 1410,
  });
  await getButton(page, 'Day menu').tap();
  await captureState(page, 'day-menu');

  await getButton(page, /^Running late/).tap();
  await captureState(page, 'day-running-late');
  await page.getByRole('radio', { name: '60 min' }).tap();
  await captureState(page, 'day-running-late-refused');
  await page.getByRole('switch', { name: 'Finish the day on time' }).tap();
  await captureState(page, 'day-running-late-fixed-end');
  await getButton(page, 'Close').tap();

  await openDayMenuItem(page, 'Copy day');
  await captureState(page, 'day-copy');
  await getButton(page, 'Close').tap();

  await openDayMenuItem(page, 'Days off');
  await page.getByRole('checkbox', { name: 'Wednesday 13 January' }).tap();
  await page.getByRole('checkbox', { name: 'Tuesday 19 January' }).tap();
  await captureState(page, 'day-off-range');
  await getButton(page, 'Take days off').tap();
  await getButton(page, 'Next day').tap();
  await captureState(page, 'day-off');
});
