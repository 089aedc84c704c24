import type { AppPath } from '@/core/interfaces/FileStore';
import { inDocuments } from '@/core/logic/paths';
import { hasFile, type Evidence } from '@/core/models/Evidence';

import { touchCase } from '../cases/touchCase';
import { imageCopyPaths } from '../files/imageCopies';
import { removeRemains } from '../files/removeRemains';
import type { Services } from '../Services';

export function filesOfEvidence(item: Evidence): AppPath[] {
  return hasFile(item) ? [...imageCopyPaths(item.sha256), inDocuments(item.filePath)] : [];
}

/** The item's event stays in the timeline. */
export async function deleteEvidence(services: Services, item: Evidence): Promise<void> {
  await services.storage.write(async (records) => {
    await records.evidence.remove(item.id);
    await touchCase(records, item.caseId);
  });
  await removeRemains(services, filesOfEvidence(item));
}
