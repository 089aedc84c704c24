import { inDocuments } from '@/core/logic/paths';
import { defaultChoices, type ReportChoices } from '@/core/logic/report/choices';
import type { Report } from '@/core/models/Report';
import { CASE_ID } from 'test/builders';
import type { TestPhone } from 'test/TestPhone';

import type { LongJob } from '../../LongJob';
import { exportReport } from '../exportReport';

/** Exports `aCase()`, ticked as the screen starts unless told otherwise. */
export async function exportFrom(
  phone: TestPhone,
  ticks: Partial<ReportChoices> = {},
  job: Partial<LongJob> = {},
) {
  const choices = defaultChoices(await phone.rows('evidence'), await phone.rows('messages'));
  const unwatched = { signal: { aborted: false }, onProgress: () => {} };
  return exportReport(phone.services, CASE_ID, { ...choices, ...ticks }, { ...unwatched, ...job });
}

export function bytesOf(phone: TestPhone, report: Report): Promise<Uint8Array> {
  return phone.device.files.readBytes(inDocuments(report.filePath));
}
