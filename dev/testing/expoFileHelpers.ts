import { File, Paths } from 'expo-file-system';

// Under Jest, expo-file-system runs on the in-memory native module that it ships.

export function createFile(uri: string, text = 'photo'): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

export function deleteAllFiles(): void {
  for (const child of [...Paths.document.list(), ...Paths.cache.list()]) child.delete();
}
