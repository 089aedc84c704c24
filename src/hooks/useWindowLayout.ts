import { useWindowDimensions } from 'react-native';

import { size } from '@/theme/scales';

const MIN_SPLIT_WIDTH = 900;
const MIN_SPLIT_HEIGHT = 520;
const MIN_ROOMY_HEIGHT = 620;
const MIN_ROOMY_WIDTH = 360;
const LARGE_TEXT = 1.5;

/** Enlarged text counts as less room. */
interface WindowLayout {
  /** A tablet in landscape, where the list stands beside the open screen. */
  isSplit: boolean;
  /** As on a phone on its side: headers give way to content. */
  isShort: boolean;
  /** As on a small phone: what would stand side by side is stacked. */
  isNarrow: boolean;
  hasLargeText: boolean;
  /** The width of the open screen. */
  room: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isSplit = width > height && width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
  const room = (isSplit ? width - size.listPane : width) / fontScale;
  return {
    isSplit,
    isShort: height / fontScale < MIN_ROOMY_HEIGHT,
    isNarrow: (isSplit ? size.listPane / fontScale : room) < MIN_ROOMY_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT,
    room,
  };
}
