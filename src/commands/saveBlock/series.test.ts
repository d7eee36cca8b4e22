import { buildBlockInput } from '@dev/buildBlockInput';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { editBlock } from '@dev/testing/editBlock';
import { launchApp } from '@dev/testing/launchApp';
import {
  checkInAtStart,
  createBlock,
  deleteTaskBlock,
  getBlock,
  listBlockSummaries,
  readTable,
} from '@dev/testing/scheduleHelpers';

import { listDates } from '@/lib/date/localDate';
import type { BlockInput } from '@/lib/schedule/blockInput';
import type { EditScope } from '@/lib/schedule/types';

import { saveBlock } from '.';

const MORNING = { startMin: 420, endMin: 480 };
const NOON = { startMin: 720, endMin: 780 };
const AFTERNOON = { startMin: 840, endMin: 900 };
const EVENING = { startMin: 1080, endMin: 1140 };
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createBlock(services, { taskName: 'Run', ...MORNING, recurrence: 'daily' });
});

async function editRun(date: string, scope: EditScope, changes: Partial<BlockInput>) {
  return editBlock(services, (await getBlock(services, 'Run', date)).id, scope, changes);
}

/** Returns each distinct day plan in the range once. */
async function listDistinctPlans(startDate: string, endDate = startDate) {
  const plans = await Promise.all(
    listDates({ startDate, endDate }).map((date) => listBlockSummaries(services, date)),
  );
  return [...new Set(plans.map((plan) => plan.join(', ')))];
}

it('shows a series beyond the horizon', async () => {
  expect(await listBlockSummaries(services, '2028-06-01')).toEqual(['Run 07:00–08:00']);
});

it('includes endDate and no later date', async () => {
  await editRun('2027-02-01', 'future', { endDate: '2027-02-03' });

  expect(await listDistinctPlans('2027-02-03', '2027-02-04')).toEqual(['Run 07:00–08:00', '']);
});

describe('with a one-day edit and a one-day deletion', () => {
  beforeEach(async () => {
    await editRun('2027-02-03', 'occurrence', AFTERNOON);
    await deleteTaskBlock(services, 'Run', '2027-02-04', 'occurrence');
  });

  it('keeps both after two restarts', async () => {
    await launchApp(services);
    await launchApp(services);

    expect(await listDistinctPlans('2027-02-03', '2027-02-04')).toEqual(['Run 14:00–15:00', '']);
  });

  it('keeps both after an earlier edit of this and future', async () => {
    await editRun('2027-02-02', 'future', NOON);

    expect(await listDistinctPlans('2027-02-03', '2027-02-05')).toEqual([
      'Run 14:00–15:00',
      '',
      'Run 12:00–13:00',
    ]);
  });

  it('removes the edit on an earlier deletion of this and future', async () => {
    await deleteTaskBlock(services, 'Run', '2027-02-02', 'future');

    expect(await listDistinctPlans('2027-02-01', '2027-03-01')).toEqual(['Run 07:00–08:00', '']);
  });
});

describe('after nine check-ins and an edit of this and future beyond the horizon', () => {
  beforeEach(async () => {
    for (const date of listDates({ startDate: '2027-02-01', endDate: '2027-02-09' })) {
      await checkInAtStart(services, 'Run', date);
    }
    await editRun('2027-03-12', 'future', EVENING);
  });

  it('leaves every earlier date unchanged', async () => {
    expect(await listDistinctPlans('2027-02-01', '2027-03-11')).toEqual(['Run 07:00–08:00']);
  });

  it('changes every date from the edited one', async () => {
    expect(await listDistinctPlans('2027-03-12', '2027-03-31')).toEqual(['Run 18:00–19:00']);
  });

  it('keeps the check-ins', async () => {
    expect(await readTable(services, 'CheckIn')).toHaveLength(9);
  });

  it('applies an edit of an earlier date to the whole rest of the series', async () => {
    await editRun('2027-02-20', 'future', NOON);

    expect(await listDistinctPlans('2027-02-20', '2027-03-31')).toEqual(['Run 12:00–13:00']);
  });
});

it('leaves a done block unchanged on an edit of this and future', async () => {
  await checkInAtStart(services, 'Run', '2027-02-01');

  await editRun('2027-02-01', 'future', NOON);

  expect(await listDistinctPlans('2027-02-01', '2027-02-02')).toEqual([
    'Run 07:00–08:00',
    'Run 12:00–13:00',
  ]);
});

it.each(['occurrence', 'future'] as const)(
  'keeps the check-in of a done block that is deleted with scope %s',
  async (scope) => {
    await checkInAtStart(services, 'Run', '2027-02-01');

    await deleteTaskBlock(services, 'Run', '2027-02-01', scope);

    expect(await listBlockSummaries(services, '2027-02-01')).toEqual([]);
    expect(await readTable(services, 'CheckIn')).toHaveLength(1);
  },
);

it('refuses a series that overlaps another series beyond the horizon, and names it', async () => {
  await createBlock(services, {
    taskName: 'Choir',
    date: '2027-09-01',
    recurrence: 'custom',
    weekdays: [6],
  });

  await expect(createBlock(services, { recurrence: 'daily' })).rejects.toMatchObject({
    detail: { code: 'series_overlap', taskName: 'Choir' },
  });
});

it('accepts two series at one time on different weekdays', async () => {
  await createBlock(services, { recurrence: 'weekdays' });
  await createBlock(services, { taskName: 'Choir', recurrence: 'custom', weekdays: [6] });

  expect(await listBlockSummaries(services, '2027-02-06')).toEqual([
    'Run 07:00–08:00',
    'Choir 09:00–10:00',
  ]);
});

describe('when a series overlaps a single block beyond the horizon', () => {
  const input = buildBlockInput({ startMin: 570, endMin: 630, recurrence: 'daily' });

  beforeEach(() => createBlock(services, { taskName: 'Dentist', date: '2027-03-10' }));

  it('names the date', async () => {
    await expect(saveBlock(services, { input })).rejects.toMatchObject({
      detail: { code: 'series_overlaps_blocks', dates: ['2027-03-10'] },
    });
  });

  it('skips only that date with skipOverlappingDates', async () => {
    await saveBlock(services, { input, skipOverlappingDates: true });

    expect(await listDistinctPlans('2027-03-10', '2027-03-11')).toEqual([
      'Run 07:00–08:00, Dentist 09:00–10:00',
      'Run 07:00–08:00, Study 09:30–10:30',
    ]);
  });
});
