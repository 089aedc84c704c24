import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHash } from '@/core/logic/text/wording';
import { useCopy } from '@/hooks/actions/useCopy';
import { space } from '@/theme/scales';

import { IconButton } from '../controls/IconButton';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  sha256: string;
  note: string;
}

export function HashCard({ title, sha256, note }: Props): ReactNode {
  const copy = useCopy();
  return (
    <Card>
      <Text variant="small" ink="muted" style={styles.title}>
        {title}
      </Text>
      <Text variant="hash">{formatHash(sha256)}</Text>
      <Text variant="small" ink="muted">
        {note}
      </Text>
      <View style={styles.copy}>
        <IconButton
          icon="content-copy"
          label="Copy hash"
          ink="accent"
          onPress={() => copy(sha256)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginEnd: space.xl },
  copy: { position: 'absolute', top: 0, end: space.xs },
});
