import { completeChallenges } from '@dev/testing/completeChallenges';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { launchApp } from '@dev/testing/launchApp';
import {
  checkInAtStart,
  createBlock,
  deleteTaskBlock,
  getBlock,
  setClockTime,
} from '@dev/testing/scheduleHelpers';

import { saveCheckIn } from '@/commands/saveCheckIn';
import { refreshApp } from '@/store/refreshApp';
import { updateSettings } from '@/store/slices/settings';

import { getChallengeDay } from './challengeDay';
import type { ChallengeType } from './types';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await setClockTime(services, '2027-02-01T06:00');
});

function getDay(date: string) {
  return services.database.runExclusive((executor) => getChallengeDay(executor, date));
}

async function getChallenge(type: ChallengeType, date = '2027-02-01') {
  return (await getDay(date)).challenges.find((challenge) => challenge.type === type);
}

async function listTypes(date: string) {
  return (await getDay(date)).challenges.map((challenge) => challenge.type);
}

async function createDailyStreak(doneDates: string[]) {
  await createBlock(services, { recurrence: 'daily' });
  for (const date of doneDates) await checkInAtStart(services, 'Study', date);
}

describe('fill_day', () => {
  it.each([
    [465, false],
    [480, true],
    [495, true],
  ])('marks %i planned minutes with complete %s', async (minutes, complete) => {
    await createBlock(services, { startMin: 540, endMin: 540 + minutes });

    expect(await getChallenge('fill_day')).toMatchObject({ complete });
  });

  it('excludes breaks', async () => {
    await createBlock(services, { startMin: 540, endMin: 1005 });
    await createBlock(services, { taskName: 'Tea', kind: 'break', startMin: 1005, endMin: 1065 });

    expect(await getChallenge('fill_day')).toMatchObject({ progress: 465, complete: false });
  });

  it('excludes a deleted block', async () => {
    await createBlock(services, { startMin: 540, endMin: 1020 });

    await deleteTaskBlock(services, 'Study', '2027-02-01');

    expect(await getChallenge('fill_day')).toMatchObject({ progress: 0, complete: false });
  });
});

describe('early_task', () => {
  it.each([
    [465, true],
    [480, false],
  ])('marks a check-in for endMin %i with complete %s', async (endMin, complete) => {
    await createBlock(services, { startMin: 420, endMin });

    await checkInAtStart(services, 'Study', '2027-02-01');

    expect(await getChallenge('early_task')).toMatchObject({ complete });
  });

  it('is incomplete without a check-in', async () => {
    await createBlock(services, { startMin: 420, endMin: 465 });

    await setClockTime(services, '2027-02-01T08:00');

    expect(await getChallenge('early_task')).toMatchObject({ complete: false });
  });
});

describe('keep_streak', () => {
  it('is replaced by check_in_count when the longest streak is 1', async () => {
    await createDailyStreak(['2027-02-01']);

    await setClockTime(services, '2027-02-02T06:00');

    expect(await listTypes('2027-02-02')).toEqual(['fill_day', 'early_task', 'check_in_count']);
  });

  it('does not replace check_in_count when a streak reaches 2 during the day', async () => {
    await createDailyStreak(['2027-02-01', '2027-02-02']);

    await setClockTime(services, '2027-02-02T12:00');

    expect(await listTypes('2027-02-02')).toContain('check_in_count');
  });

  it('is completed by a check-in for a task with a streak of 2', async () => {
    await createDailyStreak(['2027-02-01', '2027-02-02', '2027-02-03']);

    expect(await getChallenge('keep_streak', '2027-02-03')).toMatchObject({ complete: true });
  });

  it('is not completed by a check-in that extends a streak of 1', async () => {
    await createDailyStreak(['2027-02-01', '2027-02-02']);
    const times = { date: '2027-02-02', startMin: 600, endMin: 660 };
    await createBlock(services, { ...times, taskName: 'Read', recurrence: 'daily' });
    await checkInAtStart(services, 'Read', '2027-02-02');

    await checkInAtStart(services, 'Read', '2027-02-03');

    expect(await getChallenge('keep_streak', '2027-02-03')).toMatchObject({ complete: false });
  });

  it('includes a mended day in extendedStreak', async () => {
    await createDailyStreak(['2027-02-01', '2027-02-02', '2027-02-04']);

    const { extendedStreak } = await getDay('2027-02-04');

    expect(extendedStreak).toMatchObject({ taskName: 'Study', streakLength: 4 });
  });
});

describe('check_in_count', () => {
  it.each([
    [['Run', 'Read'], false],
    [['Run', 'Read', 'Study'], true],
  ])('marks check-ins for %j with complete %s', async (taskNames, complete) => {
    for (const [index, taskName] of taskNames.entries()) {
      const startMin = 540 + index * 60;
      await createBlock(services, { taskName, startMin, endMin: startMin + 60 });
      await checkInAtStart(services, taskName, '2027-02-01');
    }

    expect(await getChallenge('check_in_count')).toMatchObject({ complete });
  });
});

describe('midnight rollover', () => {
  it('generates three challenges without progress', async () => {
    await completeChallenges(services, '2027-02-01');

    await setClockTime(services, '2027-02-02T00:00');

    const { challenges } = await getDay('2027-02-02');
    expect(challenges.map((challenge) => challenge.progress)).toEqual([0, 0, 0]);
  });

  it('generates none for the days on which the app stayed closed', async () => {
    await setClockTime(services, '2027-02-04T06:00');

    expect(await listTypes('2027-02-03')).toEqual([]);
  });

  it('counts a check-in after midnight for the date of its block', async () => {
    await createBlock(services, { startMin: 1380, endMin: 1440 });
    const block = await getBlock(services, 'Study', '2027-02-01');
    await setClockTime(services, '2027-02-02T00:40');

    await saveCheckIn(services, { occurrenceId: block.id, reflection: 'Done', photo: null });

    expect(await getChallenge('check_in_count', '2027-02-01')).toMatchObject({ progress: 1 });
    expect(await getChallenge('check_in_count', '2027-02-02')).toMatchObject({ progress: 0 });
  });
});

describe('a change of personal targets', () => {
  async function changeTargetsAndRefresh(refreshTime: string) {
    const { store } = await launchApp(services);
    store.dispatch(updateSettings({ fillDayTargetHours: 2, earlyCutoffMin: 660 }));
    services.clock.setTime(refreshTime);
    await store.dispatch(refreshApp());
  }

  it('does not apply today', async () => {
    await changeTargetsAndRefresh('2027-02-01T23:59');

    expect(await getChallenge('fill_day')).toMatchObject({ target: 480 });
    expect(await getChallenge('early_task')).toMatchObject({ cutoffMin: 480 });
  });

  it('applies from tomorrow', async () => {
    await changeTargetsAndRefresh('2027-02-02T00:00');

    await createBlock(services, { date: '2027-02-02', startMin: 525, endMin: 645 });
    await checkInAtStart(services, 'Study', '2027-02-02');

    expect((await getDay('2027-02-02')).challenges.slice(0, 2)).toMatchObject([
      { target: 120, complete: true },
      { cutoffMin: 660, complete: true },
    ]);
  });
});
