import { DefaultTheme, type Theme } from 'expo-router/react-navigation';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { PALETTES, type Palette } from './palette';
import { font, textStyles } from './scales';

function paperColours(palette: Palette, opposite: Palette): MD3Theme['colors'] {
  const { accent, onAccent, card, text, muted, tint } = palette;
  return {
    primary: accent,
    onPrimary: onAccent,
    primaryContainer: tint.teal,
    onPrimaryContainer: palette.teal,
    secondary: accent,
    onSecondary: onAccent,
    secondaryContainer: tint.teal,
    onSecondaryContainer: palette.teal,
    tertiary: palette.blue,
    onTertiary: tint.blue,
    tertiaryContainer: tint.blue,
    onTertiaryContainer: palette.blue,
    error: palette.red,
    onError: tint.red,
    errorContainer: tint.red,
    onErrorContainer: palette.red,
    background: palette.background,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: palette.inset,
    onSurfaceVariant: muted,
    surfaceDisabled: tint.grey,
    onSurfaceDisabled: palette.outline,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: opposite.card,
    inverseOnSurface: opposite.text,
    inversePrimary: opposite.accent,
    shadow: PALETTES.dark.inset,
    scrim: palette.scrim,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}

function navigatorTheme(palette: Palette, dark: boolean): Theme {
  const { accent, background, card, text, divider, red } = palette;
  const colors = { primary: accent, background, card, text, border: divider, notification: red };
  return { ...DefaultTheme, dark, colors };
}

// Each of Inter's weights is a family of its own, and Android drops a family given another weight.
const interFonts = configureFonts({
  config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 },
});

// The pickers and the notice bar use these variants, which would be smaller than the app's text.
const fonts = {
  ...interFonts,
  bodyMedium: { ...interFonts.bodyMedium, ...textStyles.body },
  bodySmall: { ...interFonts.bodySmall, ...textStyles.body },
  labelLarge: { ...interFonts.labelLarge, ...textStyles.strong },
  labelMedium: { ...interFonts.labelMedium, ...textStyles.strong },
  titleSmall: { ...interFonts.titleSmall, ...textStyles.heading },
};

export const PAPER_THEMES: Record<'dark' | 'light', MD3Theme> = {
  dark: { ...MD3DarkTheme, fonts, colors: paperColours(PALETTES.dark, PALETTES.light) },
  light: { ...MD3LightTheme, fonts, colors: paperColours(PALETTES.light, PALETTES.dark) },
};

export const NAVIGATOR_THEMES: Record<'dark' | 'light', Theme> = {
  dark: navigatorTheme(PALETTES.dark, true),
  light: navigatorTheme(PALETTES.light, false),
};
