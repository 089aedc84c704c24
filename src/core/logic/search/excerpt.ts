import { shorten } from '../text/wording';

import { fold, foldForSearching } from './fold';

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

const WORDS_BEFORE = 3;
const WORDS_AFTER = 7;
const MAX_WORD_LENGTH = 40;
const LEAD_IN_LENGTH = 10;

/** A link, or a sentence in a script without spaces, is one long word: show its matching part. */
function aroundMatch(text: string, words: readonly string[]): string {
  if (text.length <= MAX_WORD_LENGTH) return text;
  const folded = fold(text);
  const matchAt = words.map((word) => folded.indexOf(word)).find((at) => at >= 0) ?? 0;

  let start = 0;
  let foldedStart = 0;
  for (const character of text) {
    if (foldedStart >= matchAt - LEAD_IN_LENGTH) break;
    start += character.length;
    foldedStart += fold(character).length;
  }
  return (start > 0 ? '…' : '') + shorten(text.slice(start), MAX_WORD_LENGTH);
}

/** The text around the first `focus`, as it was written, with every searched word marked. */
export function excerptOf(text: string, focus: string, words: readonly string[]): ExcerptWord[] {
  const matches = (written: string): boolean =>
    words.some((word) => foldForSearching(written).includes(word));
  const written = text.trim().split(/\s+/);
  const first = written.findIndex((word) => foldForSearching(word).includes(focus));
  if (first === -1) return [];

  return written
    .slice(Math.max(0, first - WORDS_BEFORE), first + WORDS_AFTER + 1)
    .map((word) => ({ text: aroundMatch(word, words), isMatch: matches(word) }));
}
