import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corner, size, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Text } from '../ui/Text';

export interface FieldProps<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  /** What the field stands on, which shows behind its label. */
  ground?: 'background' | 'card';
  children: ReactNode;
}

/** The outline, label and error that every kind of field has. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  ground = 'background',
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const focusInk = isFocused ? 'accent' : null;
  const emphasis = error ? 'red' : focusInk;
  const borderColor = palette[emphasis ?? 'outline'];
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View>
      <Text
        aria-hidden
        variant="small"
        ink={emphasis ?? 'muted'}
        style={[styles.label, { backgroundColor: palette[ground] }]}
      >
        {label}
      </Text>
      <View
        style={[
          styles.outline,
          { borderColor, backgroundColor: palette.card },
          emphasis && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {children}
      </View>
      {error && (
        <Text role="alert" variant="small" ink="red" style={styles.note}>
          {error}
        </Text>
      )}
      {!error && hint && (
        <Text variant="small" ink="muted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: space.inner,
    marginTop: -space.xs,
    marginBottom: -space.sm,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    pointerEvents: 'none',
  },
  outline: {
    flexDirection: 'row',
    minHeight: size.touch + space.xs,
    borderWidth: 1,
    borderRadius: corner.field,
  },
  note: { marginTop: space.xs, marginHorizontal: space.xs },
});
