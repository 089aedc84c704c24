import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { PAPER_THEMES } from '../libraryThemes';
import { PALETTES } from '../palette';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['dark', MD3DarkTheme],
  ['light', MD3LightTheme],
])('the %s palette', (scheme, stockTheme) => {
  const palette = PALETTES[scheme];
  const hues = Object.keys(palette.tint);
  const onWorstGround = (colour) =>
    Math.min(
      ...[palette.background, palette.card, palette.inset].map((ground) =>
        contrast(colour, ground),
      ),
    );

  it.each(['text', 'muted', 'accent', ...hues])('meets WCAG AA for %s on every ground', (ink) => {
    expect(onWorstGround(palette[ink])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(hues)('meets WCAG AA for %s on its tint', (hue) => {
    expect(contrast(palette[hue], palette.tint[hue])).toBeGreaterThanOrEqual(4.5);
  });

  it('meets WCAG AA for a button’s label', () => {
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  });

  it('meets WCAG AA for a field’s outline', () => {
    expect(onWorstGround(palette.outline)).toBeGreaterThanOrEqual(3);
  });

  it('leaves none of Paper’s own colours in place', () => {
    const { colors } = PAPER_THEMES[scheme];

    expect(
      Object.keys(stockTheme.colors).filter((role) => colors[role] === stockTheme.colors[role]),
    ).toEqual([]);
  });
});
