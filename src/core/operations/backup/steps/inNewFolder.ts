import type { AppPath } from '@/core/interfaces/FileStore';
import { BackupRefused } from '@/core/logic/backup/refusals';
import { inScratch } from '@/core/logic/paths';
import { refuse, type Refusal } from '@/core/logic/refusal';

import { discardFiles } from '../../files/discardFiles';
import { unlessCancelled, type Cancelled } from '../../LongJob';
import type { Services } from '../../Services';

/** Gives the work a scratch folder, which is kept only if the work succeeds. */
export function inNewFolder<Result>(
  services: Services,
  work: (folder: AppPath) => Promise<Result>,
): Promise<Result | Refusal | Cancelled> {
  const folder = inScratch(services.device.crypto.randomId());
  const clearUp = async (error: unknown): Promise<Refusal> => {
    await discardFiles(services, [folder]);
    if (error instanceof BackupRefused) return refuse(error.message);
    throw error;
  };
  return unlessCancelled(work(folder).catch(clearUp));
}
