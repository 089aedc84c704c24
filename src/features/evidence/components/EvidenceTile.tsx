import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Tappable } from '@/components/controls/Tappable';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shorten } from '@/core/logic/text/wording';
import { evidenceTitle, isImage, isPdf, type Evidence } from '@/core/models/Evidence';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import { space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { evidenceFacts } from '../evidenceFacts';

import { EvidenceImage } from './EvidenceImage';
import { OcrStatus } from './OcrStatus';
import { RetryOcrButton } from './RetryOcrButton';

function Thumbnail({ item }: { item: Evidence }): ReactNode {
  const palette = usePalette();
  if (isPdf(item)) {
    return (
      <View style={[styles.thumbnail, styles.centred, { backgroundColor: palette.tint.red }]}>
        <Icon name="file-pdf-box" ink="red" size={44} />
      </View>
    );
  }
  return (
    <View style={[styles.thumbnail, { backgroundColor: palette.inset }]}>
      {isImage(item) && <EvidenceImage item={item} copy="tile" />}
      {item.text !== null && (
        <Text aria-hidden variant="small" ink="muted" numberOfLines={5} style={styles.words}>
          {shorten(item.text, 240)}
        </Text>
      )}
    </View>
  );
}

export function EvidenceTile({ item }: { item: Evidence }): ReactNode {
  const now = useNow();
  return (
    <Card isFlush style={styles.fill}>
      <Tappable
        onPress={() => router.navigate(routes.evidence(item.caseId, item.id))}
        style={styles.fill}
      >
        <Thumbnail item={item} />
        <Divider />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {evidenceTitle(item)}
          </Text>
          <Text variant="small" ink="muted">
            {evidenceFacts(item, now)}
          </Text>
          <OcrStatus item={item} />
        </View>
      </Tappable>
      <RetryOcrButton item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'flex-start' },
  thumbnail: { minHeight: 128 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  words: { margin: space.inner },
});
