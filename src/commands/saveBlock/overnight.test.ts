import { buildBlockInput } from '@dev/buildBlockInput';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createBlock, listBlockSummaries } from '@dev/testing/scheduleHelpers';

import { saveBlock } from '.';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function saveNightShift(overrides = {}) {
  const input = buildBlockInput({ taskName: 'Shift', startMin: 1320, endMin: 360, ...overrides });
  return saveBlock(services, { input, splitOvernight: true });
}

it.each([
  ['Monday', '2027-02-01', ['Shift 22:00–24:00']],
  ['Friday', '2027-02-05', ['Shift 00:00–06:00', 'Shift 22:00–24:00']],
  ['Saturday', '2027-02-06', ['Shift 00:00–06:00']],
  ['Sunday', '2027-02-07', []],
  ['its end date', '2027-02-08', ['Shift 22:00–24:00']],
  ['the date after its end date', '2027-02-09', ['Shift 00:00–06:00']],
])('splits an overnight weekday series on %s', async (_, date, expected) => {
  await saveNightShift({ recurrence: 'weekdays', endDate: '2027-02-08' });

  expect(await listBlockSummaries(services, date)).toEqual(expected);
});

it('saves neither half when the second overlaps', async () => {
  await createBlock(services, { date: '2027-02-02', startMin: 300, endMin: 420 });

  await expect(saveNightShift()).rejects.toMatchObject({ detail: { code: 'block_overlap' } });
  expect(await listBlockSummaries(services, '2027-02-01')).toEqual([]);
});

it('names the overlapping dates of both halves', async () => {
  await createBlock(services, { date: '2027-02-03', startMin: 1380, endMin: 1440 });
  await createBlock(services, { date: '2027-02-09', startMin: 300, endMin: 420 });

  await expect(saveNightShift({ recurrence: 'daily' })).rejects.toMatchObject({
    detail: { dates: ['2027-02-03', '2027-02-09'] },
  });
});
