import { fold } from '../search/fold';

export interface Row {
  text: string;
  /** Without case or accents, for the word lists. */
  folded: string;
}

// No rule sees more than a row at once, so the time stays in step with the text's length.
const ROW_SIZED_PIECE = /.{1,200}(?: |$)|.{200}/gu;
const INVISIBLE = /\p{Cf}/gu;
const BLANKS = /[\s\p{Cc}]+/gu;
const FULL_WIDTH = /[！-～￥￦]/g;

function tidy(line: string): string {
  return line
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(BLANKS, ' ')
    .replace(/^[> ]+/, '');
}

/** The text's lines without blank ones or an e-mail's quoting. A paragraph makes several rows. */
export function toRows(text: string): Row[] {
  return text
    .split(/[\r\n\u2028]+/)
    .flatMap((line) => tidy(line).match(ROW_SIZED_PIECE) ?? [])
    .map((piece) => ({ text: piece.trim(), folded: fold(piece).trim() }));
}

/** The row above, folded, if it can be a label for this one: it has no value of its own. */
export function headingOf(rows: readonly Row[], index: number): string {
  const above = rows[index - 1]?.folded ?? '';
  return /\d/.test(above) ? '' : above;
}
