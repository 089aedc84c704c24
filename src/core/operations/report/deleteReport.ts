import { inDocuments } from '@/core/logic/paths';
import type { Report } from '@/core/models/Report';

import { touchCase } from '../cases/touchCase';
import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';

/** Its hash goes with it, so `checkReport` no longer knows a copy that was sent. */
export async function deleteReport(services: Services, report: Report): Promise<void> {
  await services.storage.write(async (records) => {
    await records.reports.remove(report.id);
    await touchCase(records, report.caseId);
  });
  await discardFiles(services, [inDocuments(report.filePath)]);
}
