import { Platform } from 'react-native';

export const space = { xs: 4, sm: 8, inner: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const corner = { field: 12, card: 18, pill: 22, round: 999 } as const;

export const size = {
  touch: 48,
  floatingButton: 56,
  /** Forms, sheets and running text grow no wider than this. */
  readable: 640,
  listPane: 400,
} as const;

export const FADE_MILLISECONDS = 180;

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.28)';

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  fixedWidth: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

/** How far text follows the phone's setting. Headings start large, so they need less. */
export const MAX_TEXT_SCALE = { body: 2, heading: 1.7 } as const;

export const textStyles = {
  display: { fontFamily: font.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  smallStrong: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  hash: { fontFamily: font.fixedWidth, fontSize: 13, lineHeight: 22 },
} as const;
