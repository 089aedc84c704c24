import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export function runOn(system: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', system);
}

/** A rejection as Expo's native modules make them. */
export function codedError(code: string, message = 'The call was rejected.'): Error {
  return Object.assign(new Error(message), { code });
}

// Under Jest, expo-file-system runs on the in-memory disk that it ships for tests.

export function putFile(uri: string, text: string): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

export function textAt(uri: string): string | null {
  const file = new File(uri);
  return file.exists ? file.textSync() : null;
}

export function emptyAppFolders(): void {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function emptyFolder(uri: string): Directory {
  const folder = new Directory(uri);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  return folder;
}
