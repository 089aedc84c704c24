import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { Ink } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Decoration only: the words beside an icon, or its control's label, carry the meaning. */
export function Icon({ name, ink = 'text', size = 22 }: Props): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[ink]} aria-hidden />;
}
