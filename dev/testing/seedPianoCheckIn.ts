import type { TestServices } from './createTestServices';
import { checkInAtStart, createBlock, createPhoto, getToday } from './scheduleHelpers';

/** Adds a daily "Piano" block from 18:00 to 19:00, and checks in with a photo at its first start. */
export async function seedPianoCheckIn(services: TestServices): Promise<void> {
  const date = getToday(services);
  const times = { date, startMin: 1080, endMin: 1140 };
  await createBlock(services, {
    taskName: 'Piano',
    ...times,
    recurrence: 'daily',
    blockApps: true,
  });

  const photo = createPhoto(services, Uint8Array.of(1, 2, 3));
  await checkInAtStart(services, 'Piano', date, { reflection: 'Arpeggios', photo });
  await services.fileStore.deleteTemporaryFile(photo.uri);
}
