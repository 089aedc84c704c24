import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PickedFile } from '@/core/interfaces/Capture';

import { expoFiles } from '../files/fileStore';
import { phoneSystem } from '../system';

import { newArrivalPath } from './arrivals';

/**
 * On iOS the app's own share extension writes the address. On Android the sender does, and it is
 * opened with this app's rights: a path, or one of this app's providers, could name the database.
 */
function isSafeToOpen(uri: string): boolean {
  if (Platform.OS === 'ios') return uri.startsWith('file://');

  const provider = /^content:\/\/([^/]+)\//.exec(uri)?.[1];
  const ownPackage = Constants.expoConfig?.android?.package;
  if (!provider || !ownPackage) return false;
  return !decodeURIComponent(provider).includes(ownPackage);
}

/** An address often ends in a row number or a random id, which is no name to the user. */
function nameIn(uri: string): string | null {
  const { base, name, ext } = Paths.parse(uri);
  return ext === '' || z.guid().safeParse(name).success ? null : base;
}

/**
 * Copies a shared file while the sender still allows it. One that cannot be copied is handed over
 * as a missing file, so that adding it tells the user and the others are kept.
 */
export async function receiveSharedFile(uri: string): Promise<PickedFile> {
  const path = newArrivalPath();
  const file: PickedFile = {
    uri: expoFiles.uriOf(path),
    name: null,
    sizeBytes: null,
    takenOn: null,
  };
  try {
    if (!isSafeToOpen(uri)) throw new Error('A shared file is not the sender’s to share.');
    file.name = nameIn(uri);
    await expoFiles.copyIn(uri, path);
    file.sizeBytes = await expoFiles.size(path);
  } catch (fault) {
    phoneSystem.logFault(fault);
    await expoFiles.remove(path);
  }
  return file;
}
