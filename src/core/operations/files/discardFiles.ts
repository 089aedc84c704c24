import type { AppPath } from '@/core/interfaces/FileStore';

import type { Services } from '../Services';

/** Removes files that no row refers to. One that resists is left to the next launch's sweep. */
export async function discardFiles({ device }: Services, paths: readonly AppPath[]): Promise<void> {
  for (const path of paths) {
    await device.files.remove(path).catch(device.system.logFault);
  }
}
