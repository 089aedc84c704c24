import type { Paper } from '@/core/interfaces/Printer';

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

// iOS repeats no footer from HTML, so the bottom margin keeps room for one stamped afterwards.
export const MARGINS = { top: 44, right: 46, bottom: 68, left: 46 };

export interface Size {
  width: number;
  height: number;
}

export function paperFor(country: string | null): Paper {
  const size = country !== null && LETTER_COUNTRIES.includes(country) ? LETTER : A4;
  return { ...size, margins: MARGINS };
}

export function insideMargins({ width, height }: Size): Size {
  return {
    width: width - MARGINS.left - MARGINS.right,
    height: height - MARGINS.top - MARGINS.bottom,
  };
}

export function scaleToFit(size: Size, room: Size): number {
  return Math.min(room.width / size.width, room.height / size.height);
}
