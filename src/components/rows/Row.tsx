import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Ink } from '@/theme/palette';
import { size, space } from '@/theme/scales';

import { Tappable } from '../controls/Tappable';
import { Text } from '../ui/Text';

interface Props extends AccessibilityProps {
  title: string;
  detail?: string | null;
  ink?: Ink;
  detailInk?: Ink;
  isStrong?: boolean;
  leading?: ReactNode;
  /** Shown at the end of the row, as part of it. */
  trailing?: ReactNode;
  /** Buttons of their own. They stand outside the row, so that a screen reader reaches them. */
  actions?: ReactNode;
  onPress?(): void;
}

/** A line in a card or a sheet. */
export function Row({
  title,
  detail,
  ink,
  detailInk = 'muted',
  isStrong = false,
  leading,
  trailing,
  actions,
  onPress,
  ...accessibility
}: Props): ReactNode {
  const isStacked = useWindowLayout().hasLargeText;
  const style = [styles.content, actions && !isStacked ? styles.besideActions : styles.fullWidth];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant={isStrong ? 'strong' : 'body'} ink={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" ink={detailInk}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={isStacked ? styles.stacked : styles.row}>
      {onPress ? (
        <Tappable {...accessibility} onPress={onPress} style={style}>
          {content}
        </Tappable>
      ) : (
        <View accessible {...accessibility} style={style}>
          {content}
        </View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-end' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch + space.xs,
    gap: space.inner,
    paddingStart: space.md,
    paddingVertical: space.inner,
  },
  besideActions: { flex: 1 },
  fullWidth: { width: '100%', paddingEnd: space.md },
  words: { flex: 1 },
  actions: { flexDirection: 'row', paddingHorizontal: space.xs },
});
