import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GoneScreen } from '@/components/layout/GoneScreen';
import { TopBar } from '@/components/layout/TopBar';
import { evidenceTitle, isImage } from '@/core/models/Evidence';
import { findEvidence } from '@/core/operations/evidence/readEvidence';
import { useQuery } from '@/hooks/useQuery';

import { EvidenceImage } from '../components/EvidenceImage';
import { Zoomable } from '../components/Zoomable';

export function ImageScreen(): ReactNode {
  const { evidenceId = '' } = useLocalSearchParams<{ evidenceId?: string }>();
  const item = useQuery(findEvidence, evidenceId);
  if (item === undefined) return null;
  if (item === null || !isImage(item)) return <GoneScreen thing="image" />;

  return (
    <>
      <TopBar exit="close" title={evidenceTitle(item)} />
      <Zoomable>
        <EvidenceImage item={item} copy="page" />
      </Zoomable>
    </>
  );
}
