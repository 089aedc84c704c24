import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { space, textStyles } from '@/theme/scales';

import { Input } from '../controls/Input';

import { FieldFrame, type FieldProps } from './FieldFrame';

const PADDING = space.inner;
const MAX_HEIGHT = 320;

interface Options extends Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize' | 'autoComplete' | 'autoCorrect' | 'placeholder'
> {
  /** How many lines to show room for. More than one makes the field multi-line. */
  lines?: number;
  onType?(typed: string): void;
  /** Rewrites the text when the user leaves the field. */
  tidyOnBlur?(typed: string): string;
}

export function TextField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  lines = 1,
  onType,
  tidyOnBlur,
  ...inputProps
}: FieldProps<Typed, Values> & Options): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref: register, value, onChange } = field;
  const minHeight = lines * textStyles.body.lineHeight + 2 * PADDING;

  const type = (typed: string): void => {
    onType?.(typed);
    onChange(typed);
  };
  const leaveField = (): void => {
    setFocused(false);
    if (tidyOnBlur) onChange(tidyOnBlur(value));
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isFocused={isFocused}>
      <Input
        {...inputProps}
        ref={register}
        aria-label={label}
        value={value}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={leaveField}
        multiline={lines > 1}
        style={[styles.input, lines > 1 && styles.multiline, { minHeight }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, paddingHorizontal: space.md },
  multiline: {
    lineHeight: textStyles.body.lineHeight,
    maxHeight: MAX_HEIGHT,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    textAlignVertical: 'top',
  },
});
