import type { Evidence } from '@/core/models/Evidence';

/** What to say in place of an image's text. Null when there is text, or no image. */
export function ocrNotice({ ocrState, ocrText }: Evidence): string | null {
  if (ocrState === 'pending') return 'Reading text…';
  if (ocrState === 'failed') return 'Could not read the text';
  return ocrState === 'done' && !ocrText ? 'No text found' : null;
}
