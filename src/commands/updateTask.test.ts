import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createBlock, getBlock, listBlocks, readTable } from '@dev/testing/scheduleHelpers';

import { updateTask, type UpdateTaskRequest } from './updateTask';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createBlock(services, { taskName: 'Study' });
  await createBlock(services, { taskName: 'Café', date: '2027-02-02' });
});

async function updateStudyTask(changes: Partial<UpdateTaskRequest>) {
  const { taskId, color } = await getBlock(services, 'Study', '2027-02-01');
  return updateTask(services, { taskId, name: 'Study', color, ...changes });
}

it('applies the trimmed name and the colour to existing blocks', async () => {
  await updateStudyTask({ name: ' Thesis ', color: '#8E5A9E' });

  expect(await listBlocks(services, '2027-02-01')).toMatchObject([
    { taskName: 'Thesis', color: '#8E5A9E' },
  ]);
});

it('assigns later blocks of the new name to the renamed task', async () => {
  await updateStudyTask({ name: 'Thesis' });

  await createBlock(services, { taskName: 'thesis', date: '2027-02-03' });

  expect(await readTable(services, 'Task')).toHaveLength(2);
});

it.each([
  ['its own name in another case', 'STUDY'],
  ['40 code points', `${'a'.repeat(39)}😀`],
  ['SQL syntax', `100%_'; --`],
])('accepts %s', async (_, name) => {
  await updateStudyTask({ name });

  expect(await listBlocks(services, '2027-02-01')).toMatchObject([{ taskName: name }]);
});

it.each([
  ['the name of another task', { name: 'CAFÉ '.normalize('NFD') }, 'duplicate_task_name'],
  ['a whitespace-only name', { name: '  ' }, 'invalid_task_name'],
  ['a name of 41 code points', { name: 'a'.repeat(41) }, 'invalid_task_name'],
  ['an unknown taskId', { taskId: 'unknown' }, 'task_not_found'],
])('refuses %s', async (_, changes, expectedCode) => {
  const tasksBefore = await readTable(services, 'Task');

  await expect(updateStudyTask(changes)).rejects.toHaveProperty('detail.code', expectedCode);
  expect(await readTable(services, 'Task')).toEqual(tasksBefore);
});
