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
  readBackupJson,
  removeFirstPhoto,
  replaceBackupJson,
} from '@dev/testing/editArchive';
import { readFixture } from '@dev/testing/readFixture';
import { checkInAtStart, createBlock, readTable } from '@dev/testing/scheduleHelpers';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';
import isPlainObject from 'lodash/isPlainObject';
import mapKeys from 'lodash/mapKeys';
import noop from 'lodash/noop';
import set from 'lodash/set';

import { getErrorMessage } from '@/lib/errors/getErrorMessage';

import { commitImport } from './commitImport';
import { discardImport } from './stagedImport';

const ARCHIVE = readFixture('backup.zip');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedPianoCheckIn(services);
});

async function readFixtureSnapshot() {
  return readDataSnapshot(await createTestServices(undefined, readFixture('database.sqlite')));
}

function reverseKeys(_: string, value: object) {
  return isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['as exported', ARCHIVE],
  [
    'zipped again on a Mac',
    editArchiveFiles(ARCHIVE, (files) => ({
      'My backup/': new Uint8Array(),
      'My backup/.DS_Store': Uint8Array.of(0),
      'My backup/photos/.DS_Store': Uint8Array.of(0),
      '__MACOSX/My backup/._backup.json': Uint8Array.of(0),
      ...mapKeys(files, (_, path) => `My backup/${path}`),
    })),
  ],
  [
    'saved with a byte order mark, CRLF, indentation and reversed keys',
    replaceBackupJson(
      ARCHIVE,
      `\uFEFF${JSON.stringify(readBackupJson(ARCHIVE), reverseKeys, 2).replaceAll('\n', '\r\n')}`,
    ),
  ],
])('imports the version 1 backup %s as the version 1 database', async (_, archive) => {
  const { tables, generatedThroughDate } = await readFixtureSnapshot();

  await importArchive(services, archive);

  const { photos, ...rows } = await readDataSnapshot(services);
  expect(rows).toEqual({ tables, generatedThroughDate });
  expect(Object.keys(photos)).toHaveLength(6);
  expect(await listOrphanFiles(services)).toEqual([]);
});

it('preserves a Cyrillic name with a slash', async () => {
  const source = await createTestServices();
  await createBlock(source, { taskName: 'Бег/10 км' });

  await importArchive(services, await exportArchive(source));

  expect(await readTable(services, 'Task')).toMatchObject([{ name: 'Бег/10 км' }]);
});

it('preserves a reflection of 280 code points', async () => {
  const reflection = `${'a'.repeat(279)}😀`;
  const source = await createTestServices();
  await createBlock(source);
  await checkInAtStart(source, 'Study', '2027-02-01', { reflection });

  await importArchive(services, await exportArchive(source));

  expect(await readTable(services, 'CheckIn')).toMatchObject([{ reflection }]);
});

it('keeps the check-in whose photo is absent from the archive', async () => {
  await importArchive(services, removeFirstPhoto(ARCHIVE));

  expect(await readTable(services, 'CheckIn')).toEqual(
    (await readFixtureSnapshot()).tables.CheckIn,
  );
});

it('computes the search keys of an edited name and reflection', async () => {
  const archive = editBackupJson(ARCHIVE, (backup) => {
    set(backup, 'tables.Task[0].name', 'Straße');
    set(backup, 'tables.CheckIn[0].reflection', 'ÉTÉ');
  });

  await importArchive(services, archive);

  expect(await readTable(services, 'Task')).toContainEqual(
    expect.objectContaining({ nameKey: 'strasse' }),
  );
  expect(await readTable(services, 'CheckIn')).toContainEqual(
    expect.objectContaining({ reflectionKey: 'été' }),
  );
});

it('recomputes streak days that disagree with the occurrences', async () => {
  await importArchive(
    services,
    editBackupJson(ARCHIVE, (backup) => set(backup, 'tables.StreakDay', [])),
  );

  expect(await readTable(services, 'StreakDay')).toEqual(
    (await readFixtureSnapshot()).tables.StreakDay,
  );
});

it('reports a disk that fills during the transaction, changing nothing', async () => {
  const expectedSnapshot = await readDataSnapshot(services);
  // SQLite raises the limit to the current page count, so the file cannot grow.
  await services.connection.runScript('PRAGMA max_page_count = 1');

  expect(await importArchive(services, ARCHIVE).catch(getErrorMessage)).toMatch(/storage is full/);

  expect(await readDataSnapshot(services)).toEqual(expectedSnapshot);
  expect(await listOrphanFiles(services)).toEqual([]);
});

it('keeps the imported photos when the staged import is discarded after its commit', async () => {
  const stagedImport = await stageArchive(services, ARCHIVE);
  await commitImport(services, { stagedImport, onProgress: noop });

  await discardImport(services, stagedImport);

  expect(services.fileStore.files.size).toBe(6);
});
