import type { Records } from '@/core/interfaces/Storage';
import { CASE_IS_FULL, MAX_ITEMS_PER_CASE } from '@/core/logic/evidence/limits';
import { refuse, type Refusal } from '@/core/logic/refusal';
import { evidenceTitle, hasFile, type Evidence } from '@/core/models/Evidence';
import type { ProofItem } from '@/core/models/ProofLink';

import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

import { nameOf } from './stageFile';

/** Where new evidence goes: a case, and perhaps the item of its checklist that it meets. */
export interface EvidenceTarget {
  caseId: string;
  proofItem?: ProofItem;
}

export type AddOutcome = { status: 'added' } | Refusal;

/** Writes the row and its event inside the caller's transaction, unless the case cannot take it. */
export async function insertEvidence(
  services: Services,
  records: Records,
  item: Evidence,
  proofItem?: ProofItem,
): Promise<AddOutcome> {
  const { id: evidenceId, caseId } = item;
  if (hasFile(item) && (await records.evidence.caseHoldsFile(caseId, item.sha256))) {
    return refuse(`${nameOf({ name: item.fileName })} is already in this case.`);
  }
  if ((await records.evidence.countInCase(caseId)) >= MAX_ITEMS_PER_CASE) {
    const subject = hasFile(item) ? nameOf({ name: item.fileName }) : 'The text';
    return refuse(`${subject} was not added. ${CASE_IS_FULL}`);
  }

  await records.evidence.insert(item);
  if (proofItem) {
    const id = services.device.crypto.randomId();
    await records.proofLinks.insert({ id, caseId, evidenceId, item: proofItem });
  }
  const text = `Evidence added: ${evidenceTitle(item)}`;
  await logEvent(services, records, { caseId, type: 'evidenceAdded', text, refId: evidenceId });
  return { status: 'added' };
}
