import type { Report } from '@/core/models/Report';

import type { Services } from '../Services';

/** Newest first. */
export async function listReports({ storage }: Services, caseId: string): Promise<Report[]> {
  const reports = await storage.read((records) => records.reports.ofCase(caseId));
  return reports.toReversed();
}
