import type { Records } from '@/core/interfaces/Storage';
import { inDocuments } from '@/core/logic/paths';

import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';
import type { AddOutcome } from './insertEvidence';
import type { StagedFile } from './stageFile';

/** Stores the file and then runs the transaction that refers to it. Both stay, or neither. */
export async function writeWithFile(
  services: Services,
  file: StagedFile,
  filePath: string,
  work: (records: Records) => Promise<AddOutcome>,
): Promise<AddOutcome> {
  const stored = inDocuments(filePath);
  try {
    await services.device.files.copy(file.path, stored);
    const outcome = await services.storage.write(work);
    if (outcome.status === 'refused') await discardFiles(services, [stored]);
    return outcome;
  } catch (fault) {
    await discardFiles(services, [stored]);
    throw fault;
  }
}
