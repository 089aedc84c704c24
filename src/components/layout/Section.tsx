import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/scales';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows under a heading. */
export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="strong" ink="muted" role="heading" style={styles.words}>
        {title}
      </Text>
      <Card isFlush>{children}</Card>
      {footnote && (
        <Text variant="small" ink="muted" style={styles.words}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  words: { paddingHorizontal: space.xs },
});
