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

import {
  between,
  followJob,
  unlessCancelled,
  type Advance,
  type Cancelled,
  type LongJob,
} from '../LongJob';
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

async function makeReport(
  services: Services,
  caseId: string,
  choices: ReportChoices,
  advance: Advance,
): Promise<ExportedReport | Refusal> {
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
  const exhibits = await prepareExhibits(services, pdf, chosen, copyKind, between(0, 0.4, advance));
  const draft = { contents, contentSha256, exhibits, fileName, paper, now };
  await printPages(services, pdf, draft, between(0.4, 0.9, advance));
  const finished = await pdf.finish(contents.case.title, contentsJson, contentSha256);
  await advance(1);

  const report = await storeReport(services, finished, { caseId, fileName, contentSha256 });
  return { status: 'exported', report, warnings: omissionWarnings(exhibits) };
}

export function exportReport(
  services: Services,
  caseId: string,
  choices: ReportChoices,
  job: LongJob,
): Promise<ExportedReport | Refusal | Cancelled> {
  return unlessCancelled(makeReport(services, caseId, choices, followJob(job)));
}
