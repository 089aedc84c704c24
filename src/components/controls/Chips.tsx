import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Text } from '../ui/Text';

import type { Choice } from './choices';
import { Tappable } from './Tappable';

interface Props<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A line of choices, of which one can be on. */
export function Chips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  const on = { borderColor: palette.teal, backgroundColor: palette.tint.teal };
  const off = { borderColor: palette.divider };
  return (
    <View role="radiogroup" aria-label={label} style={styles.line}>
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isOn ? on : off]}>
              <Text variant={isOn ? 'smallStrong' : 'small'} ink={isOn ? 'teal' : 'muted'}>
                {choice.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  target: { borderRadius: corner.field },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.pill,
  },
});
