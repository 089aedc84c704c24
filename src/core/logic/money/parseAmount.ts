import type { PhoneLocale } from '@/core/interfaces/System';
import { MAX_AMOUNT_MINOR } from '@/core/models/fields';

import { refuse, type Refusal } from '../refusal';

import { currencyDigits } from './currencies';
import { formatFigure, formatMoney } from './formatMoney';
import { splitOffCurrency } from './typedCurrency';

type AmountReading = { status: 'read'; minor: number } | Refusal;

interface Figure {
  whole: string;
  decimals: string;
}

// "49,-" is how a round price is written in much of Europe.
const DASH_FOR_DECIMALS = /[.,][-–]+$/;
const ARABIC_DIGIT = /[٠-٩۰-۹]/g;
// Groups of two are Indian: 1,23,456.
const GROUPED_THOUSANDS = /^\d{1,3}([ .,'’])(\d{2,3}\1)*\d{3}$/;

function toLatinFigure(text: string): string {
  return text
    .replace(DASH_FOR_DECIMALS, '')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');
}

function splitAtDecimalMark(figure: string, phoneMark: string): Figure {
  const [, whole, mark, decimals] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  const noDecimals = { whole: figure, decimals: '' };
  if (whole === undefined || mark === undefined || decimals === undefined) return noDecimals;
  if (whole.includes(mark)) return noDecimals;

  const mayGroupThousands = decimals.length === 3 && /^[1-9]\d*$/.test(whole);
  if (mayGroupThousands && mark !== phoneMark) return noDecimals;
  return { whole, decimals };
}

/** Reads an amount as people type it, into minor units. It never rounds. */
export function parseAmount(
  typed: string,
  currency: string,
  locale: Pick<PhoneLocale, 'tag' | 'decimalMark'>,
): AmountReading {
  const parts = splitOffCurrency(typed, currency);
  const figure = toLatinFigure(parts.figure);
  if (/^[-−]/.test(figure)) return refuse('The amount cannot be negative.');

  const { whole, decimals } = splitAtDecimalMark(figure, toLatinFigure(locale.decimalMark));
  const isNumber = /\d/.test(figure) && (/^\d*$/.test(whole) || GROUPED_THOUSANDS.test(whole));
  if (!isNumber || !parts.currency) {
    return refuse(`Enter an amount such as ${formatFigure(4999, currency, locale.decimalMark)}.`);
  }
  if (parts.currency !== currency) return refuse(`Enter the amount in ${currency}.`);

  const digits = currencyDigits(currency);
  // "4800.00" is what the field shows when its currency has just been changed to yen.
  const significant = /^0{1,2}$/.test(decimals) ? '' : decimals;
  if (significant.length > digits) {
    const allowed = digits === 0 ? 'no' : `at most ${digits}`;
    return refuse(`An amount in ${currency} has ${allowed} decimals.`);
  }

  const minor = Number(whole.replace(/\D/g, '') + significant.padEnd(digits, '0'));
  if (minor > MAX_AMOUNT_MINOR) {
    const cap = formatMoney(MAX_AMOUNT_MINOR, currency, locale.tag);
    return refuse(`The amount cannot be more than ${cap}.`);
  }
  return { status: 'read', minor };
}
