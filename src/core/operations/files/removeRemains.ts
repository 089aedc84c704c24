import type { AppPath } from '@/core/interfaces/FileStore';

import type { Services } from '../Services';

import { discardFiles } from './discardFiles';

/** After rows are deleted, removes their files and what the database's log still holds of them. */
export async function removeRemains(services: Services, files: readonly AppPath[]): Promise<void> {
  // In turn with image work, or a copy that is being made would land after its original has gone.
  await services.queues.images(() => discardFiles(services, files));
  await services.storage.scrub().catch(services.device.system.logFault);
}
