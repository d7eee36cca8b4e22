import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  checkInAtStart,
  createBlock,
  getBlock,
  listBlockSummaries,
  readTable,
  setClockTime,
} from '@dev/testing/scheduleHelpers';

import { listDates } from '@/lib/date/localDate';
import { DEFAULT_SETTINGS } from '@/lib/settings';

import { refreshSchedule } from './refreshSchedule';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices('2027-02-10T08:00');
  await createBlock(services, { date: '2027-02-10', recurrence: 'daily' });
});

it.each([
  [
    'minute ticks',
    ['2027-02-10T23:58', '2027-02-10T23:59', '2027-02-11T00:00', '2027-02-11T00:01'],
  ],
  ['a suspension', ['2027-02-10T23:58', '2027-02-11T07:00']],
])('stores one occurrence a day through today + 14 after %s across midnight', async (_, times) => {
  for (const time of times) await setClockTime(services, time);

  const dates = (await readTable(services, 'BlockOccurrence')).map((row) => row.date);
  expect(dates).toEqual(listDates({ startDate: '2027-02-10', endDate: '2027-02-25' }));
});

it('marks the days on which the app stayed closed as missed', async () => {
  await setClockTime(services, '2027-04-01T06:00');

  const rows = await readTable(services, 'BlockOccurrence');
  expect(rows.filter((row) => row.status === 'missed')).toHaveLength(50);
});

it('reports no change when it runs twice at one time', async () => {
  await setClockTime(services, '2027-02-10T09:30');

  expect(await refreshSchedule(services, DEFAULT_SETTINGS)).toEqual({ didChangeData: false });
});

it('returns a missed block to planned when the clock moves back', async () => {
  await setClockTime(services, '2027-02-13T12:00');

  await setClockTime(services, '2027-02-10T08:00');

  expect(await getBlock(services, 'Study', '2027-02-12')).toMatchObject({ status: 'planned' });
});

it('keeps a done block when the clock moves back', async () => {
  await checkInAtStart(services, 'Study', '2027-02-12');

  await setClockTime(services, '2027-02-10T08:00');

  expect(await getBlock(services, 'Study', '2027-02-12')).toMatchObject({ status: 'done' });
});

describe('a daily 02:30–03:00 block around a date without 02:30', () => {
  beforeEach(() =>
    createBlock(services, {
      taskName: 'Feed',
      date: '2027-03-27',
      startMin: 150,
      endMin: 180,
      recurrence: 'daily',
    }),
  );

  it('records 30 minutes on that date', async () => {
    const { checkIn } = await checkInAtStart(services, 'Feed', '2027-03-28');

    expect(checkIn.minutes).toBe(30);
  });

  it('keeps its times on the next date', async () => {
    await setClockTime(services, '2027-03-28T03:00');

    expect(await listBlockSummaries(services, '2027-03-29')).toContain('Feed 02:30–03:00');
  });
});
