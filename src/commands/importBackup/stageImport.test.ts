import {
  exportArchive,
  importArchive,
  listOrphanFiles,
  readDataSnapshot,
  stageArchive,
} from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  editArchiveFiles,
  editBackupJson,
  removeFirstPhoto,
  replaceBackupJson,
} from '@dev/testing/editArchive';
import { readFixture } from '@dev/testing/readFixture';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';
import { strToU8, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import set from 'lodash/set';

import { getErrorMessage } from '@/lib/errors/getErrorMessage';

import { discardImport } from './stagedImport';
import { stageImport } from './stageImport';

const ARCHIVE = readFixture('backup.zip');
const JSON_ENTRY = { path: 'backup.json', size: 1000, isEncrypted: false };
const PHOTO_ENTRY = { path: 'photos/a.jpg', size: 1, isEncrypted: false };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices('2027-03-01T06:00');
  await seedPianoCheckIn(services);
});

function setJsonValue(path: string, value: unknown) {
  return editBackupJson(ARCHIVE, (backup) => set(backup, path, value));
}

it('summarizes the backup and the data that it would replace', async () => {
  expect(await stageArchive(services, ARCHIVE)).toMatchObject({
    exportedAt: '2027-02-04T13:00:00.000Z',
    backupSummary: { taskCount: 3, checkInCount: 4, photoCount: 3 },
    storedSummary: { taskCount: 1, checkInCount: 1, photoCount: 1 },
    missingPhotoCount: 0,
    lostCheckInCount: 1,
  });
});

it('counts no lost check-in when the backup has every stored one', async () => {
  const stagedImport = await stageArchive(services, await exportArchive(services));

  expect(stagedImport.lostCheckInCount).toBe(0);
});

it('counts a photo that is absent from the archive', async () => {
  expect(await stageArchive(services, removeFirstPhoto(ARCHIVE))).toMatchObject({
    backupSummary: { checkInCount: 4, photoCount: 2 },
    missingPhotoCount: 1,
  });
});

it('changes nothing when the staged import is discarded', async () => {
  const expectedSnapshot = await readDataSnapshot(services);

  await discardImport(services, await stageArchive(services, ARCHIVE));

  expect(await readDataSnapshot(services)).toEqual(expectedSnapshot);
  expect(await listOrphanFiles(services)).toEqual([]);
});

it.each([
  ['a newer schema version', /newer version/, setJsonValue('schemaVersion', 2)],
  [
    'an unknown schema version',
    /version that Goldseam doesn’t know/,
    setJsonValue('schemaVersion', '1'),
  ],
  ['an unrelated zip', /isn’t a Goldseam backup/, zipSync({ 'notes.txt': strToU8('Milk') })],
  [
    'the backup of another app',
    /isn’t a Goldseam backup/,
    replaceBackupJson(ARCHIVE, '{"schemaVersion":1}'),
  ],
  ['a truncated zip', /damaged, incomplete or not a zip/, ARCHIVE.slice(0, ARCHIVE.length / 2)],
  ['an empty file', /is empty/, new Uint8Array()],
  ['truncated JSON', /backup.json inside is damaged/, replaceBackupJson(ARCHIVE, '{"format":')],
  ['JSON in Latin-1', /UTF-8/, replaceBackupJson(ARCHIVE, Uint8Array.of(0x22, 0xe9, 0x22))],
  [
    'an invalid row',
    /table CheckIn, row 2/,
    setJsonValue('tables.CheckIn[1].photoPath', '../../x'),
  ],
  [
    'an entry outside the archive root',
    /damaged/,
    editArchiveFiles(ARCHIVE, (files) => ({ ...files, 'photos/../../x': Uint8Array.of(1) })),
  ],
  [
    'a zip of two backups',
    /more than one backup/,
    editArchiveFiles(ARCHIVE, (files) => ({
      ...mapKeys(files, (_, path) => `first/${path}`),
      ...mapKeys(files, (_, path) => `second/${path}`),
    })),
  ],
])('refuses %s with its cause, changing nothing', async (_, expectedMessage, archive) => {
  const expectedSnapshot = await readDataSnapshot(services);

  expect(await importArchive(services, archive).catch(getErrorMessage)).toMatch(expectedMessage);

  expect(await readDataSnapshot(services)).toEqual(expectedSnapshot);
  expect(await listOrphanFiles(services)).toEqual([]);
});

it('reports a disk that fills during extraction, changing nothing', async () => {
  const expectedSnapshot = await readDataSnapshot(services);

  const staging = stageImport(services, {
    archive: services.documentPicker.createDocument(ARCHIVE),
    onProgress: (progress) => services.fileStore.setDiskFull(progress >= 0.5),
  });

  expect(await staging.catch(getErrorMessage)).toMatch(/storage is full/);
  expect(await readDataSnapshot(services)).toEqual(expectedSnapshot);
  expect(await listOrphanFiles(services)).toEqual([]);
});

it.each([
  ['JSON over 128 MB', /limit of 128 MB/, [{ ...JSON_ENTRY, size: 128_000_001 }]],
  ['500,001 entries', /limit of 500,000 files/, [JSON_ENTRY, ...Array(500_000).fill(PHOTO_ENTRY)]],
  [
    'more than the free space',
    /Free at least 20.1 GB/,
    [JSON_ENTRY, { ...PHOTO_ENTRY, size: 80e9 }],
  ],
  ['a password', /has a password/, [{ ...JSON_ENTRY, isEncrypted: true }]],
])('refuses an archive with %s before extracting anything', async (_, expectedMessage, entries) => {
  jest.spyOn(services.archiver, 'listEntries').mockResolvedValue(entries);
  const extractEntry = jest.spyOn(services.archiver, 'extractEntry');

  expect(await stageArchive(services, ARCHIVE).catch(getErrorMessage)).toMatch(expectedMessage);
  expect(extractEntry).not.toHaveBeenCalled();
});

it('refuses invalid JSON before extracting any photo', async () => {
  const extractEntry = jest.spyOn(services.archiver, 'extractEntry');

  await expect(stageArchive(services, setJsonValue('tables', null))).rejects.toThrow();

  expect(extractEntry.mock.calls).toMatchObject([[{ entryPath: 'backup.json' }]]);
});
