import uniq from 'lodash/uniq';

import { getChallengeSummary } from '@/lib/challenges/challengeSummary';
import { findItemDef, RARITIES } from '@/lib/rewards/catalogue';
import { listOwnedItems } from '@/lib/rewards/sql';

import { createTestServices, type TestServices } from '../testing/createTestServices';
import { readTable, setClockTime } from '../testing/scheduleHelpers';
import { seedScenario } from '.';

const TODAY = '2027-02-01';

async function loadScenario(scenario: string, time: string) {
  const services = await createTestServices(`${TODAY}T${time}`);
  await seedScenario(services, scenario);
  await setClockTime(services, `${TODAY}T${time}`);
  return services;
}

describe('challenges-complete', () => {
  it.each(['00:00', '03:10', '07:20', '12:00', '23:59'])('has a reward at %s', async (time) => {
    const { connection } = await loadScenario('challenges-complete', time);

    expect(await getChallengeSummary(connection, TODAY)).toEqual({
      completeCount: 3,
      isRewardAvailable: true,
    });
  });
});

describe('three-months', () => {
  let services: TestServices;

  beforeAll(async () => {
    services = await loadScenario('three-months', '12:00');
  });

  it('owns 23 items over all rarities', async () => {
    const ownedItems = await listOwnedItems(services.connection);
    const rarities = ownedItems.map(({ itemId }) => findItemDef(itemId)?.rarity);

    expect(ownedItems).toHaveLength(23);
    expect(uniq(rarities).sort()).toEqual([...RARITIES].sort());
  });

  it('has a RewardPick on an earlier date for each owned item and duplicate', async () => {
    const expectedItems = await services.connection.getRows(
      `SELECT itemId, count(*) AS count, min(pickedAt) AS firstObtainedAt
       FROM RewardPick WHERE date < ? GROUP BY itemId ORDER BY itemId`,
      [TODAY],
    );

    expect(await readTable(services, 'OwnedItem')).toEqual(expectedItems);
  });
});
