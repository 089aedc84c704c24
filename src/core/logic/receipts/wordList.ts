import { fold } from '../search/fold';

/** Phrases with commas between them, under the name of their language or topic. */
type Phrases = Record<string, string>;

function phrasePattern(phrase: string): string {
  return phrase.replaceAll('*', '[a-z]*').replace(/\s+/g, "[ .'/-]{0,3}");
}

/**
 * Matches any of the phrases as whole words, in folded text. A "*" stands for the rest of a word.
 * A space may be missing or be punctuation, so "sub total" also finds "SUBTOTAL" and "Sub-Total".
 */
export function wordList(groups: Phrases): RegExp {
  const longestFirst = Object.values(groups)
    .flatMap((group) => group.split(','))
    .map((phrase) => fold(phrase).trim())
    .sort((a, b) => b.length - a.length);
  return new RegExp(`(?<![a-z])(?:${longestFirst.map(phrasePattern).join('|')})(?![a-z])`);
}
