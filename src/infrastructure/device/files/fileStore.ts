import { Directory, File, FileMode, Paths } from 'expo-file-system';
// These work off the JavaScript thread, where their counterparts in the main entry block it.
import {
  copyAsync,
  deleteAsync,
  readAsStringAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';

import type { AppPath, ByteRange, FileStore } from '@/core/interfaces/FileStore';
import { FOLDERS } from '@/core/logic/paths';

import { fileAt, fileToWrite, moveIn, uriOf } from './appFolders';

const MAX_UTF8_BYTES_PER_UNIT = 3;
const SPARE_BYTES = 10_000_000;

async function copyIn(uri: string, to: AppPath): Promise<void> {
  const target = fileToWrite(to);
  // `File.copy` trusts the source's length, so an Android app that streams it gives an empty copy.
  if (uri.startsWith('content://')) await copyAsync({ from: uri, to: target.uri });
  else await new File(uri).copy(target, { overwrite: true });
}

async function readRange(path: AppPath, { offset, length }: ByteRange): Promise<Uint8Array> {
  // A handle blocks. Without a pause, a loop of reads would draw no progress and miss Cancel.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const handle = fileAt(path).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function append(path: AppPath, text: string, encoding: 'utf8' | 'base64'): Promise<void> {
  // On a full disk, iOS's append raises an exception that Swift cannot catch.
  if (Paths.availableDiskSpace < text.length * MAX_UTF8_BYTES_PER_UNIT + SPARE_BYTES) {
    throw new Error('The disk is full.');
  }
  await writeAsStringAsync(fileToWrite(path).uri, text, { encoding, append: true });
}

export const expoFiles: FileStore = {
  uriOf,
  copyIn,
  async release(uri) {
    if (uri.startsWith(uriOf(FOLDERS.scratch))) await deleteAsync(uri, { idempotent: true });
  },
  copy: async (from, to) => copyIn(uriOf(from), to),
  move: async (from, to) => moveIn(uriOf(from), to),
  remove: async (path) => deleteAsync(uriOf(path), { idempotent: true }),
  exists: async (path) => fileAt(path).exists,

  async size(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`There is no file at ${path}.`);
    return file.size;
  },

  async list(folder) {
    const directory = new Directory(uriOf(folder));
    if (!directory.exists) return [];
    return directory.list().map(({ name }): AppPath => `${folder}/${name}`);
  },

  readBytes: async (path, range) => (range ? readRange(path, range) : fileAt(path).bytes()),

  async readBase64(path, range) {
    if (!range) return fileAt(path).base64();
    const { offset: position, length } = range;
    return readAsStringAsync(uriOf(path), { encoding: 'base64', position, length });
  },

  writeBytes: async (path, bytes) => fileToWrite(path).write(bytes),
  appendText: (path, text) => append(path, text, 'utf8'),
  appendBase64: (path, base64) => append(path, base64, 'base64'),
  freeBytes: async () => Paths.availableDiskSpace,
};
