import { Directory, Paths, type File } from 'expo-file-system';

import type { AppPath } from '@/core/interfaces/FileStore';

import { hasCode } from '../errorCode';
import { fileAt } from '../files/appFolders';

const CANCELLED_ON_ANDROID = 'ERR_PICKER_CANCELLED';
const CANCELLED_ON_IOS = 'ERR_FILE_PICKING_CANCELLED';
const NAME_TAKEN_ON_ANDROID = 'ERR_DESTINATION_ALREADY_EXISTS';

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

/** Android copies into a picked folder only under the source's name, so the source borrows one. */
async function copyAs(file: File, folder: Directory, name: string): Promise<'saved' | 'nameTaken'> {
  if (findNamed(folder.list(), name)) return 'nameTaken';

  const ownName = file.name;
  if (name !== ownName) file.rename(name);
  try {
    await file.copy(folder);
    return 'saved';
  } catch (fault) {
    // A cloud drive lists ids in place of names, so only the copy finds out.
    if (hasCode(fault, NAME_TAKEN_ON_ANDROID)) return 'nameTaken';
    // Half a backup must not pass for a whole one.
    findNamed(folder.list(), name)?.delete();
    throw fault;
  } finally {
    if (name !== ownName) file.rename(ownName);
  }
}

/** The copy is native and streamed, whatever its size. It never replaces a file of the user's. */
export async function saveToFolder(path: AppPath): Promise<'saved' | 'cancelled'> {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';

  const file = fileAt(path);
  const { name: stem, ext } = Paths.parse(file);
  let outcome = await copyAs(file, folder, file.name);
  for (let number = 2; outcome === 'nameTaken'; number += 1) {
    outcome = await copyAs(file, folder, `${stem}-${number}${ext}`);
  }
  return outcome;
}
