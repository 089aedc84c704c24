/** "1 page", "1,200 pages" */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** "Northside Fitness · Cancellation", leaving out what is absent. */
export function joinFacts(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "company, amount and date" */
export function listInWords(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** The start of a text on one line. It ends between words, where there is a break near the end. */
export function shorten(text: string, maxLength: number): string {
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= maxLength) return line;
  const lastBreak = line.lastIndexOf(' ', maxLength - 1);
  const end = lastBreak > maxLength / 2 ? lastBreak : maxLength - 1;
  return `${line.slice(0, end).replace(/\p{Surrogate}$/u, '')}…`;
}

export const MEGABYTE = 1024 * 1024;

/** "340 KB", "1.2 MB" */
export function formatSize(bytes: number): string {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1024)} KB`;
  return `${(bytes / MEGABYTE).toFixed(1)} MB`;
}

/** A hash in groups of eight, for comparing by eye. */
export function formatHash(sha256: string): string {
  return sha256.replace(/.{8}(?!$)/g, '$& ');
}
