import { inDocuments } from '@/core/logic/paths';

import { filesOfEvidence } from '../evidence/deleteEvidence';
import { removeRemains } from '../files/removeRemains';
import { reconcileNotifications } from '../reminders/reconcileNotifications';
import type { Services } from '../Services';

/** Rows go first: a file without a row is swept at launch, but a row without its file is damage. */
export async function deleteCase(services: Services, caseId: string): Promise<void> {
  const files = await services.storage.write(async (records) => {
    const evidence = await records.evidence.ofCase(caseId);
    const reports = await records.reports.ofCase(caseId);
    await records.cases.remove(caseId);
    return [
      ...evidence.flatMap(filesOfEvidence),
      ...reports.map((report) => inDocuments(report.filePath)),
    ];
  });
  await reconcileNotifications(services);
  await removeRemains(services, files);
}
