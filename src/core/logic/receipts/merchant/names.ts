import { fold } from '../../search/fold';

import { BEFORE_NAME, LEGAL_FORM, PAPERWORK, SELLER, STREET } from './merchantWords';

const ORNAMENTS = /^[^\p{L}\d(]+|(?<=[\p{L}\p{M}\d).'“”"])[^\p{L}\p{M}\d).'“”"]+$/gu;
// A company's registration, or a branch: "(519537-X)", "#0121".
const TRAILING_NUMBER = / ?(\([A-Za-z .:]*\d{4}.*|# ?\d.*| [A-Z]{0,2}\d{6,}-?[A-Z]?)$/;
// A letterhead goes on with the address: "Acme - Uferweg 40".
const TRAILING_ADDRESS = /( [-–|·•] .*[\d,]|, .*\d+,? \p{L}).*$/u;

const ENDS_IN_LEGAL_FORM = new RegExp(`.${LEGAL_FORM.source}[.,]*$`);
const ENDS_BEFORE_NAME = new RegExp(`${BEFORE_NAME.source}$|${SELLER.source} ?:$`);
const MAX_NAME_WORDS = 12;

export function isLegalName(name: string): boolean {
  return ENDS_IN_LEGAL_FORM.test(fold(name));
}

/** The most words from a row's start that end in the pattern. */
function startEndingIn(pattern: RegExp, row: string): string | undefined {
  const words = row.split(' ', MAX_NAME_WORDS);
  const starts = words.map((_, index) => words.slice(0, index + 1).join(' '));
  return starts.findLast((start) => pattern.test(fold(start)));
}

/** A row without what is printed around a name. */
export function bareName(row: string): string {
  const name = row.replace(TRAILING_NUMBER, '').replace(TRAILING_ADDRESS, '');
  return (startEndingIn(ENDS_IN_LEGAL_FORM, name) ?? name).replace(ORNAMENTS, '');
}

// Words in capitals, with the small words that join them: "Bank of Ireland", "Marks & Co".
const PROPER_NAME =
  /^[\p{Lu}\d][^ ,!]*( ((&|and|of|de|la|van) )?\p{Lu}[^ ,!]*)*|^[a-z\d-]+(\.[a-z]+)+/u;

/** The name in "Thank you for shopping at Acme today" or "Sold by: Acme". */
export function introducedName(row: string): string | null {
  const folded = fold(row);
  if (!BEFORE_NAME.test(folded) && !SELLER.test(folded)) return null;
  const introduction = startEndingIn(ENDS_BEFORE_NAME, row);
  if (!introduction) return null;
  const [restOfSentence = ''] = row.slice(introduction.length + 1).split(/(?<=\p{L}{3})\.(?: |$)/u);
  return PROPER_NAME.exec(restOfSentence)?.[0] ?? null;
}

/** Rules out what a recogniser makes of a logo or a ruled line, such as "Ea Ka" or "EKKKKE". */
function isWording(name: string): boolean {
  const isMostlyLetters = name.replace(/\P{L}/gu, '').length >= name.length / 2;
  const hasWord = /\p{L}{4}|\p{Lo}{2}|\p{Lu}\p{L}\p{L} \p{Lu}\p{L}\p{L}/u.test(name);
  const isInitials = /^[\p{Lu}&. ]{3,}$/u.test(name) && !/^\p{L} \p{L}$/u.test(name);
  return isMostlyLetters && (hasWord || isInitials) && !/(\p{L})\1{3}/u.test(name);
}

function isSentence(name: string): boolean {
  const smallWords = name.match(/(^| )\p{Ll}/gu)?.length ?? 0;
  return smallWords > (name.endsWith('.') && !isLegalName(name) ? 1 : 3);
}

export function isAddress(folded: string): boolean {
  const hasPostcode = /[a-z]{2}/.test(folded) && /\b\d{4,6}\b/.test(folded);
  return hasPostcode || (/\d/.test(folded) && STREET.test(folded));
}

export function mayBeName(name: string): boolean {
  const folded = fold(name);
  const isDetail = /:|\d\. ?\d\d|\d{4}|\bww|http|@.+\./.test(folded);
  if (isDetail || isSentence(name)) return false;
  return isWording(name) && !isAddress(folded) && !PAPERWORK.test(folded);
}
