import { data as iso4217 } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  digits: number;
  countries: string[];
}

// ISO 4217 also lists metals, bond units and test codes. They all start with X, as do these.
const SHARED_CURRENCIES = ['XAF', 'XCD', 'XOF', 'XPF'];

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];

export const CURRENCIES: readonly Currency[] = iso4217
  .filter(({ code }) => !code.startsWith('X') || SHARED_CURRENCIES.includes(code))
  .filter(({ code }) => !FUND_CODES.includes(code))
  .map(({ code, currency, digits, countries }) => ({ code, name: currency, digits, countries }));

const DIGITS_BY_CODE = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return DIGITS_BY_CODE.has(code);
}

/** How many decimals the currency has: 2 for EUR, 0 for JPY, 3 for JOD. */
export function currencyDigits(code: string): number {
  const digits = DIGITS_BY_CODE.get(code);
  if (digits === undefined) throw new Error(`Unknown currency: ${code}`);
  return digits;
}
