import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { Ink } from '@/theme/palette';
import { MAX_TEXT_SCALE, textStyles } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
  children: ReactNode;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const isLarge = textStyles[variant].fontSize > textStyles.body.fontSize;
  return (
    <PaperText
      maxFontSizeMultiplier={isLarge ? MAX_TEXT_SCALE.heading : MAX_TEXT_SCALE.body}
      {...props}
      style={[textStyles[variant], { color: palette[ink] }, style]}
    />
  );
}
