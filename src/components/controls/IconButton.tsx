import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Ink } from '@/theme/palette';
import { corner } from '@/theme/scales';

import { Icon, type IconName } from '../ui/Icon';

import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  ink?: Ink;
}

export function IconButton({ icon, label, onPress, ink }: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} ink={ink} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: corner.round },
});
