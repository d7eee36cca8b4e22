import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import noop from 'lodash/noop';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { AppBlocker } from '../../../modules/app-blocker';
import { createArchiver } from './archiver';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { createShareSheet } from './shareSheet';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const appBlocker = { excludeFromCloudBackup: jest.fn() };
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'AppBlocker' ? appBlocker : expo.requireNativeModule(name),
  };
});

const fileStore = createFileStore();

function createFile(uri: string, text = 'photo') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

afterEach(() => {
  for (const child of [...Paths.document.list(), ...Paths.cache.list()]) child.delete();
  jest.useRealTimers();
});

describe('FileStore', () => {
  it('moves a temporary file into a directory that does not exist yet', async () => {
    const { uri } = createFile(Paths.join(Paths.cache, 'ImageManipulator/a.jpg'), 'A');

    await fileStore.importFile(uri, 'photos/thumbnails/a.jpg');

    expect([...(await fileStore.readFile('photos/thumbnails/a.jpg'))]).toEqual([65]);
    expect(new File(uri).exists).toBe(false);
  });

  it('moves a directory whose path needs percent-encoding', async () => {
    createFile(fileStore.getUri('staging/100% mine #2/photos/a.jpg'));

    await fileStore.moveDirectory('staging/100% mine #2/photos', 'new');

    expect(await fileStore.getDirectoryInfo('new/photos')).toEqual({
      childNames: ['a.jpg'],
      byteCount: 5,
    });
  });

  it('reports a missing directory as empty', async () => {
    expect(await fileStore.getDirectoryInfo('photos')).toEqual({ childNames: [], byteCount: 0 });
  });

  it('keeps the database outside its root, which an export zips', async () => {
    createFile(Paths.join(Paths.document, 'SQLite/goldseam.db'));
    createFile(fileStore.getUri('photos/a.jpg'));

    expect((await fileStore.getDirectoryInfo('')).childNames).toEqual(['photos']);
  });

  it.each(['photos/a.jpg', 'photos'])('deletes %s, and accepts a repeated call', async (path) => {
    const file = createFile(fileStore.getUri('photos/a.jpg'));

    await fileStore.deleteFile(path);
    await fileStore.deleteFile(path);

    expect(file.exists).toBe(false);
  });

  it('clears only the given kinds of temporary file', async () => {
    const photo = createFile(Paths.join(Paths.cache, 'Camera/a.jpg'));
    const document = createFile(Paths.join(Paths.cache, 'DocumentPicker/a.zip'));

    await fileStore.clearTemporaryFiles(['pickedDocument', 'exportedArchive']);

    expect([photo.exists, document.exists]).toEqual([true, false]);
  });

  it('creates its root and excludes it from cloud backup', async () => {
    await fileStore.excludeFromCloudBackup();

    expect(new Directory(fileStore.getUri('')).exists).toBe(true);
    expect(AppBlocker.excludeFromCloudBackup).toHaveBeenCalled();
  });
});

describe('Archiver', () => {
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
    createFile(fileStore.getUri('my data/photos/a.jpg'), 'a'.repeat(15));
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
});

describe('DocumentPicker', () => {
  it('returns the cached copy of the selected file', async () => {
    const asset = { uri: 'file:///cache/a.ZIP', name: 'a.ZIP', size: 9, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await createDocumentPicker().pickArchive()).toEqual({ uri: asset.uri, byteCount: 9 });
  });

  it('requests a copy only on Android, where the picker makes none', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await createDocumentPicker().pickArchive();

    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'android' }),
    );
  });

  it('returns null on cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createDocumentPicker().pickArchive()).toBeNull();
  });
});

describe('ShareSheet', () => {
  it('shares a zip, and allows its deletion on iOS only', async () => {
    const result = await createShareSheet().shareArchive('file:///a.zip');

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///a.zip',
      expect.objectContaining({ mimeType: 'application/zip' }),
    );
    expect(result).toEqual({ canDeleteFile: Platform.OS === 'ios' });
  });
});
