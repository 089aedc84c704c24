import { nowInstant } from '@/core/logic/dates/days';
import { inDocuments, reportFilePath } from '@/core/logic/paths';
import type { FinishedPdf } from '@/core/logic/report/pdf/ReportPdf';
import type { Report } from '@/core/models/Report';

import { discardFiles } from '../../files/discardFiles';
import type { Services } from '../../Services';
import { logEvent } from '../../timeline/logEvent';

/** Keeps the file, its record and its event, or none of them. */
export async function storeReport(
  services: Services,
  { bytes, pageCount }: FinishedPdf,
  about: Pick<Report, 'caseId' | 'fileName' | 'contentSha256'>,
): Promise<Report> {
  const { device, storage } = services;
  const id = device.crypto.randomId();
  const sha256 = await device.crypto.sha256(bytes);
  const file = { filePath: reportFilePath(id, sha256), sizeBytes: bytes.length, sha256, pageCount };
  const report = { id, ...about, ...file, createdAt: nowInstant() };

  try {
    await device.files.writeBytes(inDocuments(report.filePath), bytes);
    await storage.write(async (records) => {
      await records.reports.insert(report);
      await logEvent(services, records, {
        caseId: report.caseId,
        type: 'pdfExported',
        text: `PDF exported: ${report.fileName}`,
        refId: id,
      });
    });
    return report;
  } catch (fault) {
    await discardFiles(services, [inDocuments(report.filePath)]);
    throw fault;
  }
}
