import { inDocuments } from '@/core/logic/paths';
import type { Report } from '@/core/models/Report';

import { copyUnderName } from '../files/copyUnderName';
import type { Services } from '../Services';

export async function shareReport(services: Services, report: Report): Promise<void> {
  const copy = await copyUnderName(services, inDocuments(report.filePath), report.fileName, 'pdf');
  await services.device.sharing.shareFile(copy, 'application/pdf');
}
