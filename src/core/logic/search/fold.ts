import type { Case } from '@/core/models/Case';
import type { Evidence } from '@/core/models/Evidence';

// Letters and marks that Unicode does not decompose, with what people type in their place.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text as search compares it: without case or accents, and with one decimal mark. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}\p{Cf}]/gu, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
    .replace(/(\d),/g, '$1.');
}

const GROUPED_FIGURE = /\d{1,3}(?:[.' ]\d{3}){1,3}(?:\.\d\d?)?(?!\d)/g;
const THOUSANDS_MARK = /[.' ](?=\d{3})/g;

/** What is searched in: the folded text, and each grouped figure once more as a plain one. */
export function foldForSearching(text: string): string {
  const folded = fold(text);
  const figures = folded.match(GROUPED_FIGURE) ?? [];
  return [folded, ...figures.map((figure) => figure.replace(THOUSANDS_MARK, ''))].join(' ');
}

export function foldCase({ title, company, reference, notes }: Case): string {
  return foldForSearching([title, company, reference, notes].join('\n'));
}

export function searchableText({ text, ocrText, caption, fileName }: Evidence): string {
  return [text, ocrText, caption, fileName].join('\n');
}

export const MAX_QUERY_LENGTH = 200;

export function searchWords(query: string): string[] {
  return [...new Set(fold(query).split(/\s+/).filter(Boolean))];
}
