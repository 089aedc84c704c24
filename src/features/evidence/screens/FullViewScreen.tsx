import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CardList } from '@/components/layout/CardList';
import { GoneScreen } from '@/components/layout/GoneScreen';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/ui/Text';
import { evidenceTitle, isImage } from '@/core/models/Evidence';
import { findEvidence } from '@/core/operations/evidence/readEvidence';
import { useQuery } from '@/hooks/useQuery';

import { EvidenceImage } from '../components/EvidenceImage';
import { Zoomable } from '../components/Zoomable';

// iOS draws nothing for one very long text. A passage ends at a line break, a space or its limit.
const PASSAGE = /.{1,2000}(\n|$)|.{1,2000} |.{1,2000}/gsu;

function LongText({ text }: { text: string }): ReactNode {
  const passages = (text.match(PASSAGE) ?? []).map((words, index) => ({
    id: String(index),
    words,
  }));
  return (
    <CardList
      items={passages}
      renderItem={({ words }) => <Text selectable>{words.trimEnd()}</Text>}
    />
  );
}

/** An image to zoom into, or the whole of a long text. */
export function FullViewScreen(): ReactNode {
  const { evidenceId = '' } = useLocalSearchParams<{ evidenceId?: string }>();
  const item = useQuery(findEvidence, evidenceId);
  if (item === undefined) return null;
  if (item === null) return <GoneScreen thing="evidence" />;

  return (
    <>
      <TopBar exit="close" title={evidenceTitle(item)} />
      {isImage(item) ? (
        <Zoomable>
          <EvidenceImage item={item} copy="page" />
        </Zoomable>
      ) : (
        <LongText text={item.text ?? ''} />
      )}
    </>
  );
}
