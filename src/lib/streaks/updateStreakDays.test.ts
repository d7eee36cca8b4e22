import { editBlock } from '@dev/testing/editBlock';
import {
  checkInAtStart,
  createBlock,
  getBlock,
  readTable,
  setClockTime,
} from '@dev/testing/scheduleHelpers';
import { createTaskHistory, type TaskHistory } from '@dev/testing/streakHelpers';

import { deleteBlock } from '@/commands/deleteBlock';
import { moveOccurrence } from '@/commands/moveOccurrence';
import { saveCheckIn } from '@/commands/saveCheckIn';

import type { StreakDay } from './types';

async function listStates({ services, taskId }: TaskHistory) {
  const days = (await readTable(services, 'StreakDay')) as StreakDay[];
  return days.filter((day) => day.taskId === taskId).map((day) => day.state);
}

async function getOccurrenceId({ services }: TaskHistory, date: string) {
  return (await getBlock(services, 'Read', date)).id;
}

async function checkInAtTime(history: TaskHistory, date: string, dateTime: string) {
  await setClockTime(history.services, dateTime);
  const occurrenceId = await getOccurrenceId(history, date);
  return saveCheckIn(history.services, { occurrenceId, reflection: 'Late', photo: null });
}

describe('mending', () => {
  it('mends a single missed day on the next check-in', async () => {
    const { services } = await createTaskHistory(['done', 'done', 'missed']);

    const result = await checkInAtStart(services, 'Read', '2027-02-04');

    expect(result).toMatchObject({ mendedDate: '2027-02-03', streakLength: 4 });
  });

  it('mends neither of two consecutive missed days', async () => {
    const { services } = await createTaskHistory(['done', 'missed', 'missed']);

    const result = await checkInAtStart(services, 'Read', '2027-02-04');

    expect(result).toMatchObject({ mendedDate: null, streakLength: 1 });
  });

  it('mends the first day of a task', async () => {
    expect(await listStates(await createTaskHistory(['missed', 'done']))).toEqual([
      'mended',
      'done',
    ]);
  });

  it('mends every missed day that lies between done days', async () => {
    const history = await createTaskHistory(['done', 'missed', 'done', 'missed', 'done']);

    expect(await listStates(history)).toEqual(['done', 'mended', 'done', 'mended', 'done']);
  });

  it('mends Friday on Monday for a weekday task', async () => {
    const { services } = await createTaskHistory(['done', 'done', 'done', 'done', 'missed'], {
      recurrence: 'weekdays',
    });

    const result = await checkInAtStart(services, 'Read', '2027-02-08');

    expect(result).toMatchObject({ mendedDate: '2027-02-05', streakLength: 6 });
  });
});

describe('a day with two blocks', () => {
  it('is done when one is done and one is missed', async () => {
    const history = await createTaskHistory([]);
    await createBlock(history.services, { taskName: 'Read', startMin: 1200, endMin: 1260 });

    await checkInAtStart(history.services, 'Read', '2027-02-01');
    await setClockTime(history.services, '2027-02-01T23:00');

    expect(await listStates(history)).toEqual(['done']);
  });

  it('has no state while one is missed and one is planned', async () => {
    const history = await createTaskHistory([]);
    await setClockTime(history.services, '2027-02-01T12:00');

    await createBlock(history.services, { taskName: 'Read', startMin: 1200, endMin: 1260 });

    expect(await listStates(history)).toEqual([]);
  });
});

describe('a late check-in', () => {
  it('mends the previous day after both days were missed', async () => {
    const history = await createTaskHistory(['done', 'missed']);

    await checkInAtTime(history, '2027-02-03', '2027-02-03T10:30');

    expect(await listStates(history)).toEqual(['done', 'mended', 'done']);
  });

  it('counts for the date of its block after midnight', async () => {
    const history = await createTaskHistory([], { startMin: 1380, endMin: 1440 });

    await checkInAtTime(history, '2027-02-01', '2027-02-02T00:40');

    expect(await readTable(history.services, 'StreakDay')).toMatchObject([
      { date: '2027-02-01', state: 'done' },
    ]);
  });
});

describe("an edit of today's missed block", () => {
  let history: TaskHistory;
  let occurrenceId: string;

  beforeEach(async () => {
    history = await createTaskHistory(['done']);
    await setClockTime(history.services, '2027-02-02T12:00');
    occurrenceId = await getOccurrenceId(history, '2027-02-02');
  });

  it('keeps the missed day when the block moves to an earlier time', async () => {
    await moveOccurrence(history.services, { occurrenceId, startMin: 420, endMin: 480 });

    expect(await listStates(history)).toEqual(['done', 'missed']);
  });

  it('removes the missed day when the block moves to a future time', async () => {
    await moveOccurrence(history.services, { occurrenceId, startMin: 1200, endMin: 1260 });

    expect(await listStates(history)).toEqual(['done']);
  });

  it('removes the missed day when the block is deleted', async () => {
    await deleteBlock(history.services, { occurrenceId, scope: 'occurrence' });

    expect(await listStates(history)).toEqual(['done']);
  });

  it('moves the missed day to the task that the block is reassigned to', async () => {
    await editBlock(history.services, occurrenceId, 'occurrence', { taskName: 'Write' });

    const { taskId } = await getBlock(history.services, 'Write', '2027-02-02');
    expect(await listStates(history)).toEqual(['done']);
    expect(await listStates({ ...history, taskId })).toEqual(['missed']);
  });
});

it('keeps a mend when the series is deleted from its done block', async () => {
  const history = await createTaskHistory(['done', 'missed']);
  const { checkIn } = await checkInAtStart(history.services, 'Read', '2027-02-03');

  await deleteBlock(history.services, { occurrenceId: checkIn.occurrenceId, scope: 'future' });

  expect(await listStates(history)).toEqual(['done', 'mended', 'done']);
});

it('stores a missed day for each day on which the app stayed closed', async () => {
  const history = await createTaskHistory(['done'], { startMin: 1200, endMin: 1260 });

  await setClockTime(history.services, '2027-03-01T06:00');

  expect(await listStates(history)).toEqual(['done', ...Array(27).fill('missed')]);
});

it('removes a missed day when the clock moves back before its block', async () => {
  const history = await createTaskHistory(['done', 'missed']);

  await setClockTime(history.services, '2027-02-02T06:00');

  expect(await listStates(history)).toEqual(['done']);
});
