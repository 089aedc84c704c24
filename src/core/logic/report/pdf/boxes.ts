import type { PageBoundingBox, PDFArray, PDFPage } from '@cantoo/pdf-lib';

import type { Size } from '../paper';

export interface Point {
  x: number;
  y: number;
}

export function cornersOf(rectangle: PDFArray): Point[] {
  const { x, y, width, height } = rectangle.asRectangle();
  return [
    { x, y },
    { x: x + width, y },
    { x, y: y + height },
    { x: x + width, y: y + height },
  ];
}

export function boxAround(points: readonly Point[]): PageBoundingBox {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    bottom: Math.min(...ys),
    right: Math.max(...xs),
    top: Math.max(...ys),
  };
}

export function sizeOf({ left, bottom, right, top }: PageBoundingBox): Size {
  return { width: right - left, height: top - bottom };
}

export function hasArea({ left, bottom, right, top }: PageBoundingBox): boolean {
  return right > left && top > bottom;
}

/** The part of a page that a viewer shows. */
export function visibleBox({ node }: PDFPage): PageBoundingBox {
  const media = boxAround(cornersOf(node.MediaBox()));
  const crop = boxAround(cornersOf(node.CropBox() ?? node.MediaBox()));
  const overlap = {
    left: Math.max(media.left, crop.left),
    bottom: Math.max(media.bottom, crop.bottom),
    right: Math.min(media.right, crop.right),
    top: Math.min(media.top, crop.top),
  };
  return hasArea(overlap) ? overlap : media;
}
