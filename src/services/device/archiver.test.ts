import { createFile, deleteAllFiles } from '@dev/testing/expoFileHelpers';
import { File, Paths } from 'expo-file-system';
import noop from 'lodash/noop';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createArchiver } from './archiver';
import { getStoredFileUri } from './directories';

const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  addListener: noop,
  removeListeners: noop,
};
const file = { name: 'backup.json', bytes: new Uint8Array(5) };
const request = { archiveName: 'out.zip', file, directory: 'my data', onProgress: noop };

beforeAll(() => {
  NativeModules.RNZipArchive = nativeModule;
});

afterEach(() => {
  deleteAllFiles();
  jest.useRealTimers();
});

it('zips the file and the directory in place, by decoded paths', async () => {
  const archiveUri = await createArchiver().createArchive(request);

  expect(archiveUri).toBe('file:///mock/cache/Export/out.zip');
  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ['/mock/cache/Export/backup.json', expect.stringMatching('^/mock/document/media/my data/?$')],
    '/mock/cache/Export/out.zip',
    0,
  );
});

it('reports progress from the size of the output', async () => {
  jest.useFakeTimers();
  const onProgress = jest.fn();
  createFile(getStoredFileUri('my data/photos/a.jpg'), 'a'.repeat(15));
  nativeModule.zipFiles.mockImplementationOnce((_, archivePath) => {
    createFile(`file://${archivePath}`, 'a'.repeat(10));
    jest.advanceTimersToNextTimer();
  });

  await createArchiver().createArchive({ ...request, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('deletes its copy of the file when zipping fails', async () => {
  nativeModule.zipFiles.mockRejectedValueOnce(new Error('unable to zip'));

  await expect(createArchiver().createArchive(request)).rejects.toThrow('unable to zip');

  expect(new File(Paths.cache, 'Export/backup.json').exists).toBe(false);
});

it('extracts the selected entry by decoded paths', async () => {
  await createArchiver().extractEntry({
    archiveUri: 'file:///mock/cache/My%20backup.ZIP',
    entryPath: 'photos',
    outputDirectory: 'staging',
  });

  expect(nativeModule.unzip).toHaveBeenCalledWith(
    '/mock/cache/My backup.ZIP',
    '/mock/document/media/staging',
    'UTF-8',
    ['photos'],
  );
});

it('forwards progress events only while it extracts', async () => {
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementationOnce(() =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: 0.25 }),
  );

  await createArchiver().extractEntry({
    archiveUri: 'file:///a.zip',
    entryPath: 'photos',
    outputDirectory: 'staging',
    onProgress,
  });
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: 1 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
