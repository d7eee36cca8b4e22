import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { editBlock } from '@dev/testing/editBlock';
import {
  checkInAtStart,
  createBlock,
  createPhoto,
  getBlock,
  listBlockSummaries,
  readTable,
  setClockTime,
} from '@dev/testing/scheduleHelpers';

import { insertRows } from '@/database/tables';
import type { BlockInput } from '@/lib/schedule/blockInput';
import type { EditScope } from '@/lib/schedule/types';

import { deleteAllMarkedFiles } from './common/pendingFileDeletions';
import { deleteTask } from './deleteTask';

const TODAY = '2027-02-01';

let services: TestServices;
let studyTaskId: string;

beforeEach(async () => {
  services = await createTestServices();
  await setClockTime(services, `${TODAY}T06:00`);
  await createBlock(services, { taskName: 'Study', recurrence: 'daily' });
  studyTaskId = (await getBlock(services, 'Study', TODAY)).taskId;
});

function checkInWithPhoto(taskName: string) {
  return checkInAtStart(services, taskName, TODAY, { photo: createPhoto(services) });
}

async function editTaskBlock(
  name: string,
  date: string,
  scope: EditScope,
  input: Partial<BlockInput>,
) {
  await editBlock(services, (await getBlock(services, name, date)).id, scope, input);
}

it.each(['Task', 'BlockTemplate', 'BlockOccurrence', 'CheckIn', 'StreakDay'] as const)(
  'deletes the rows of the task from %s',
  async (tableName) => {
    await checkInWithPhoto('Study');

    await deleteTask(services, studyTaskId);

    expect(await readTable(services, tableName)).toEqual([]);
  },
);

it('deletes the photos and thumbnails of that task only', async () => {
  await createBlock(services, { taskName: 'Piano', startMin: 600, endMin: 660 });
  await checkInWithPhoto('Study');
  const { photoPath } = (await checkInWithPhoto('Piano')).checkIn;

  await deleteTask(services, studyTaskId);

  expect([...services.fileStore.files.keys()]).toEqual([
    `photos/${photoPath}`,
    `photos/thumbnails/${photoPath}`,
  ]);
});

it('deletes at the next launch the photos that it could not delete', async () => {
  await checkInWithPhoto('Study');
  jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deleteTask(services, studyTaskId);

  await deleteAllMarkedFiles(services);

  expect(services.fileStore.files.size).toBe(0);
});

it('keeps owned items and picks', async () => {
  const timestamp = services.clock.getNow().toISOString();
  const ownedItem = { itemId: 'cup', count: 1, firstObtainedAt: timestamp };
  const pick = { date: TODAY, boxIndex: 0, itemId: 'cup', pickedAt: timestamp };
  await insertRows(services.connection, 'OwnedItem', [ownedItem]);
  await insertRows(services.connection, 'RewardPick', [pick]);

  await deleteTask(services, studyTaskId);

  expect(await readTable(services, 'OwnedItem')).toEqual([ownedItem]);
  expect(await readTable(services, 'RewardPick')).toEqual([pick]);
});

it('removes the challenge progress of the task, on earlier dates too', async () => {
  await checkInAtStart(services, 'Study', TODAY);
  await checkInAtStart(services, 'Study', '2027-02-02');

  await deleteTask(services, studyTaskId);

  expect(await readTable(services, 'DailyChallenge')).toMatchObject(Array(6).fill({ progress: 0 }));
});

it('refuses an unknown taskId', async () => {
  await expect(deleteTask(services, 'unknown')).rejects.toHaveProperty(
    'detail.code',
    'task_not_found',
  );
});

describe('with a day of its series reassigned to another task', () => {
  it('keeps that day as a single block', async () => {
    await editTaskBlock('Study', '2027-03-10', 'occurrence', { taskName: 'Piano' });

    await deleteTask(services, studyTaskId);

    expect(await getBlock(services, 'Piano', '2027-03-10')).toMatchObject({
      startMin: 540,
      isRecurring: false,
    });
  });

  it('keeps the check-in and streak day of the other task', async () => {
    await editTaskBlock('Study', TODAY, 'occurrence', { taskName: 'Piano' });
    const { checkIn } = await checkInWithPhoto('Piano');

    await deleteTask(services, studyTaskId);

    expect(await getBlock(services, 'Piano', TODAY)).toMatchObject({
      status: 'done',
      checkInId: checkIn.id,
    });
    expect(await readTable(services, 'StreakDay')).toMatchObject([{ date: TODAY, state: 'done' }]);
  });

  it('does not change the former series when that block becomes recurring', async () => {
    await editTaskBlock('Study', '2027-02-03', 'occurrence', { taskName: 'Piano' });
    await editTaskBlock('Study', '2027-02-10', 'future', { taskName: 'Run' });
    await deleteTask(services, studyTaskId);

    await editTaskBlock('Piano', '2027-02-03', 'future', {
      taskName: 'Piano',
      recurrence: 'daily',
      startMin: 600,
      endMin: 660,
    });

    expect(await listBlockSummaries(services, '2027-02-10')).toEqual([
      'Run 09:00–10:00',
      'Piano 10:00–11:00',
    ]);
  });
});

describe('with a day in the series of another task', () => {
  async function deleteReassignedTask(date: string) {
    await deleteTask(services, (await getBlock(services, 'Piano', date)).taskId);
  }

  it.each(['2027-02-03', '2027-03-10'])('leaves %s empty', async (date) => {
    await editTaskBlock('Study', date, 'occurrence', { taskName: 'Piano' });

    await deleteReassignedTask(date);

    expect(await listBlockSummaries(services, date)).toEqual([]);
  });

  it('does not count its done day for the other task', async () => {
    await editTaskBlock('Study', TODAY, 'occurrence', { taskName: 'Piano' });
    await checkInWithPhoto('Piano');

    await deleteReassignedTask(TODAY);

    const [firstOccurrence] = await readTable(services, 'BlockOccurrence');
    expect(firstOccurrence).toMatchObject({ date: TODAY, cancelled: 1, status: 'planned' });
    expect(await readTable(services, 'StreakDay')).toEqual([]);
  });
});
