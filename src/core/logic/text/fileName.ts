const MAX_STEM_CHARACTERS = 48;

/**
 * Turns a user's words into the stem of a file name that every file system accepts. Long words are
 * cut short, and the ending never is.
 */
export function fileStem(words: string, fallback: string, ending: string = ''): string {
  const dashed = words.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  const room = MAX_STEM_CHARACTERS - ending.length;
  const stem = Array.from(dashed).slice(0, room).join('');
  return (stem.replace(/^-|-$/g, '') || fallback) + ending;
}
