import { dayOf } from '@/core/logic/dates/days';
import type { Refusal } from '@/core/logic/refusal';
import type { ReportChoices } from '@/core/logic/report/choices';
import { encodeContents, reportContents } from '@/core/logic/report/contents';
import { chooseEvidence } from '@/core/logic/report/exhibits';
import { paperFor } from '@/core/logic/report/paper';
import { startPdf } from '@/core/logic/report/pdf/startPdf';
import { refuseTooMuchPdf } from '@/core/logic/report/pdfLimit';
import { omissionWarnings } from '@/core/logic/report/PreparedExhibit';
import { reportFileName } from '@/core/logic/report/reportFileName';
import type { Report } from '@/core/models/Report';

import type { Cancelled, LongJob } from '../LongJob';
import type { Services } from '../Services';

import { prepareExhibits } from './steps/prepareExhibits';
import { printPages } from './steps/printPages';
import { readReportSource } from './steps/readReportSource';
import { storeReport } from './steps/storeReport';

export interface ExportedReport {
  status: 'exported';
  report: Report;
  /** A sentence for each exhibit whose pages or image could not be put in. */
  warnings: string[];
}

/** A step's share of the job. A step stops early when the job is cancelled. */
function partOf(job: LongJob, from: number, to: number): LongJob {
  return {
    signal: job.signal,
    onProgress: (fraction) => job.onProgress(from + fraction * (to - from)),
  };
}

export async function exportReport(
  services: Services,
  caseId: string,
  choices: ReportChoices,
  job: LongJob,
): Promise<ExportedReport | Refusal | Cancelled> {
  const { crypto, system } = services.device;
  const source = await readReportSource(services, caseId);
  const chosen = chooseEvidence(source, choices);
  const refusal = refuseTooMuchPdf(chosen.map(({ item }) => item));
  if (refusal) return refusal;

  const now = new Date();
  const fileName = reportFileName(source.claim, dayOf(now));
  const contents = reportContents(source, choices);
  const contentsJson = encodeContents(contents);
  const contentSha256 = await crypto.sha256(contentsJson);

  const paper = paperFor(system.locale().country);
  const pdf = await startPdf(paper);
  const copyKind = choices.smallerFile ? 'compactPage' : 'page';
  const exhibits = await prepareExhibits(services, pdf, chosen, copyKind, partOf(job, 0, 0.4));
  if (job.signal.aborted) return { status: 'cancelled' };

  const draft = { contents, contentSha256, exhibits, fileName, paper, now };
  await printPages(services, pdf, draft, partOf(job, 0.4, 0.85));
  if (job.signal.aborted) return { status: 'cancelled' };

  job.onProgress(0.95);
  const finished = await pdf.finish(contents.case.title, contentsJson, contentSha256);
  if (job.signal.aborted) return { status: 'cancelled' };

  const report = await storeReport(services, finished, { caseId, fileName, contentSha256 });
  job.onProgress(1);
  return { status: 'exported', report, warnings: omissionWarnings(exhibits) };
}
