import { fold } from '../../search/fold';
import type { Row } from '../rows';

import { END_OF_HEAD, LEGAL_FORM, TRADE } from './merchantWords';
import { bareName, introducedName, isAddress, isLegalName, mayBeName } from './names';

const HEAD_ROWS = 10;
const COMMON_WORDS = new RegExp(`${TRADE.source}|${LEGAL_FORM.source}`, 'g');

/** "Restaurant", "Trading (UK) Ltd" */
function lacksOwnWords(row: string): boolean {
  const folded = fold(row).replace(/\([^)]*\)?/g, '');
  const ownWords = folded.replace(COMMON_WORDS, '');
  return ownWords !== folded && !/[\p{L}\d]/u.test(ownWords);
}

function isWrapped(above: string, row: string): boolean {
  if (!mayBeName(above)) return false;
  const breaksOff = /(&|\band|\bof|\([^)]*)$/i.test(above) || lacksOwnWords(above);
  return (breaksOff && mayBeName(bareName(row))) || row.startsWith('&') || lacksOwnWords(row);
}

function joinWrapped(rows: readonly Row[]): string[] {
  const joined: string[] = [];
  for (const { text } of rows) {
    const continues = isWrapped(joined.at(-1) ?? '', text);
    joined.push(continues ? `${joined.pop()} ${text}` : text);
  }
  return joined;
}

function upTo<Item>(items: readonly Item[], isEnd: (item: Item) => boolean): readonly Item[] {
  const end = items.findIndex(isEnd);
  return end < 0 ? items : items.slice(0, end);
}

function startsBody({ folded }: Row): boolean {
  const leavesSeller = folded.replace(/^\W+/, '').search(END_OF_HEAD) === 0;
  const isItem = /[a-z]{3}.*[^\d.]\d+\.\d\d$/.test(folded);
  return leavesSeller || isItem;
}

/** The first name at the top, unless the company's legal name follows before its address. */
export function nameInHead(rows: readonly Row[]): string | null {
  const head = joinWrapped(upTo(rows.slice(0, HEAD_ROWS), startsBody)).map(
    (row) => introducedName(row) ?? bareName(row),
  );
  const first = head.findIndex(mayBeName);
  if (first < 0) return null;
  const names = upTo(head.slice(first), (row) => isAddress(fold(row))).filter(mayBeName);
  return names.find(isLegalName) ?? names[0] ?? null;
}
