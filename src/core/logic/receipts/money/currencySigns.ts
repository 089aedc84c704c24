import { currenciesOf } from '../../money/currenciesOf';

const SIGNS_BEFORE = [/\b([A-Z]{3}) ?\$ ?$/, /(\p{L}*\p{Sc}|\p{L}+)[.:) ]*$/u, /(\p{Sc})[: ]*$/u];
const CODE_AFTER = /^ ?\$? ?([A-Z]{3})\b/;
const SIGN_AFTER = /^ ?([\p{Sc}円元원]|\p{L}+)/u;

/** The currency sign between a figure and the text around it. "$5.00 CAD" gives the code. */
export function signBeside(before: string, after: string): string | null {
  const tail = before.slice(-10);
  const neighbours = [
    CODE_AFTER.exec(after),
    ...SIGNS_BEFORE.map((pattern) => pattern.exec(tail)),
    SIGN_AFTER.exec(after),
  ].map((match) => match?.[1] ?? '');
  return neighbours.find((word) => currenciesOf(word).length > 0) ?? null;
}

/** An ISO 4217 code starts with its country's, or with "EU". */
export function countryOf(currency: string): string {
  return currency.slice(0, 2);
}
