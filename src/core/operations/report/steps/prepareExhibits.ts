import { inDocuments } from '@/core/logic/paths';
import type { ChosenEvidence } from '@/core/logic/report/exhibits';
import type { ReportPdf } from '@/core/logic/report/pdf/ReportPdf';
import type { Enclosure, PreparedExhibit } from '@/core/logic/report/PreparedExhibit';
import { isImage, isPdf } from '@/core/models/Evidence';

import { ensureImageCopy, type CopyKind } from '../../files/imageCopies';
import type { Advance } from '../../LongJob';
import type { Services } from '../../Services';

async function enclose(
  services: Services,
  pdf: ReportPdf,
  { item, exhibit }: ChosenEvidence,
  copyKind: CopyKind,
): Promise<Enclosure> {
  const { files, images, system } = services.device;
  try {
    if (isPdf(item)) return await pdf.enclose(await files.readBytes(inDocuments(item.filePath)));
    if (!isImage(item) || exhibit.imageWithheld) return { kind: 'none' };
    const path = await ensureImageCopy(services, item, copyKind);
    return { kind: 'image', path, size: await images.measure(path) };
  } catch (fault) {
    system.logFault(fault);
    return { kind: 'omitted', reason: isPdf(item) ? 'unreadablePdf' : 'unreadableImage' };
  }
}

/** Opens every file before anything is printed, because the index says what became of each. */
export async function prepareExhibits(
  services: Services,
  pdf: ReportPdf,
  chosen: readonly ChosenEvidence[],
  copyKind: CopyKind,
  advance: Advance,
): Promise<PreparedExhibit[]> {
  const prepared: PreparedExhibit[] = [];
  for (const evidence of chosen) {
    const enclosure = await enclose(services, pdf, evidence, copyKind);
    prepared.push({ ...evidence.exhibit, enclosure });
    await advance(prepared.length / chosen.length);
  }
  return prepared;
}
