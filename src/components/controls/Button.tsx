import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Ink } from '@/theme/palette';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** For screen readers, when the label alone does not say what the button acts on. */
  fullLabel?: string;
  onPress(): void;
  look?: 'filled' | 'outlined' | 'text';
  ink?: Ink;
  icon?: IconName;
  isBusy?: boolean;
}

/** Unlike Paper's own button, its label wraps when text is enlarged. */
export function Button({
  label,
  fullLabel = label,
  onPress,
  look = 'filled',
  ink = look === 'filled' ? 'onAccent' : 'accent',
  icon,
  isBusy = false,
}: Props): ReactNode {
  const palette = usePalette();
  const looks = {
    filled: [styles.wide, { backgroundColor: palette.accent }],
    outlined: [styles.wide, styles.outlined, { borderColor: palette.outline }],
    text: null,
  };
  return (
    <Tappable
      onPress={onPress}
      aria-label={fullLabel}
      aria-busy={isBusy}
      style={[styles.button, looks[look]]}
    >
      {isBusy && <Spinner label="Working" ink={ink} />}
      {!isBusy && icon && <Icon name={icon} ink={ink} size={20} />}
      <Text variant="strong" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.inner,
    paddingVertical: space.sm,
    borderRadius: corner.round,
  },
  wide: { flexGrow: 1 },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
