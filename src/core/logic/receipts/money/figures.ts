import { currencyDigits } from '../../money/currencies';

import { signBeside } from './currencySigns';

/** A number as it is printed in a row. */
export interface Figure {
  /** With its grouping marks: "1.234". */
  whole: string;
  /** With its decimal mark: ",50", ",-" or nothing. */
  fraction: string;
  sign: string | null;
  start: number;
  end: number;
}

const NOT_INSIDE_A_NUMBER = /(?<!\d|\d[.,:/])/;
// Groups of two are Indian: 1,23,456.
const WHOLE = /([1-9]\d{0,2}(?:,\d\d){0,2}(?:[ .,'’]\d{3}){1,3}|\d{1,9}|(?<![A-Za-z.])(?=\.\d))/;
// A recogniser often sees a space beside the decimal mark. "12,-" and "12:-" have no cents.
const FRACTION = /((?: ?[.,]|[.,] )\d\d|[.,]\d{1,3}|[.,:][-–]+|)/;
const NOT_A_DATE_OR_RATE = /(?!\d|[.,:/]\d|\. 20\d\d| ?%)/;
const FIGURE = new RegExp(
  [NOT_INSIDE_A_NUMBER, WHOLE, FRACTION, NOT_A_DATE_OR_RATE].map(({ source }) => source).join(''),
  'g',
);

export function figuresIn(row: string): Figure[] {
  return [...row.matchAll(FIGURE)].map((match) => {
    const [printed, whole = '', fraction = ''] = match;
    const [start, end] = [match.index, match.index + printed.length];
    return { whole, fraction, sign: signBeside(row.slice(0, start), row.slice(end)), start, end };
  });
}

export function hasCents({ fraction }: Figure): boolean {
  return /\D\d\d$|[-–]/.test(fraction);
}

/** A bare number could as well be a quantity or a code. */
export function looksLikeMoney(figure: Figure): boolean {
  return hasCents(figure) || figure.sign !== null;
}

const GROUPED_BY_SPACES = 'EUR CHF SEK NOK DKK PLN CZK HUF RON RUB UAH ZAR'.split(' ');

export function decimalsOf(currency: string | null): number {
  return currency ? currencyDigits(currency) : 2;
}

/** The figure in minor units, or null if it has more decimals than the currency. */
export function toMinor({ whole, fraction, sign }: Figure, currency: string | null): number | null {
  const digits = decimalsOf(currency);
  const endsInThousandths = digits === 3 && fraction === '' && /[.,]\d{3}$/.test(whole);
  if (endsInThousandths) return Number(whole.replace(/\D/g, ''));

  const decimals = fraction.replace(/\D|0+$/g, '');
  if (decimals.length > digits) return null;

  // In dollars, "2 150.00" is a quantity and a price.
  const spacesGroup =
    sign !== null || /[,:]/.test(fraction) || GROUPED_BY_SPACES.includes(currency ?? '');
  const units = spacesGroup ? whole : whole.replace(/^.* /, '');
  return Number(units.replace(/\D/g, '') + decimals.padEnd(digits, '0'));
}
