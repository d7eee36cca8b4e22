import { listOrphanFiles } from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';

import { cleanUpStorage } from './cleanUpStorage';
import { deleteAllData } from './deleteAllData';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedPianoCheckIn(services);
});

function hasSeededTextInFile() {
  return /piano|arpeggios/i.test(Buffer.from(services.connection.exportFile()).toString('latin1'));
}

it('leaves no deleted text in the database file', async () => {
  await deleteAllData(services);

  expect(hasSeededTextInFile()).toBe(false);
});

it('leaves only the page that it wrote last in the write-ahead log', async () => {
  await deleteAllData(services);

  expect(await services.connection.getRows('PRAGMA wal_checkpoint')).toMatchObject([{ log: 1 }]);
});

it('erases the deleted text at the next launch when the first attempt fails', async () => {
  jest.spyOn(services.fileStore, 'clearTemporaryFiles').mockRejectedValueOnce(new Error('EIO'));
  await deleteAllData(services);
  expect(hasSeededTextInFile()).toBe(true);

  await cleanUpStorage(services);

  expect(hasSeededTextInFile()).toBe(false);
});

it('keeps newer photos when the next launch deletes the old photo directory', async () => {
  jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deleteAllData(services);
  await seedPianoCheckIn(services);

  await cleanUpStorage(services);

  expect(await listOrphanFiles(services)).toEqual([]);
  expect(services.fileStore.files.size).toBe(2);
});
