import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  checkInAtStart,
  createBlock,
  deleteTaskBlock,
  getBlock,
  listBlockSummaries,
  setClockTime,
} from '@dev/testing/scheduleHelpers';

import { cancelDateRange } from './cancelDateRange';
import type { UndoableChange } from './common/runUndoableChange';
import { copyOccurrences } from './copyOccurrences';
import { duplicateOccurrence } from './duplicateOccurrence';
import { restoreDateRange } from './restoreDateRange';
import { shiftRemainingOccurrences } from './shiftRemainingOccurrences';
import { undoScheduleChange } from './undoScheduleChange';

const TODAY = '2027-02-01';
const TOMORROW = '2027-02-02';
const ORIGINAL_PLAN = ['Study 09:00–10:00', 'Read 10:30–11:00'];
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createBlock(services, { recurrence: 'daily' });
  await createBlock(services, { taskName: 'Read', startMin: 630, endMin: 660 });
});

describe('shiftRemainingOccurrences', () => {
  it('moves a running block and a later one', async () => {
    await setClockTime(services, `${TODAY}T09:20`);

    await shiftRemainingOccurrences(services, { shiftMinutes: 60 });

    expect(await listBlockSummaries(services, TODAY)).toEqual([
      'Study 10:00–11:00',
      'Read 11:30–12:00',
    ]);
  });

  it('does not move an ended block', async () => {
    await setClockTime(services, `${TODAY}T10:00`);

    await shiftRemainingOccurrences(services, { shiftMinutes: 15 });

    expect(await listBlockSummaries(services, TODAY)).toEqual([
      'Study 09:00–10:00',
      'Read 10:45–11:15',
    ]);
  });

  it('does not change the other dates of a series', async () => {
    await shiftRemainingOccurrences(services, { shiftMinutes: 30 });

    expect(await listBlockSummaries(services, TOMORROW)).toEqual(['Study 09:00–10:00']);
  });

  it('moves nothing and names the block that would pass midnight', async () => {
    await createBlock(services, { taskName: 'Film', startMin: 1320, endMin: 1425 });

    await expect(shiftRemainingOccurrences(services, { shiftMinutes: 30 })).rejects.toMatchObject({
      detail: { code: 'shift_passes_midnight', taskName: 'Film' },
    });
    expect(await listBlockSummaries(services, TODAY)).toEqual([
      ...ORIGINAL_PLAN,
      'Film 22:00–23:45',
    ]);
  });

  it('names the block that would overlap a done block', async () => {
    await checkInAtStart(services, 'Read', TODAY);
    await setClockTime(services, `${TODAY}T08:00`);

    await expect(shiftRemainingOccurrences(services, { shiftMinutes: 60 })).rejects.toMatchObject({
      detail: { code: 'shift_overlaps_done', taskName: 'Study', doneTaskName: 'Read' },
    });
  });
});

describe('shiftRemainingOccurrences with isLastEndFixed', () => {
  const request = { shiftMinutes: 60, isLastEndFixed: true };

  beforeEach(() => createBlock(services, { taskName: 'Sleep', startMin: 1380, endMin: 1440 }));

  it('does not move the last block when its time stays free', async () => {
    await shiftRemainingOccurrences(services, request);

    expect(await listBlockSummaries(services, TODAY)).toEqual([
      'Study 10:00–11:00',
      'Read 11:30–12:00',
      'Sleep 23:00–24:00',
    ]);
  });

  it('shortens the last block by the time that the previous one needs', async () => {
    await createBlock(services, { taskName: 'Film', startMin: 1260, endMin: 1335 });

    await shiftRemainingOccurrences(services, request);

    expect((await listBlockSummaries(services, TODAY)).slice(2)).toEqual([
      'Film 22:00–23:15',
      'Sleep 23:15–24:00',
    ]);
  });

  it('names the last block when no time would remain for it', async () => {
    await createBlock(services, { taskName: 'Film', startMin: 1260, endMin: 1380 });

    await expect(shiftRemainingOccurrences(services, request)).rejects.toMatchObject({
      detail: { code: 'shift_passes_midnight', taskName: 'Sleep' },
    });
  });
});

describe('copyOccurrences', () => {
  it('skips and counts the copies that would overlap', async () => {
    const result = await copyOccurrences(services, {
      sourceDate: TODAY,
      targetDates: [TOMORROW, '2027-06-01'],
    });

    expect(result).toMatchObject({ copiedCount: 2, skippedCount: 2 });
    expect(await listBlockSummaries(services, '2027-06-01')).toEqual(ORIGINAL_PLAN);
  });

  it('copies a done, recurring block as a planned, single one', async () => {
    await createBlock(services, {
      taskName: 'Run',
      startMin: 420,
      endMin: 480,
      recurrence: 'weekdays',
    });
    await checkInAtStart(services, 'Run', TODAY);

    await copyOccurrences(services, { sourceDate: TODAY, targetDates: ['2027-02-06'] });

    expect(await getBlock(services, 'Run', '2027-02-06')).toMatchObject({
      status: 'planned',
      isRecurring: false,
    });
  });

  it('skips a day off', async () => {
    await cancelDateRange(services, { startDate: TOMORROW, endDate: TOMORROW });

    const result = await copyOccurrences(services, { sourceDate: TODAY, targetDates: [TOMORROW] });

    expect(result).toMatchObject({ copiedCount: 0, skippedCount: 2 });
  });
});

describe('duplicateOccurrence', () => {
  it('skips a gap that is too short', async () => {
    await duplicateOccurrence(services, (await getBlock(services, 'Study', TODAY)).id);

    expect(await listBlockSummaries(services, TODAY)).toEqual([
      ...ORIGINAL_PLAN,
      'Study 11:00–12:00',
    ]);
  });

  it('refuses when no gap remains after the current time', async () => {
    await setClockTime(services, `${TODAY}T23:20`);
    const { id } = await getBlock(services, 'Study', TODAY);

    await expect(duplicateOccurrence(services, id)).rejects.toMatchObject({
      detail: { code: 'no_free_slot' },
    });
  });
});

describe('cancelDateRange', () => {
  const range = { startDate: TOMORROW, endDate: '2027-03-01' };

  it.each([TOMORROW, '2027-03-01'])('clears %s', async (date) => {
    await cancelDateRange(services, range);

    expect(await listBlockSummaries(services, date)).toEqual([]);
  });

  it('preserves the streak across the range', async () => {
    await checkInAtStart(services, 'Study', TODAY);
    await cancelDateRange(services, range);

    expect(await checkInAtStart(services, 'Study', '2027-03-02')).toMatchObject({
      streakLength: 2,
      mendedDate: null,
    });
  });

  it('keeps a done block on the timetable', async () => {
    await checkInAtStart(services, 'Study', TODAY);

    await cancelDateRange(services, { startDate: TODAY, endDate: TODAY });

    expect(await listBlockSummaries(services, TODAY)).toEqual(['Study 09:00–10:00']);
  });

  it('also clears a series that is created later', async () => {
    await cancelDateRange(services, range);

    await createBlock(services, {
      taskName: 'Run',
      startMin: 420,
      endMin: 480,
      recurrence: 'daily',
    });

    expect(await listBlockSummaries(services, TOMORROW)).toEqual([]);
  });

  it('refuses a range that starts before today', async () => {
    await expect(
      cancelDateRange(services, { ...range, startDate: '2027-01-31' }),
    ).rejects.toMatchObject({
      detail: { code: 'past_date' },
    });
  });

  it('restores the cleared blocks and not those deleted earlier', async () => {
    await deleteTaskBlock(services, 'Read', TODAY);
    await cancelDateRange(services, { ...range, startDate: TODAY });

    await restoreDateRange(services, { ...range, startDate: TODAY });

    expect(await listBlockSummaries(services, TODAY)).toEqual(['Study 09:00–10:00']);
  });
});

describe('undoScheduleChange', () => {
  let change: UndoableChange;

  beforeEach(async () => {
    change = await shiftRemainingOccurrences(services, { shiftMinutes: 30 });
  });

  it('restores the times after only a status has advanced', async () => {
    await setClockTime(services, `${TODAY}T09:45`);

    await undoScheduleChange(services, change);

    expect(await listBlockSummaries(services, TODAY)).toEqual(ORIGINAL_PLAN);
  });

  it('refuses after a check-in', async () => {
    await checkInAtStart(services, 'Study', TODAY);

    await expect(undoScheduleChange(services, change)).rejects.toMatchObject({
      detail: { code: 'undo_conflict' },
    });
  });

  it('refuses after midnight', async () => {
    await setClockTime(services, `${TOMORROW}T00:00`);

    await expect(undoScheduleChange(services, change)).rejects.toMatchObject({
      detail: { code: 'undo_expired' },
    });
  });
});
