import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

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
