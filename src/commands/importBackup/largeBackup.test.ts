import { createDenseProfile } from '@dev/scenarios/profiles';
import { seedHistory } from '@dev/scenarios/seedHistory';
import { readDataSnapshot } from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import sortBy from 'lodash/sortBy';

import { DEFAULT_SETTINGS } from '@/lib/settings';

import { exportBackup } from '../exportBackup';
import { commitImport } from './commitImport';
import { stageImport } from './stageImport';

// The photos here have one byte each. `npm run bench:backup` measures photos of 300 KB.
describe('a round trip of more than 3,000 photos', () => {
  const progressListeners = { export: jest.fn(), extraction: jest.fn(), commit: jest.fn() };
  let source: TestServices;
  let target: TestServices;

  beforeAll(async () => {
    source = await createTestServices();
    target = await createTestServices();
    await seedHistory(source, createDenseProfile(375), [Uint8Array.of(1), Uint8Array.of(2)]);
    jest.spyOn(source.fileStore, 'readFile');
    jest.spyOn(target.fileStore, 'readFile');

    await exportBackup(source, { onProgress: progressListeners.export }, DEFAULT_SETTINGS);
    const stagedImport = await stageImport(target, {
      archive: target.documentPicker.createDocument(source.shareSheet.sharedFiles[0].bytes),
      onProgress: progressListeners.extraction,
    });
    await commitImport(target, { stagedImport, onProgress: progressListeners.commit });
  });

  it('restores both sizes of every photo', async () => {
    const { photos } = await readDataSnapshot(target);

    expect(Object.keys(photos).length).toBeGreaterThan(2 * 3000);
    expect(photos).toEqual((await readDataSnapshot(source)).photos);
  });

  it.each(Object.entries(progressListeners))(
    'reports increasing %s progress up to 1',
    (_, listener) => {
      const values = listener.mock.calls.flat();

      expect(values).toEqual(sortBy(values));
      expect(values[0]).toBeLessThan(1);
      expect(values.at(-1)).toBe(1);
    },
  );

  it('reads no file but backup.json into JavaScript', () => {
    const paths = jest.mocked(target.fileStore.readFile).mock.calls.flat();

    expect(source.fileStore.readFile).not.toHaveBeenCalled();
    expect(paths.filter((path) => !path.endsWith('/backup.json'))).toEqual([]);
  });
});
