import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

/** Reports say that corrected text was corrected by the sender, and no reading overwrites it. */
export function correctOcrText(
  { storage }: Services,
  evidenceId: string,
  ocrText: string,
): Promise<void> {
  return storage.write(async (records) => {
    const item = await records.evidence.get(evidenceId);
    if (ocrText === (item.ocrText ?? '')) return;
    await records.evidence.update(evidenceId, { ocrText, ocrState: 'done', ocrCorrected: true });
    await touchCase(records, item.caseId);
  });
}
