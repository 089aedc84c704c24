import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/core/logic/search/fold';
import { corner, size, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Icon } from '../ui/Icon';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange(query: string): void;
}

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: palette.inset }]}>
      <Icon name="magnify" ink="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear" ink="muted" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: corner.round,
  },
  input: { flex: 1, minWidth: 0, minHeight: size.touch },
});
