import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Tappable } from '@/components/controls/Tappable';
import { Row } from '@/components/rows/Row';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatSize, shorten } from '@/core/logic/text/wording';
import {
  evidenceTitle,
  isImage,
  isPdf,
  type Evidence,
  type ImageEvidence,
  type PdfEvidence,
} from '@/core/models/Evidence';
import { useCopy } from '@/hooks/actions/useCopy';
import { useViewPdf } from '@/hooks/actions/useViewPdf';
import { routes } from '@/navigation/routes';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { EvidenceImage } from './EvidenceImage';

const PREVIEW_LENGTH = 500;

function ImagePreview({ item }: { item: ImageEvidence }): ReactNode {
  const backgroundColor = usePalette().inset;
  return (
    <Tappable
      aria-label="Enlarge image"
      onPress={() => router.navigate(routes.fullView(item.caseId, item.id))}
      style={[styles.image, { backgroundColor }]}
    >
      <EvidenceImage item={item} copy="page" />
      <View style={styles.zoomHint}>
        <IconTile icon="magnify-plus-outline" hue="grey" />
      </View>
    </Tappable>
  );
}

function PdfPreview({ item }: { item: PdfEvidence }): ReactNode {
  const viewPdf = useViewPdf();
  const name = item.fileName ?? evidenceTitle(item);
  return (
    <Card isFlush>
      <Row
        isStrong
        title={name}
        detail={formatSize(item.sizeBytes)}
        leading={<IconTile icon="file-pdf-box" hue="red" />}
        actions={<Button look="text" label="Open" onPress={() => viewPdf(item.filePath, name)} />}
      />
    </Card>
  );
}

function TextPreview({ item }: { item: Evidence }): ReactNode {
  const copy = useCopy();
  const text = item.text ?? '';
  const isLong = text.length > PREVIEW_LENGTH;
  return (
    <Card isFlush>
      <Text selectable style={styles.text}>
        {isLong ? shorten(text, PREVIEW_LENGTH) : text}
      </Text>
      <ButtonRow>
        {isLong && (
          <Button
            look="text"
            label="Read all"
            onPress={() => router.navigate(routes.fullView(item.caseId, item.id))}
          />
        )}
        <Button look="text" icon="content-copy" label="Copy text" onPress={() => copy(text)} />
      </ButtonRow>
    </Card>
  );
}

export function EvidencePreview({ item }: { item: Evidence }): ReactNode {
  if (isImage(item)) return <ImagePreview item={item} />;
  if (isPdf(item)) return <PdfPreview item={item} />;
  return <TextPreview item={item} />;
}

const styles = StyleSheet.create({
  image: { height: 280, borderRadius: corner.card },
  zoomHint: { position: 'absolute', end: space.sm, bottom: space.sm },
  text: { margin: space.md, marginBottom: space.xs },
});
