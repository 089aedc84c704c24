import type { Evidence } from '@/core/models/Evidence';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

interface EvidenceEdits extends Pick<Evidence, 'kind' | 'caption' | 'date'> {
  /** The user's version of the recognised text, or null if they left it alone. */
  correctedText: string | null;
}

/** Changes what the user says about an item. Its content and the time it was added never change. */
export function editEvidence(
  { storage }: Services,
  id: string,
  { correctedText, ...description }: EvidenceEdits,
): Promise<void> {
  const correction: Partial<Evidence> =
    correctedText === null ? {} : { ocrText: correctedText, ocrState: 'done', ocrCorrected: true };

  return storage.write(async (records) => {
    const item = await records.evidence.update(id, { ...description, ...correction });
    await touchCase(records, item.caseId);
  });
}
