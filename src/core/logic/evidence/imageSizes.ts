import type { ImageSize } from '@/core/interfaces/Imaging';

/**
 * Shrinks an image to a number of pixels, and never enlarges one. Counting pixels and not the long
 * edge keeps a long screenshot wide enough to read.
 */
export function fitToPixels({ width, height }: ImageSize, maxPixels: number): ImageSize {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
