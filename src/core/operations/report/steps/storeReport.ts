import type { AppPath } from '@/core/interfaces/FileStore';
import { nowInstant } from '@/core/logic/dates/days';
import { reportFilePath } from '@/core/logic/paths';
import type { FinishedPdf } from '@/core/logic/report/pdf/ReportPdf';
import type { Report } from '@/core/models/Report';

import { writeWithFile } from '../../files/writeWithFile';
import type { Services } from '../../Services';
import { logEvent } from '../../timeline/logEvent';

/** Keeps the file, its record and its event, or none of them. */
export async function storeReport(
  services: Services,
  { bytes, pageCount }: FinishedPdf,
  about: Pick<Report, 'caseId' | 'fileName' | 'contentSha256'>,
): Promise<Report> {
  const { device } = services;
  const id = device.crypto.randomId();
  const sha256 = await device.crypto.sha256(bytes);
  const file = { filePath: reportFilePath(id, sha256), sizeBytes: bytes.length, sha256, pageCount };
  const report = { id, ...about, ...file, createdAt: nowInstant() };
  const putAt = (path: AppPath): Promise<void> => device.files.writeBytes(path, bytes);

  await writeWithFile(services, { filePath: report.filePath, putAt }, async (records) => {
    await records.reports.insert(report);
    const text = `PDF exported: ${report.fileName}`;
    await logEvent(services, records, {
      caseId: report.caseId,
      type: 'pdfExported',
      text,
      refId: id,
    });
    return { status: 'stored' };
  });
  return report;
}
