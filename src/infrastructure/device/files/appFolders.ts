import { File, Paths } from 'expo-file-system';

import type { AppPath } from '@/core/interfaces/FileStore';

export function uriOf(path: AppPath): string {
  const [root, ...names] = path.split('/');
  if (names.includes('..')) throw new Error(`${path} leads out of the app's folders.`);
  return Paths.join(root === 'documents' ? Paths.document : Paths.cache, ...names);
}

export function fileAt(path: AppPath): File {
  return new File(uriOf(path));
}

/** The file at a path, with its folder made. */
export function fileToWrite(path: AppPath): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Takes over a file that a library made, so that no copy stays in the library's own folder. */
export async function moveIn(uri: string, to: AppPath): Promise<void> {
  await new File(uri).move(fileToWrite(to), { overwrite: true });
}
