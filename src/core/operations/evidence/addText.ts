import { refuse } from '@/core/logic/refusal';
import { countOf } from '@/core/logic/text/wording';
import { MAX_TEXT_LENGTH } from '@/core/models/Evidence';

import type { Services } from '../Services';

import { insertEvidence, type AddOutcome, type EvidenceTarget } from './insertEvidence';
import { textEvidence, type TextFields } from './newEvidence';

export async function addText(
  services: Services,
  { caseId, proofItem }: EvidenceTarget,
  fields: TextFields,
): Promise<AddOutcome> {
  if (fields.text.length > MAX_TEXT_LENGTH) {
    return refuse(`The text is longer than ${countOf(MAX_TEXT_LENGTH, 'character')}.`);
  }
  const item = await textEvidence(services, caseId, fields);
  if (!item.text) return refuse('The text is empty.');
  return services.storage.write((records) => insertEvidence(services, records, item, proofItem));
}
