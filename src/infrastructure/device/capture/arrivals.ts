import type { AppPath } from '@/core/interfaces/FileStore';
import { inScratch } from '@/core/logic/paths';

import { expoCrypto } from '../crypto';
import { moveIn, uriOf } from '../files/appFolders';

/** Where a picked or shared file waits. Whether or not it is used, the next launch removes it. */
export function newArrivalPath(): AppPath {
  return inScratch(`arrivals/${expoCrypto.randomId()}`);
}

/** Moves the copy that a picker made, which nothing would ever remove. Gives its new address. */
export async function adoptCopy(uri: string): Promise<string> {
  // This is the user's own file, which Android lends without copying.
  if (uri.startsWith('content://')) return uri;

  const path = newArrivalPath();
  await moveIn(uri, path);
  return uriOf(path);
}
