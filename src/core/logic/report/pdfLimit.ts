import { evidenceTitle, isPdf, type Evidence } from '@/core/models/Evidence';

import { refuse, type Refusal } from '../refusal';
import { formatSize, MEGABYTE } from '../text/wording';

// The whole report is held in memory while it is put together.
const MAX_PDF_MEGABYTES = 50;

export function refuseTooMuchPdf(ticked: readonly Evidence[]): Refusal | null {
  const pdfs = ticked.filter(isPdf).sort((a, b) => b.sizeBytes - a.sizeBytes);
  const totalBytes = pdfs.reduce((sum, pdf) => sum + pdf.sizeBytes, 0);
  const [largest] = pdfs;
  if (!largest || totalBytes <= MAX_PDF_MEGABYTES * MEGABYTE) return null;

  return refuse(
    `The ticked PDFs come to more than the ${MAX_PDF_MEGABYTES} MB that a report can hold. ` +
      `Untick some: the largest is “${evidenceTitle(largest)}”, at ${formatSize(largest.sizeBytes)}.`,
  );
}
