import { Directory, Paths, type File } from 'expo-file-system';

import type { AppPath } from '@/core/interfaces/FileStore';

import { hasCode } from '../errorCode';
import { fileAt } from '../files/appFolders';

const CANCELLED_ON_ANDROID = 'ERR_PICKER_CANCELLED';
const CANCELLED_ON_IOS = 'ERR_FILE_PICKING_CANCELLED';

type Entry = File | Directory;

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (fault) {
    if (hasCode(fault, CANCELLED_ON_ANDROID) || hasCode(fault, CANCELLED_ON_IOS)) return null;
    throw fault;
  }
}

// At the top of a memory card, Android puts the card's id before a file's name.
function findNamed(entries: Entry[], name: string): Entry | undefined {
  return entries.find((entry) => entry.name === name || entry.name.endsWith(`:${name}`));
}

function freeNameIn(folder: Directory, file: File): string {
  const entries = folder.list();
  const { name: stem, ext } = Paths.parse(file);
  let name = file.name;
  for (let number = 2; findNamed(entries, name); number += 1) name = `${stem}-${number}${ext}`;
  return name;
}

/** The copy is native and streamed, whatever its size. It never replaces a file of the user's. */
export async function saveToFolder(path: AppPath): Promise<'saved' | 'cancelled'> {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';

  // Android copies into a picked folder only under the source's name, so the source borrows one.
  const file = fileAt(path);
  const ownName = file.name;
  const freeName = freeNameIn(folder, file);
  if (freeName !== ownName) file.rename(freeName);
  try {
    await file.copy(folder);
    return 'saved';
  } catch (fault) {
    // Half a backup must not pass for a whole one.
    findNamed(folder.list(), freeName)?.delete();
    throw fault;
  } finally {
    if (freeName !== ownName) file.rename(ownName);
  }
}
