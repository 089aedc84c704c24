import type { Row } from './rows';

const US_STATES = `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT
  NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY`.split(/\s+/);
// "Store ID 12345" is no address, so a state that is also a word needs the comma before it.
const ALSO_WORDS = ['AL', 'CO', 'DE', 'ID', 'IN', 'LA', 'OK', 'OR'];
const STATE_AND_ZIP = new RegExp(
  `[A-Za-z]([,.] ?| (?!${ALSO_WORDS.join('|')}))(${US_STATES.join('|')})[,.]? ?\\d{5}(-\\d{4})?(,| U|$)`,
);

const MARKS = [
  { country: 'CA', mark: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b|\b(HST|TVQ)\b/ },
  { country: 'AU', mark: /\bABN\b:? ?\d\d|\b(NSW|VIC|QLD) \d{4}\b/ },
  { country: 'US', mark: STATE_AND_ZIP },
];

/** Tells apart, by address and tax marks, the countries that share "$" but not a date order. */
export function findCountry(rows: readonly Row[]): string | null {
  return MARKS.find(({ mark }) => rows.some(({ text }) => mark.test(text)))?.country ?? null;
}
