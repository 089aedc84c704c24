import type { ProofLink } from '@/core/models/ProofLink';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

export function listProofLinks({ storage }: Services, caseId: string): Promise<ProofLink[]> {
  return storage.read((records) => records.proofLinks.ofCase(caseId));
}

/** Links a piece of evidence to an item of the checklist, or unlinks it if it is linked. */
export function toggleProofLink(
  { device, storage }: Services,
  { caseId, evidenceId, item }: Omit<ProofLink, 'id'>,
): Promise<void> {
  return storage.write(async (records) => {
    const links = await records.proofLinks.ofCase(caseId);
    const existing = links.find((link) => link.evidenceId === evidenceId && link.item === item);
    if (existing) await records.proofLinks.remove(existing.id);
    else
      await records.proofLinks.insert({ id: device.crypto.randomId(), caseId, evidenceId, item });
    await touchCase(records, caseId);
  });
}
