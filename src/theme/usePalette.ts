import { useTheme } from 'react-native-paper';

import { PALETTES, type Palette } from './palette';

export function usePalette(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light;
}
