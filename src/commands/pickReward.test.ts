import { completeChallenges } from '@dev/testing/completeChallenges';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { deleteTaskBlock, readTable, setClockTime } from '@dev/testing/scheduleHelpers';
import { simulateFullDiskOnInsert } from '@dev/testing/simulateFullDiskOnInsert';

import { getChallengeSummary } from '@/lib/challenges/challengeSummary';

import { pickReward } from './pickReward';

const DATE = '2027-02-01';
const NEXT_DATE = '2027-02-02';
const PICKED_AT = new Date(`${DATE}T08:00`).toISOString();
const ALREADY_PICKED_ERROR = { detail: { code: 'reward_already_picked' } };
const INCOMPLETE_ERROR = { detail: { code: 'challenges_incomplete' } };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await completeChallenges(services, DATE);
});

function getSummary() {
  return services.database.runExclusive((executor) => getChallengeSummary(executor, DATE));
}

function pickCommonItem(itemIndex: number) {
  services.random.queueValues([0, itemIndex]);
  return pickReward(services, 0);
}

it('stores the pick and one owned item', async () => {
  const { item } = await pickReward(services, 2);

  expect(await readTable(services, 'RewardPick')).toEqual([
    { date: DATE, boxIndex: 2, itemId: item.id, pickedAt: PICKED_AT },
  ]);
  expect(await readTable(services, 'OwnedItem')).toEqual([
    { itemId: item.id, count: 1, firstObtainedAt: PICKED_AT },
  ]);
});

it('increments count and keeps firstObtainedAt for a duplicate', async () => {
  await pickCommonItem(0);
  await completeChallenges(services, NEXT_DATE);

  const result = await pickCommonItem(0);

  expect(result).toMatchObject({ ownedCount: 2, collectionSize: 1 });
  expect(await readTable(services, 'OwnedItem')).toEqual([
    { itemId: result.item.id, count: 2, firstObtainedAt: PICKED_AT },
  ]);
});

it('increments collectionSize for a new item', async () => {
  await pickCommonItem(0);
  await completeChallenges(services, NEXT_DATE);

  expect(await pickCommonItem(1)).toMatchObject({ ownedCount: 1, collectionSize: 2 });
});

it('refuses a pick after a challenge becomes incomplete again', async () => {
  await deleteTaskBlock(services, 'Study', DATE);

  await expect(pickReward(services, 0)).rejects.toMatchObject(INCOMPLETE_ERROR);
});

it('accepts only the first of two concurrent picks', async () => {
  const results = await Promise.allSettled([pickReward(services, 0), pickReward(services, 1)]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: ALREADY_PICKED_ERROR }]);
  expect(await readTable(services, 'OwnedItem')).toMatchObject([{ count: 1 }]);
});

it('adds no item when the RewardPick insert fails', async () => {
  await simulateFullDiskOnInsert(services, 'RewardPick');

  await expect(pickReward(services, 0)).rejects.toThrow('disk is full');

  expect(await readTable(services, 'OwnedItem')).toEqual([]);
});

it('accepts a pick in the last minute of the day', async () => {
  await setClockTime(services, `${DATE}T23:59:59`);

  await expect(pickReward(services, 0)).resolves.toMatchObject({ ownedCount: 1 });
});

it('refuses a pick at midnight, before the refresh has run', async () => {
  services.clock.setTime(`${NEXT_DATE}T00:00`);

  await expect(pickReward(services, 0)).rejects.toMatchObject(INCOMPLETE_ERROR);
});

it('refuses a second pick after the clock moves back to a picked date', async () => {
  await pickReward(services, 0);
  await setClockTime(services, `${NEXT_DATE}T09:00`);
  await setClockTime(services, `${DATE}T05:00`);

  await expect(pickReward(services, 1)).rejects.toMatchObject(ALREADY_PICKED_ERROR);
});

it('keeps the item when the clock moves to an earlier date', async () => {
  const { item } = await pickReward(services, 0);

  await setClockTime(services, '2027-01-30T12:00');

  expect(await readTable(services, 'OwnedItem')).toMatchObject([{ itemId: item.id, count: 1 }]);
});

it('reports an available reward until the pick', async () => {
  expect((await getSummary()).isRewardAvailable).toBe(true);

  await pickReward(services, 0);

  expect((await getSummary()).isRewardAvailable).toBe(false);
});

it('freezes challenge progress after the pick', async () => {
  await pickReward(services, 0);

  await deleteTaskBlock(services, 'Study', DATE);

  expect((await getSummary()).completeCount).toBe(3);
});
