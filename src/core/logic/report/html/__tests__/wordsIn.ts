import type { Html } from '../html';

/** What a reader sees of some markup, on one line. */
export function wordsIn(markup: Html | string): string {
  return String(markup)
    .replace(/<head>.*?<\/head>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
