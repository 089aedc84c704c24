import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** Marks words inside a text, and takes its type from that text. */
export function Highlight({ children }: { children: string }): ReactNode {
  const { amber, tint } = usePalette();
  return <Text style={{ color: amber, backgroundColor: tint.amber }}>{children}</Text>;
}
