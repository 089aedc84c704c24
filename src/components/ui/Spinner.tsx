import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Ink } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export function Spinner({ label, ink = 'accent' }: { label: string; ink?: Ink }): ReactNode {
  const color = usePalette()[ink];
  return <ActivityIndicator accessible role="progressbar" aria-label={label} color={color} />;
}
