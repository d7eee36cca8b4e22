import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the file as a zip', async () => {
  await createShareSheet().shareArchive('file:///a.zip');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///a.zip',
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

it('allows deletion of the file on iOS only', async () => {
  const result = await createShareSheet().shareArchive('file:///a.zip');

  expect(result).toEqual({ canDeleteFile: Platform.OS === 'ios' });
});
