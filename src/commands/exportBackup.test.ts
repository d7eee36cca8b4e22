import { exportArchive, listOrphanFiles, stageArchive } from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { readBackupJson } from '@dev/testing/editArchive';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';
import { unzipSync } from 'fflate';

import { getExportStatus } from '@/lib/backup/exportStatus';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { DEFAULT_SETTINGS } from '@/lib/settings';

import { cleanUpStorage } from './cleanUpStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedPianoCheckIn(services);
});

it('names the file with the local date', async () => {
  services.clock.setTime('2027-02-02T00:30');

  await exportArchive(services);

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'goldseam-backup-2027-02-02.zip' },
  ]);
});

it('writes backup.json and both sizes of each photo', async () => {
  const archive = await exportArchive(services);

  const photoPath = readBackupJson(archive).tables.CheckIn[0]?.photoPath;
  expect(Object.keys(unzipSync(archive))).toEqual([
    'backup.json',
    `photos/${photoPath}`,
    `photos/thumbnails/${photoPath}`,
  ]);
});

it('omits blockedAppTokens from the Settings', async () => {
  const { blockedAppTokens, ...expectedSettings } = DEFAULT_SETTINGS;

  const archive = await exportArchive(services, {
    ...expectedSettings,
    blockedAppTokens: ['video'],
  });

  expect(readBackupJson(archive).settings).toEqual(expectedSettings);
});

it('exports a check-in whose photo file is missing', async () => {
  services.fileStore.files.clear();

  const stagedImport = await stageArchive(services, await exportArchive(services));

  expect(stagedImport).toMatchObject({ backupSummary: { checkInCount: 1 }, missingPhotoCount: 1 });
});

it('deletes the archive once the receiving app has finished with it', async () => {
  await exportArchive(services);

  expect(await listOrphanFiles(services)).toEqual([]);
});

it.each([
  ['keeps', '2027-02-02T17:59', 1],
  ['deletes', '2027-02-02T18:00', 0],
])('%s an archive that another app may read, at a launch on %s', async (_, now, expectedCount) => {
  services.shareSheet.canDeleteFile = false;
  await exportArchive(services);

  services.clock.setTime(now);
  await cleanUpStorage(services);

  expect(await listOrphanFiles(services)).toHaveLength(expectedCount);
});

it.each<[string, RegExp, () => unknown]>([
  [
    'free space is insufficient',
    /enough free space/,
    () => (services.fileStore.availableByteCount = 100),
  ],
  [
    'an import would refuse a row',
    /table CheckIn, row 1/,
    () => services.connection.runScript(`UPDATE CheckIn SET photoPath = '../x'`),
  ],
  [
    'an import would refuse the entry count',
    /500,000 files/,
    () => jest.spyOn(services.archiver, 'listEntries').mockResolvedValue(Array(500_001)),
  ],
  [
    'the written archive cannot be read',
    /Something went wrong/,
    () => jest.spyOn(services.archiver, 'listEntries').mockRejectedValue(new Error('ERR_UNZIP')),
  ],
  [
    'the share sheet fails',
    /Something went wrong/,
    () =>
      jest.spyOn(services.shareSheet, 'shareArchive').mockRejectedValue(new Error('no activity')),
  ],
])('fails, and records no export, when %s', async (_, expectedMessage, arrangeFailure) => {
  await arrangeFailure();

  expect(await exportArchive(services).catch(getErrorMessage)).toMatch(expectedMessage);

  expect(await services.database.runExclusive(getExportStatus)).toMatchObject({
    lastExportDate: null,
  });
  expect(services.fileStore.temporaryFiles.size).toBe(0);
});
