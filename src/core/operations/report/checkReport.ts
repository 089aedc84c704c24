import type { PickedFile } from '@/core/interfaces/Capture';
import type { AppPath } from '@/core/interfaces/FileStore';
import { evidenceTypeOf } from '@/core/logic/evidence/fileType';
import { inScratch } from '@/core/logic/paths';
import { refuse, type Refusal } from '@/core/logic/refusal';
import { MEGABYTE } from '@/core/logic/text/wording';
import type { Case } from '@/core/models/Case';
import type { Report } from '@/core/models/Report';

import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';

// A file is hashed in one piece, so it has to fit in memory.
const MAX_MEGABYTES = 250;
const TOO_LARGE = refuse(`That file is over ${MAX_MEGABYTES} MB, which is too large to check.`);

export type ReportCheck =
  | { status: 'genuine'; report: Report; claim: Case }
  | { status: 'unknown'; sha256: string }
  | Refusal;

function isTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_MEGABYTES * MEGABYTE;
}

async function checkCopy({ device, storage }: Services, copy: AppPath): Promise<ReportCheck> {
  if (isTooLarge(await device.files.size(copy))) return TOO_LARGE;
  const bytes = await device.files.readBytes(copy);
  if (evidenceTypeOf(bytes) !== 'application/pdf') {
    return refuse('That file is not a PDF. Choose the report that you want to check.');
  }

  const sha256 = await device.crypto.sha256(bytes);
  return storage.read(async (records) => {
    const report = await records.reports.findByHash(sha256);
    if (!report) return { status: 'unknown', sha256 };
    return { status: 'genuine', report, claim: await records.cases.get(report.caseId) };
  });
}

/** Says whether a file is, byte for byte, a report that was exported here. */
export async function checkReport(services: Services, file: PickedFile): Promise<ReportCheck> {
  if (isTooLarge(file.sizeBytes ?? 0)) return TOO_LARGE;
  const copy = inScratch(services.device.crypto.randomId());
  try {
    await services.device.files.copyIn(file.uri, copy);
    return await checkCopy(services, copy);
  } finally {
    await discardFiles(services, [copy]);
  }
}
