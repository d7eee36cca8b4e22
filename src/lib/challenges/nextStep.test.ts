import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { checkInAtStart, createBlock, setClockTime } from '@dev/testing/scheduleHelpers';

import { deleteTask } from '@/commands/deleteTask';
import { insertRows } from '@/database/tables';

import { getChallengeDay } from './challengeDay';
import { getNextStep } from './nextStep';
import type { ChallengeType } from './types';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function getStepAtTime(type: ChallengeType, time: string, date = '2027-02-01') {
  await setClockTime(services, `${date}T${time}`);
  const day = await services.database.runExclusive((executor) => getChallengeDay(executor, date));
  const challenge = day.challenges.find((candidate) => candidate.type === type);
  if (!challenge) throw new Error(`date (${date}) has no challenge of type ${type}`);
  return getNextStep(challenge, day, services.clock.getNow());
}

it('returns null for a complete challenge', async () => {
  await createBlock(services, { startMin: 540, endMin: 1020 });

  expect(await getStepAtTime('fill_day', '06:00')).toBeNull();
});

it('returns unreachable on a day off', async () => {
  await insertRows(services.connection, 'DayOff', [{ date: '2027-02-01' }]);

  expect(await getStepAtTime('fill_day', '06:00')).toEqual({ type: 'unreachable' });
});

describe('fill_day', () => {
  it('suggests the next free hour', async () => {
    await createBlock(services, { startMin: 540, endMin: 600 });

    expect(await getStepAtTime('fill_day', '09:20')).toMatchObject({
      timeRange: { startMin: 600, endMin: 660 },
    });
  });

  it('skips a gap shorter than an hour', async () => {
    await createBlock(services, { startMin: 540, endMin: 555 });

    expect(await getStepAtTime('fill_day', '08:40')).toMatchObject({
      timeRange: { startMin: 555, endMin: 615 },
    });
  });

  it('returns reschedule when a break occupies the whole day', async () => {
    await createBlock(services, { kind: 'break', startMin: 0, endMin: 1440 });

    expect(await getStepAtTime('fill_day', '06:00')).toEqual({ type: 'reschedule' });
  });
});

describe('early_task', () => {
  it.each([
    ['06:59', 'wait_for_start'],
    ['07:00', 'check_in'],
    ['08:45', 'check_in'],
    ['08:46', 'unreachable'],
  ])('returns the step for a 07:00–07:45 block at %s as %s', async (time, expectedType) => {
    await createBlock(services, { startMin: 420, endMin: 465 });

    expect(await getStepAtTime('early_task', time)).toMatchObject({ type: expectedType });
  });

  it('suggests a block that ends before cutoffMin', async () => {
    expect(await getStepAtTime('early_task', '07:20')).toEqual({
      type: 'add_block',
      timeRange: { startMin: 435, endMin: 450 },
      isElapsed: false,
    });
  });

  it('suggests an elapsed slot while its check-in window is open', async () => {
    expect(await getStepAtTime('early_task', '08:30')).toEqual({
      type: 'add_block',
      timeRange: { startMin: 450, endMin: 465 },
      isElapsed: true,
    });
  });

  it('returns reschedule when a block that ends at cutoffMin occupies every slot', async () => {
    await createBlock(services, { startMin: 360, endMin: 480 });

    expect(await getStepAtTime('early_task', '07:30')).toEqual({ type: 'reschedule' });
  });

  it('returns unreachable when a done block occupies every slot', async () => {
    await createBlock(services, { startMin: 360, endMin: 480 });
    await checkInAtStart(services, 'Study', '2027-02-01');

    expect(await getStepAtTime('early_task', '07:30')).toEqual({ type: 'unreachable' });
  });
});

describe('check_in_count', () => {
  it('suggests a block while fewer are planned than check-ins remain', async () => {
    await createBlock(services);

    expect(await getStepAtTime('check_in_count', '06:00')).toMatchObject({ type: 'add_block' });
  });

  it('does not offer a check-in for a running break', async () => {
    await createBlock(services, { kind: 'break' });

    expect(await getStepAtTime('check_in_count', '09:10')).toMatchObject({ type: 'add_block' });
  });
});

describe('keep_streak', () => {
  const DATE = '2027-02-03';
  let taskId: string;

  beforeEach(async () => {
    await createBlock(services, { recurrence: 'daily' });
    await checkInAtStart(services, 'Study', '2027-02-01');
    taskId = (await checkInAtStart(services, 'Study', '2027-02-02')).checkIn.taskId;
    await setClockTime(services, `${DATE}T06:00`);
  });

  it('ignores an open block of a task without a streak', async () => {
    await createBlock(services, { taskName: 'Read', date: DATE, startMin: 480, endMin: 540 });

    expect(await getStepAtTime('keep_streak', '08:10', DATE)).toMatchObject({
      type: 'wait_for_start',
      block: { taskName: 'Study' },
    });
  });

  it('suggests another block after the check-in window closes', async () => {
    expect(await getStepAtTime('keep_streak', '11:01', DATE)).toMatchObject({
      type: 'add_block',
      taskName: 'Study',
    });
  });

  it('returns unreachable after the only task with a streak is deleted', async () => {
    await deleteTask(services, taskId);

    expect(await getStepAtTime('keep_streak', '08:00', DATE)).toEqual({ type: 'unreachable' });
  });
});
