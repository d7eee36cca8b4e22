import { createFile, deleteAllFiles } from '@dev/testing/expoFileHelpers';
import { Directory, File, Paths } from 'expo-file-system';

import { AppBlocker } from '../../../modules/app-blocker';
import { createFileStore } from './fileStore';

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

afterEach(deleteAllFiles);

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
