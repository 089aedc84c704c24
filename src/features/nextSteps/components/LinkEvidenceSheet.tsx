import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { CheckRow } from '@/components/rows/CheckRow';
import type { ChecklistEntry } from '@/core/logic/nextSteps/proofChecklist';
import { evidenceTitle, type Evidence } from '@/core/models/Evidence';
import { PROOF_ITEM_LABELS } from '@/core/models/ProofLink';
import { toggleProofLink } from '@/core/operations/nextSteps/proofLinks';
import { evidenceFacts } from '@/features/evidence/evidenceFacts';
import { useAction } from '@/hooks/actions/useAction';
import { useNow, useServices } from '@/hooks/useRuntime';

interface Props {
  entry: ChecklistEntry;
  evidence: readonly Evidence[];
  onClose(): void;
}

export function LinkEvidenceSheet({ entry, evidence, onClose }: Props): ReactNode {
  const services = useServices();
  const now = useNow();
  const toggle = useAction('The checklist could not be changed.', ({ id, caseId }: Evidence) =>
    toggleProofLink(services, { caseId, evidenceId: id, item: entry.item }),
  );

  return (
    <Sheet
      title={PROOF_ITEM_LABELS[entry.item]}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {evidence.map((item) => (
        <CheckRow
          key={item.id}
          title={evidenceTitle(item)}
          detail={evidenceFacts(item, now)}
          isOn={entry.evidenceIds.includes(item.id)}
          onChange={() => toggle.run(item)}
        />
      ))}
    </Sheet>
  );
}
