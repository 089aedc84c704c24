export type Hue = 'teal' | 'red' | 'amber' | 'blue' | 'violet' | 'grey';
/** The colours that text and icons may have. */
export type Ink = Hue | 'text' | 'muted' | 'accent' | 'onAccent';

export interface Palette extends Record<Ink, string> {
  background: string;
  card: string;
  inset: string;
  divider: string;
  outline: string;
  scrim: string;
  /** The ground for text of the same hue. */
  tint: Record<Hue, string>;
}

export const PALETTES: Record<'dark' | 'light', Palette> = {
  dark: {
    background: '#12162a',
    card: '#1b2340',
    inset: '#0d1122',
    divider: '#2b3354',
    outline: '#737ba3',
    scrim: 'rgba(4, 6, 14, 0.72)',
    text: '#eceef8',
    muted: '#a6adc9',
    accent: '#34c79a',
    onAccent: '#06231a',
    teal: '#5fe0b6',
    red: '#ff9494',
    amber: '#f9c74f',
    blue: '#8ebcff',
    violet: '#c0aaff',
    grey: '#b7bdd3',
    tint: {
      teal: '#0f312c',
      red: '#3a1820',
      amber: '#362a0d',
      blue: '#152a52',
      violet: '#292050',
      grey: '#282e48',
    },
  },
  light: {
    background: '#f5f7fb',
    card: '#ffffff',
    inset: '#eaeef6',
    divider: '#dde2ee',
    outline: '#7c8498',
    scrim: 'rgba(23, 27, 46, 0.48)',
    text: '#171b2e',
    muted: '#555d72',
    accent: '#0b7557',
    onAccent: '#ffffff',
    teal: '#0b6b50',
    red: '#b3202a',
    amber: '#8a5300',
    blue: '#1d55b3',
    violet: '#5b3fc4',
    grey: '#4b5268',
    tint: {
      teal: '#dff4ec',
      red: '#fdebec',
      amber: '#fdf1d6',
      blue: '#e4eeff',
      violet: '#eee9ff',
      grey: '#e9ecf3',
    },
  },
};
