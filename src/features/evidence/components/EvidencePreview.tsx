import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Tappable } from '@/components/controls/Tappable';
import { Row } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatSize } from '@/core/logic/text/wording';
import {
  evidenceTitle,
  isImage,
  isPdf,
  type Evidence,
  type ImageEvidence,
  type PdfEvidence,
} from '@/core/models/Evidence';
import { useCopy } from '@/hooks/useCopy';
import { useViewPdf } from '@/hooks/useViewPdf';
import { routes } from '@/navigation/routes';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { EvidenceImage } from './EvidenceImage';

const HEIGHT = 280;

function ImagePreview({ item }: { item: ImageEvidence }): ReactNode {
  const backgroundColor = usePalette().inset;
  return (
    <Tappable
      aria-label="Enlarge image"
      onPress={() => router.navigate(routes.image(item.caseId, item.id))}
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

function TextPreview({ text }: { text: string }): ReactNode {
  const copy = useCopy();
  return (
    <Card isFlush>
      <ScrollView nestedScrollEnabled style={styles.text}>
        <Text selectable>{text}</Text>
      </ScrollView>
      <Button look="text" icon="content-copy" label="Copy text" onPress={() => copy(text)} />
    </Card>
  );
}

export function EvidencePreview({ item }: { item: Evidence }): ReactNode {
  if (isImage(item)) return <ImagePreview item={item} />;
  if (isPdf(item)) return <PdfPreview item={item} />;
  return <TextPreview text={item.text ?? ''} />;
}

const styles = StyleSheet.create({
  image: { height: HEIGHT, borderRadius: corner.card },
  zoomHint: { position: 'absolute', end: space.sm, bottom: space.sm },
  text: { maxHeight: HEIGHT, margin: space.md, marginBottom: space.xs },
});
