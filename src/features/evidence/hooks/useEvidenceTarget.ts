import { useLocalSearchParams } from 'expo-router';

import { isProofItem } from '@/core/models/ProofLink';
import type { EvidenceTarget } from '@/core/operations/evidence/insertEvidence';
import { useCurrentCase } from '@/hooks/useCurrentCase';

export function useEvidenceTarget(): EvidenceTarget {
  const { proofItem } = useLocalSearchParams();
  const caseId = useCurrentCase().claim.id;
  return isProofItem(proofItem) ? { caseId, proofItem } : { caseId };
}
