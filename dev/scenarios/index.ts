import { getMinuteOfDay } from '@/lib/date/localTime';
import { floorToSlot } from '@/lib/schedule/blockInput';

import { ensureOpenBlock } from './ensureOpenBlock';
import { createCompletedDayProfile, createDenseProfile, THREE_MONTHS_PROFILE } from './profiles';
import { seedHistory, type SeedServices } from './seedHistory';
import { NEARLY_FULL_COLLECTION, PARTIAL_COLLECTION, seedRewards } from './seedRewards';

const FIVE_YEARS_DAY_COUNT = 1826;

export async function seedScenario(
  services: SeedServices,
  scenario: string,
  photos?: Uint8Array[],
): Promise<void> {
  switch (scenario) {
    case 'empty':
      return;
    case 'three-months':
      await seedHistory(services, THREE_MONTHS_PROFILE, photos);
      await seedRewards(services, PARTIAL_COLLECTION, THREE_MONTHS_PROFILE.dayCount);
      return ensureOpenBlock(services, 'Thesis writing');
    case 'challenges-complete': {
      const slotStartMin = floorToSlot(getMinuteOfDay(services.clock.getNow()));
      return seedHistory(services, createCompletedDayProfile(slotStartMin), photos);
    }
    case 'five-years':
      await seedHistory(services, createDenseProfile(FIVE_YEARS_DAY_COUNT), photos);
      return seedRewards(services, NEARLY_FULL_COLLECTION, FIVE_YEARS_DAY_COUNT);
    default:
      throw new RangeError(`unknown scenario "${scenario}"`);
  }
}
