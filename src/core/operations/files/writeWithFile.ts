import type { AppPath } from '@/core/interfaces/FileStore';
import type { Records } from '@/core/interfaces/Storage';
import { inDocuments } from '@/core/logic/paths';
import { isRefusal } from '@/core/logic/refusal';

import type { Services } from '../Services';

import { discardFiles } from './discardFiles';

interface NewFile {
  filePath: string;
  putAt(path: AppPath): Promise<void>;
}

/** Stores a file and then runs the transaction that refers to it. Both stay, or neither. */
export function writeWithFile<Outcome extends { status: string }>(
  services: Services,
  { filePath, putAt }: NewFile,
  work: (records: Records) => Promise<Outcome>,
): Promise<Outcome> {
  const stored = inDocuments(filePath);
  return services.queues.storedFiles(async () => {
    try {
      await putAt(stored);
      const outcome = await services.storage.write(work);
      if (isRefusal(outcome)) await discardFiles(services, [stored]);
      return outcome;
    } catch (fault) {
      await discardFiles(services, [stored]);
      throw fault;
    }
  });
}
