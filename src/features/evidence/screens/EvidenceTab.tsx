import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { CardList } from '@/components/layout/CardList';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { listEvidence } from '@/core/operations/evidence/readEvidence';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { EvidenceTile } from '../components/EvidenceTile';
import { useAddEvidence } from '../hooks/useAddEvidence';
import { useOcrAnnouncements } from '../hooks/useOcrAnnouncements';

const TILE_WIDTH = 210;

export function EvidenceTab(): ReactNode {
  const items = useQuery(listEvidence, useCurrentCase().claim.id);
  const columns = Math.max(1, Math.round(useWindowLayout().room / TILE_WIDTH));
  const { ways, isBusy } = useAddEvidence();
  const sheet = useDisclosure();
  useOcrAnnouncements(items);

  return (
    <>
      <CardList
        items={items}
        columns={columns}
        renderItem={(item) => <EvidenceTile item={item} />}
        empty={
          <EmptyState
            icon="paperclip"
            title="No evidence yet"
            message="Add receipts, screenshots, e-mails and notes of calls as they happen."
          />
        }
      />
      <FloatingButton label="Add evidence" word="Add" isBusy={isBusy} onPress={sheet.open} />
      {sheet.isOpen && <MenuSheet title="Add evidence" items={ways} onClose={sheet.close} />}
    </>
  );
}
