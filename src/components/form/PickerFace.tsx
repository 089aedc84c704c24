import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space } from '@/theme/scales';

import { Tappable } from '../controls/Tappable';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  text: string | null;
  icon: IconName | null;
  onPress(): void;
}

/** The inside of a field whose value is chosen and not typed. */
export function PickerFace({ label, text, icon, onPress }: Props): ReactNode {
  return (
    <Tappable
      aria-label={`${label}: ${text ?? 'not set'}`}
      onPress={onPress}
      style={[styles.face, icon && styles.inset]}
    >
      <Text style={styles.text}>{text}</Text>
      {icon && <Icon name={icon} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.field,
  },
  inset: { paddingEnd: space.inner },
  text: { flex: 1 },
});
