import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ImageEvidence } from '@/core/models/Evidence';
import { space } from '@/theme/scales';

import { useImageCopy } from '../hooks/useImageCopy';

/** Fills its parent with a reduced copy. The original is never decoded for the screen. */
export function EvidenceImage({
  item,
  copy,
}: {
  item: ImageEvidence;
  copy: 'tile' | 'page';
}): ReactNode {
  const uri = useImageCopy(item, copy);
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-off-outline" ink="muted" size={32} />
        <Text variant="small" ink="muted">
          No preview
        </Text>
      </View>
    );
  }

  return (
    <Image
      source={{ uri }}
      alt=""
      recyclingKey={item.id}
      // Its disk cache would keep pictures of evidence that has been deleted.
      cachePolicy="memory"
      allowDownscaling={copy === 'tile'}
      contentFit={copy === 'tile' ? 'cover' : 'contain'}
      contentPosition={copy === 'tile' ? 'top' : 'center'}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
