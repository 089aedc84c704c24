import type { ImageSize } from '@/core/interfaces/Imaging';

import { insideMargins, scaleToFit, type Size } from '../paper';

// What is left holds the heading, also on iOS, which prints a CSS point a little larger.
const SHARE_OF_PAGE_HEIGHT = 0.76;
// A phone's screen that is printed any narrower has text of less than six points.
const MIN_LEGIBLE_WIDTH = 150;
const STRIP_WIDTH = 225;
// More than a line of text, so that a line cut at the end of one strip is whole in the next.
const STRIP_OVERLAP = 20;

/** The size of each strip, in points. All but a very long image is a single strip. */
export interface ImageLayout extends Size {
  strips: number;
}

export function layOutImage(image: ImageSize, paper: Size): ImageLayout {
  const page = insideMargins(paper);
  const room = { width: page.width, height: page.height * SHARE_OF_PAGE_HEIGHT };
  const scale = Math.min(1, scaleToFit(image, room));
  if (scale === 1 || image.width * scale >= MIN_LEGIBLE_WIDTH) {
    return { width: image.width * scale, height: image.height * scale, strips: 1 };
  }

  const width = Math.min(image.width, STRIP_WIDTH);
  const lengthToCover = (image.height * width) / image.width - STRIP_OVERLAP;
  const strips = Math.ceil(lengthToCover / (room.height - STRIP_OVERLAP));
  return { width, height: lengthToCover / strips + STRIP_OVERLAP, strips };
}
