import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { proofChecklist } from '@/core/logic/nextSteps/proofChecklist';
import { listEvidence } from '@/core/operations/evidence/readEvidence';
import { listProofLinks } from '@/core/operations/nextSteps/proofLinks';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';

import { ProofRow } from './ProofRow';

export function ProofChecklist(): ReactNode {
  const { id, type } = useCurrentCase().claim;
  const links = useQuery(listProofLinks, id);
  const evidence = useQuery(listEvidence, id);
  if (!links || !evidence) return null;

  const checklist = proofChecklist(type, links);
  const met = checklist.filter((entry) => entry.evidenceIds.length > 0);
  return (
    <Section title={`Proof: ${met.length} of ${checklist.length}`}>
      {checklist.map((entry) => (
        <ProofRow key={entry.item} entry={entry} evidence={evidence} />
      ))}
    </Section>
  );
}
