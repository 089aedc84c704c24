import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Evidence } from '@/core/models/Evidence';
import { space } from '@/theme/scales';

import { ocrNotice } from '../ocrNotice';

export function OcrStatus({ item }: { item: Evidence }): ReactNode {
  const notice = ocrNotice(item);
  if (!notice) return null;
  return (
    <View style={styles.line}>
      {item.ocrState === 'pending' && <Spinner label="Reading text" />}
      <Text variant="small" ink={item.ocrState === 'failed' ? 'red' : 'muted'} style={styles.text}>
        {notice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
