import { use, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { font, MAX_TEXT_SCALE, textStyles } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { CoveredContext } from './CoveredContext';

/** The base of everything that takes typing. What stands around it shows the focus. */
export function Input({ style, ...props }: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const palette = usePalette();
  const isCovered = use(CoveredContext);
  return (
    <TextInput
      {...props}
      readOnly={isCovered}
      maxFontSizeMultiplier={MAX_TEXT_SCALE.body}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would set a single line off centre on iOS.
  input: {
    fontFamily: font.regular,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
