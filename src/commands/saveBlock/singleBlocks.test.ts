import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { editBlock } from '@dev/testing/editBlock';
import {
  checkInAtStart,
  createBlock,
  getBlock,
  listBlockSummaries,
  readTable,
} from '@dev/testing/scheduleHelpers';

import { TASK_COLORS } from '@/lib/tasks/colors';
import { filterTasksByName } from '@/lib/tasks/names';
import { listTasks } from '@/lib/tasks/sql';

const TODAY = '2027-02-01';
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function createHourlyBlocks(taskNames: string[]) {
  for (const [index, taskName] of taskNames.entries()) {
    services.clock.setTime(`${TODAY}T06:0${index}`);
    await createBlock(services, { taskName, startMin: 540 + index * 60, endMin: 600 + index * 60 });
  }
}

async function listSuggestedNames(searchText = '') {
  const tasks = await services.database.runExclusive((executor) => listTasks(executor, 'task'));
  return filterTasksByName(tasks, searchText).map((task) => task.name);
}

it('accepts blocks that touch', async () => {
  await createHourlyBlocks(['Study', 'Read']);

  expect(await listBlockSummaries(services, TODAY)).toEqual([
    'Study 09:00–10:00',
    'Read 10:00–11:00',
  ]);
});

it('refuses an overlap and stores nothing of the refused block', async () => {
  await createBlock(services);

  await expect(
    createBlock(services, { taskName: 'Read', startMin: 585, endMin: 630 }),
  ).rejects.toMatchObject({
    detail: { code: 'block_overlap', taskName: 'Study' },
  });
  expect(await readTable(services, 'Task')).toHaveLength(1);
});

it.each([
  ['an earlier date', { date: '2027-01-31' }, 'past_date'],
  ['a whitespace name', { taskName: '  ' }, 'invalid_block'],
  ['a name of 41 code points', { taskName: 'a'.repeat(41) }, 'invalid_block'],
  ['an empty time range', { endMin: 540 }, 'invalid_block'],
  ['an end before the start', { endMin: 300 }, 'invalid_block'],
  ['a time between slots', { endMin: 590 }, 'invalid_block'],
  ['an empty weekday set', { recurrence: 'custom' }, 'invalid_block'],
  [
    'an end date before the first match',
    { recurrence: 'custom', weekdays: [5], endDate: '2027-02-04' },
    'invalid_block',
  ],
])('refuses %s', async (_, input, code) => {
  await expect(createBlock(services, input)).rejects.toMatchObject({ detail: { code } });
});

it('marks a block that is created at a time that has passed as missed', async () => {
  await createBlock(services, { startMin: 0, endMin: 60 });

  expect(await getBlock(services, 'Study', TODAY)).toMatchObject({ status: 'missed' });
});

it('refuses to change the times of a done block', async () => {
  await createBlock(services);
  const { checkIn } = await checkInAtStart(services, 'Study', TODAY);

  await expect(
    editBlock(services, checkIn.occurrenceId, 'occurrence', { endMin: 660 }),
  ).rejects.toMatchObject({
    detail: { code: 'block_done' },
  });
});

it('matches names regardless of case, outer whitespace and normalization form', async () => {
  await createHourlyBlocks(['Ölçüm', 'ölçüm ', 'Café'.normalize('NFC'), 'Café'.normalize('NFD')]);

  expect(await listSuggestedNames()).toEqual(['Café', 'Ölçüm']);
});

it.each([`${'a'.repeat(39)}😀`, "100%_'; --"])('stores the name %s unchanged', async (taskName) => {
  await createHourlyBlocks([taskName]);

  expect(await listSuggestedNames()).toEqual([taskName]);
});

it('treats % as text in autocomplete', async () => {
  await createHourlyBlocks([`${'a'.repeat(39)}😀`, "100%_'; --"]);

  expect(await listSuggestedNames('%')).toEqual(["100%_'; --"]);
});

it('lists the most recently used name first', async () => {
  await createHourlyBlocks(['Read', 'Study', 'Read']);

  expect(await listSuggestedNames()).toEqual(['Read', 'Study']);
});

it('gives a new task the least used colour', async () => {
  await createHourlyBlocks(['Study', 'Read']);

  expect(await getBlock(services, 'Read', TODAY)).toMatchObject({ color: TASK_COLORS[1].hex });
});

it('names a break "Break" by default', async () => {
  await createBlock(services, { kind: 'break', taskName: '' });

  expect(await listBlockSummaries(services, TODAY)).toEqual(['Break 09:00–10:00']);
});

it('does not offer a name that only breaks use as a task', async () => {
  await createBlock(services, { kind: 'break', taskName: 'Lunch' });

  expect(await listSuggestedNames()).toEqual([]);
});

it('does not offer the name of a task block that is changed to a break', async () => {
  await createBlock(services, { taskName: 'Lunch' });
  const { id } = await getBlock(services, 'Lunch', TODAY);

  await editBlock(services, id, 'occurrence', { kind: 'break' });

  expect(await listSuggestedNames()).toEqual([]);
});

it('deletes a name when its only block is reassigned', async () => {
  await createBlock(services, { taskName: 'Stduy' });

  await editBlock(services, (await getBlock(services, 'Stduy', TODAY)).id, 'occurrence', {
    taskName: 'Study',
  });

  expect(await listSuggestedNames()).toEqual(['Study']);
});
