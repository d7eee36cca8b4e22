import { toLocalDate } from '@/lib/date/localDate';

import type { TestServices } from './createTestServices';
import { checkInAtStart, createBlock } from './scheduleHelpers';

/** Adds a daily "Piano" block from 18:00 to 19:00, and checks in with a photo at its first start. */
export async function seedPianoCheckIn(services: TestServices): Promise<void> {
  const date = toLocalDate(services.clock.getNow());
  const times = { date, startMin: 1080, endMin: 1140 };
  await createBlock(services, {
    taskName: 'Piano',
    ...times,
    recurrence: 'daily',
    blockApps: true,
  });

  const uri = services.fileStore.createTemporaryFile(Uint8Array.of(1, 2, 3));
  const photo = { uri, cropToSquare: false };
  await checkInAtStart(services, 'Piano', date, { reflection: 'Arpeggios', photo });
  await services.fileStore.deleteTemporaryFile(uri);
}
