import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { Row } from '@/components/rows/Row';
import { Icon } from '@/components/ui/Icon';
import type { ChecklistEntry } from '@/core/logic/nextSteps/proofChecklist';
import { evidenceTitle, type Evidence } from '@/core/models/Evidence';
import { PROOF_ITEM_LABELS } from '@/core/models/ProofLink';
import { useAddEvidence } from '@/features/evidence/hooks/useAddEvidence';
import { useDisclosure } from '@/hooks/useDisclosure';

import { LinkEvidenceSheet } from './LinkEvidenceSheet';

interface Props {
  entry: ChecklistEntry;
  evidence: readonly Evidence[];
}

export function ProofRow({ entry, evidence }: Props): ReactNode {
  const { ways, isBusy } = useAddEvidence(entry.item);
  const menu = useDisclosure();
  const linking = useDisclosure();

  const title = PROOF_ITEM_LABELS[entry.item];
  const linked = evidence.filter(({ id }) => entry.evidenceIds.includes(id));
  const isMet = linked.length > 0;
  const verb = isMet ? 'Change' : 'Add';
  const link: MenuItem = {
    icon: 'link-variant',
    label: 'Choose from this case',
    onPress: linking.open,
  };

  return (
    <>
      <Row
        title={title}
        detail={isMet ? linked.map(evidenceTitle).join(', ') : 'Missing'}
        leading={
          isMet ? (
            <Icon name="check-circle" ink="accent" />
          ) : (
            <Icon name="circle-outline" ink="muted" />
          )
        }
        actions={
          <Button
            look="text"
            label={verb}
            fullLabel={`${verb}: ${title}`}
            isBusy={isBusy}
            onPress={menu.open}
          />
        }
      />
      {menu.isOpen && (
        <MenuSheet
          title={title}
          items={evidence.length > 0 ? [link, ...ways] : ways}
          onClose={menu.close}
        />
      )}
      {linking.isOpen && (
        <LinkEvidenceSheet entry={entry} evidence={evidence} onClose={linking.close} />
      )}
    </>
  );
}
