import type { Evidence } from '@/core/models/Evidence';

import type { Services } from '../Services';

export function listEvidence({ storage }: Services, caseId: string): Promise<Evidence[]> {
  return storage.read((records) => records.evidence.ofCase(caseId));
}

export function findEvidence({ storage }: Services, id: string): Promise<Evidence | null> {
  return storage.read((records) => records.evidence.find(id));
}

export function countEvidence({ storage }: Services, caseId: string): Promise<number> {
  return storage.read((records) => records.evidence.countInCase(caseId));
}
