const MAX_STEM_CHARACTERS = 48;

/** Turns a user's words into the stem of a file name that every file system accepts. */
export function fileStem(words: string, fallback: string): string {
  const dashed = words.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  const stem = Array.from(dashed).slice(0, MAX_STEM_CHARACTERS).join('');
  return stem.replace(/^-|-$/g, '') || fallback;
}
