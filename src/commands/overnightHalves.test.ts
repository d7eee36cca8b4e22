import { buildBlockInput } from '@dev/buildBlockInput';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { editBlock } from '@dev/testing/editBlock';
import {
  checkInAtStart,
  createBlock,
  listBlocks,
  listBlockSummaries,
  setClockTime,
} from '@dev/testing/scheduleHelpers';

import { toSingleDateRange } from '@/lib/date/localDate';

import { cancelDateRange } from './cancelDateRange';
import { deleteBlock } from './deleteBlock';
import { restoreDateRange } from './restoreDateRange';
import { saveBlock } from './saveBlock';

const MONDAY = '2027-02-01';
const TUESDAY = '2027-02-02';
const WEDNESDAY = '2027-02-03';
const FIRST_HALF = 'Shift 22:00–24:00';
const SECOND_HALF = 'Shift 00:00–06:00';
const CONSECUTIVE_DATES = [
  ['within', TUESDAY, WEDNESDAY],
  ['beyond', '2027-06-01', '2027-06-02'],
];
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function getBlockId(date, startMin) {
  return (await listBlocks(services, date)).find((block) => block.startMin === startMin).id;
}

function listSummariesByDate(...dates) {
  return Promise.all(dates.map((date) => listBlockSummaries(services, date)));
}

function createDailyShift() {
  const input = buildBlockInput({
    taskName: 'Shift',
    startMin: 1320,
    endMin: 360,
    recurrence: 'daily',
  });
  return saveBlock(services, { input, splitOvernight: true });
}

describe('a daily 22:00–06:00 block', () => {
  beforeEach(createDailyShift);

  describe.each([
    ['first', MONDAY, 1320],
    ['second', TUESDAY, 0],
  ])('selected by its %s half', (_, date, startMin) => {
    let occurrenceId: string;

    beforeEach(async () => {
      occurrenceId = await getBlockId(date, startMin);
    });

    it('applies a one-day edit to both halves of that night', async () => {
      await editBlock(services, occurrenceId, 'occurrence', { taskName: 'Ward', endMin: 420 });

      expect(await listSummariesByDate(MONDAY, TUESDAY, WEDNESDAY)).toEqual([
        ['Ward 22:00–24:00'],
        ['Ward 00:00–07:00', FIRST_HALF],
        [SECOND_HALF, FIRST_HALF],
      ]);
    });

    it('applies a series edit to both series', async () => {
      await editBlock(services, occurrenceId, 'future', { startMin: 1380, endMin: 420 });

      expect(await listBlockSummaries(services, '2027-06-01')).toEqual([
        'Shift 00:00–07:00',
        'Shift 23:00–24:00',
      ]);
    });

    it('drops the second series when the block moves into its time', async () => {
      await editBlock(services, occurrenceId, 'future', { startMin: 300, endMin: 780 });

      expect(await listBlockSummaries(services, TUESDAY)).toEqual(['Shift 05:00–13:00']);
    });

    it('deletes both halves of one night', async () => {
      await deleteBlock(services, { occurrenceId, scope: 'occurrence' });

      expect(await listSummariesByDate(MONDAY, TUESDAY)).toEqual([[], [FIRST_HALF]]);
    });

    it('deletes both series', async () => {
      await deleteBlock(services, { occurrenceId, scope: 'future' });

      expect(await listSummariesByDate(MONDAY, TUESDAY, '2027-06-01')).toEqual([[], [], []]);
    });
  });

  it('changes endMin after a check-in to the first half', async () => {
    await checkInAtStart(services, 'Shift', MONDAY);

    await editBlock(services, await getBlockId(MONDAY, 1320), 'occurrence', { endMin: 420 });

    expect(await listBlockSummaries(services, TUESDAY)).toEqual(['Shift 00:00–07:00', FIRST_HALF]);
  });

  it('does not restore a second half that an edit removed before the day off', async () => {
    await editBlock(services, await getBlockId(MONDAY, 1320), 'occurrence', { endMin: 1440 });
    await cancelDateRange(services, toSingleDateRange(MONDAY));

    await restoreDateRange(services, toSingleDateRange(MONDAY));

    expect(await listBlockSummaries(services, TUESDAY)).toEqual([FIRST_HALF]);
  });

  it('deletes both series from the night before a day off', async () => {
    await cancelDateRange(services, toSingleDateRange(TUESDAY));

    await deleteBlock(services, { occurrenceId: await getBlockId(MONDAY, 1320), scope: 'future' });

    expect(await listBlockSummaries(services, '2027-06-01')).toEqual([]);
  });

  it.each(CONSECUTIVE_DATES)(
    'does not restore a second half %s the horizon whose first half stays off',
    async (_, date, nextDate) => {
      await cancelDateRange(services, { startDate: date, endDate: nextDate });

      await restoreDateRange(services, toSingleDateRange(nextDate));

      expect(await listBlockSummaries(services, nextDate)).toEqual([FIRST_HALF]);
    },
  );

  describe('after midnight', () => {
    beforeEach(() => setClockTime(services, `${TUESDAY}T01:00`));

    it('edits the second half alone', async () => {
      await editBlock(services, await getBlockId(TUESDAY, 0), 'occurrence', { taskName: 'Ward' });

      expect(await listSummariesByDate(MONDAY, TUESDAY)).toEqual([
        [FIRST_HALF],
        ['Ward 00:00–06:00', FIRST_HALF],
      ]);
    });

    it('keeps a later second half cleared through a series edit', async () => {
      await cancelDateRange(services, toSingleDateRange(WEDNESDAY));

      await editBlock(services, await getBlockId(TUESDAY, 0), 'future', { endMin: 420 });

      expect(await listBlockSummaries(services, '2027-02-04')).toEqual([FIRST_HALF]);
    });

    it('deletes both series from today on', async () => {
      await deleteBlock(services, { occurrenceId: await getBlockId(TUESDAY, 0), scope: 'future' });

      expect(await listSummariesByDate(MONDAY, TUESDAY, WEDNESDAY)).toEqual([[FIRST_HALF], [], []]);
    });
  });

  describe.each(CONSECUTIVE_DATES)('with a day off %s the horizon', (_, date, nextDate) => {
    beforeEach(() => cancelDateRange(services, toSingleDateRange(date)));

    it('clears the second half on the next date', async () => {
      expect(await listBlockSummaries(services, nextDate)).toEqual([FIRST_HALF]);
    });

    it('restores the second half with the day off', async () => {
      await restoreDateRange(services, toSingleDateRange(date));

      expect(await listBlockSummaries(services, nextDate)).toEqual([SECOND_HALF, FIRST_HALF]);
    });

    it('does not restore the second half over a newer block', async () => {
      await createBlock(services, { date: nextDate, startMin: 300, endMin: 360 });

      await restoreDateRange(services, toSingleDateRange(date));

      expect(await listBlockSummaries(services, nextDate)).toEqual([
        'Study 05:00–06:00',
        FIRST_HALF,
      ]);
    });

    it('does not restore the second half on a date that stays off', async () => {
      await cancelDateRange(services, toSingleDateRange(nextDate));

      await restoreDateRange(services, toSingleDateRange(date));

      expect(await listBlockSummaries(services, nextDate)).toEqual([]);
    });

    it('keeps the second half cleared through a series edit', async () => {
      await editBlock(services, await getBlockId(MONDAY, 1320), 'future', { endMin: 420 });

      expect(await listBlockSummaries(services, nextDate)).toEqual([FIRST_HALF]);
    });

    it('restores the second half with the times of a later series edit', async () => {
      await editBlock(services, await getBlockId(MONDAY, 1320), 'future', { endMin: 420 });

      await restoreDateRange(services, toSingleDateRange(date));

      expect(await listBlockSummaries(services, nextDate)).toEqual([
        'Shift 00:00–07:00',
        FIRST_HALF,
      ]);
    });

    it('restores the second half once both of its dates are restored', async () => {
      await cancelDateRange(services, toSingleDateRange(nextDate));

      await restoreDateRange(services, toSingleDateRange(date));
      await restoreDateRange(services, toSingleDateRange(nextDate));

      expect(await listBlockSummaries(services, nextDate)).toEqual([SECOND_HALF, FIRST_HALF]);
    });
  });
});

describe.each(CONSECUTIVE_DATES)(
  'a new series over a day off %s the horizon',
  (_, date, nextDate) => {
    beforeEach(async () => {
      await cancelDateRange(services, toSingleDateRange(date));
      await createDailyShift();
    });

    it('has no second half on the next date', async () => {
      expect(await listBlockSummaries(services, nextDate)).toEqual([FIRST_HALF]);
    });

    it('gets that second half when the day off is restored', async () => {
      await restoreDateRange(services, toSingleDateRange(date));

      expect(await listBlockSummaries(services, nextDate)).toEqual([SECOND_HALF, FIRST_HALF]);
    });
  },
);

it.each([
  ['another task', { taskName: 'Sleep' }],
  ['other weekdays', { recurrence: 'daily' }],
])('does not delete a block at 00:00 that has %s', async (_, overrides) => {
  await createBlock(services, { startMin: 1320, endMin: 1440, recurrence: 'weekdays' });
  await createBlock(services, { date: TUESDAY, startMin: 0, endMin: 360, ...overrides });

  await deleteBlock(services, { occurrenceId: await getBlockId(MONDAY, 1320), scope: 'future' });

  expect(await listBlocks(services, TUESDAY)).toMatchObject([{ startMin: 0, endMin: 360 }]);
});

it('does not join consecutive 00:00–24:00 blocks', async () => {
  await createBlock(services, { startMin: 0, endMin: 1440 });
  await createBlock(services, { date: TUESDAY, startMin: 0, endMin: 1440 });

  await deleteBlock(services, { occurrenceId: await getBlockId(MONDAY, 0), scope: 'occurrence' });

  expect(await listBlockSummaries(services, TUESDAY)).toEqual(['Study 00:00–24:00']);
});

it('restores the current second half and not one that was deleted earlier', async () => {
  const input = buildBlockInput({ taskName: 'Shift', startMin: 1320, endMin: 300 });
  await saveBlock(services, { input, splitOvernight: true });
  await deleteBlock(services, {
    occurrenceId: await getBlockId(MONDAY, 1320),
    scope: 'occurrence',
  });
  await saveBlock(services, { input: { ...input, endMin: 360 }, splitOvernight: true });
  await cancelDateRange(services, toSingleDateRange(MONDAY));

  await restoreDateRange(services, toSingleDateRange(MONDAY));

  expect(await listBlockSummaries(services, TUESDAY)).toEqual([SECOND_HALF]);
});

it('refuses a series whose second half meets another series after a long run of days off', async () => {
  await createBlock(services, { date: WEDNESDAY, startMin: 300, endMin: 360, recurrence: 'daily' });
  await cancelDateRange(services, { startDate: TUESDAY, endDate: '2027-04-01' });

  await expect(createDailyShift()).rejects.toMatchObject({ detail: { code: 'series_overlap' } });
});
