import {
  exportArchive,
  importArchive,
  listOrphanFiles,
  readDataSnapshot,
} from '@dev/testing/backupHelpers';
import { createTestServices } from '@dev/testing/createTestServices';
import { editBackupJson, readBackupJson } from '@dev/testing/editArchive';
import { readFixture } from '@dev/testing/readFixture';
import { setClockTime } from '@dev/testing/scheduleHelpers';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import set from 'lodash/set';

import { getErrorDetail } from '@/lib/errors/AppError';

const ARCHIVE = readFixture('backup.zip');
const ORIGINAL = readBackupJson(ARCHIVE);
const UNUSUAL_VALUES = [
  ...[undefined, null, true, false, [], {}, [null]],
  ...[-1, 0, 1, 0.5, 15, 1425, 1440, 1e21],
  ...['', ' ', '\0', 'constructor', '__proto__', '../x.jpg', '\ud83d', 'break', 'done', 'daily'],
  ...['2027-02-29', '2027-02-10', '2026-12-01', '0001-01-01', '2027-02-01T00:00:00.000Z'],
];

function listPaths(value: unknown, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

/** Picks a column first, so that long tables are no likelier than short ones. */
const mutationArbitrary = fc
  .constantFrom(
    ...Object.values(groupBy(listPaths(ORIGINAL), (path) => path.join().replace(/\d+/g, ''))),
  )
  .chain((paths) =>
    fc.record({
      path: fc.constantFrom(...paths),
      value: fc.oneof(
        fc.constantFrom<unknown>(...UNUSUAL_VALUES),
        fc.constantFrom<unknown>(...paths.map((path) => get(ORIGINAL, path))),
      ),
    }),
  );

/** Omits `StreakDay`, which an import recomputes. */
function countRows(tables: object) {
  return mapValues(omit(tables, 'StreakDay'), 'length');
}

it('imports a mutated backup whole, or refuses it with a cause and changes nothing', async () => {
  const services = await createTestServices('2027-02-20T12:00');

  const property = fc.asyncProperty(mutationArbitrary, async ({ path, value }) => {
    const archive = editBackupJson(ARCHIVE, (backup) => set(backup, path, cloneDeep(value)));
    const previousSnapshot = await readDataSnapshot(services);

    const errorDetail = await importArchive(services, archive).catch(getErrorDetail);

    const snapshot = await readDataSnapshot(services);
    if (errorDetail) {
      expect(errorDetail.code).toBe('backup_refused');
      expect(snapshot).toEqual(previousSnapshot);
    } else {
      expect(countRows(snapshot.tables)).toEqual(countRows(readBackupJson(archive).tables));
      await setClockTime(services, '2027-02-20T12:00');
      await exportArchive(services);
    }
    expect(await listOrphanFiles(services)).toEqual([]);
  });

  await fc.assert(property, { seed: 6, numRuns: 200 });
});
