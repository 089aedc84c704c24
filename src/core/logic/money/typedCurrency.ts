import { currenciesOf } from './currenciesOf';

const BEFORE_FIGURE = /^(\p{L}{0,3}\p{Sc}|\p{L}{1,7}\.?)/u;
const AFTER_FIGURE = /(\p{L}{0,3}\p{Sc}|\p{L}{1,7}\.?)$/u;

function currencyOf(sign: string, chosen: string): string | null {
  if (sign === '' || sign.toUpperCase() === chosen) return chosen;
  const candidates = currenciesOf(sign);
  return candidates.includes(chosen) ? chosen : (candidates[0] ?? null);
}

/**
 * Parts a typed amount into its figure and its currency. That is the chosen one unless a sign or a
 * code says otherwise, and null when what stands beside the figure is no currency at all.
 */
export function splitOffCurrency(
  typed: string,
  chosen: string,
): { figure: string; currency: string | null } {
  const text = typed.normalize('NFKC').trim();
  const sign = (AFTER_FIGURE.exec(text) ?? BEFORE_FIGURE.exec(text))?.[0] ?? '';
  const figure = text.replace(BEFORE_FIGURE, '').replace(AFTER_FIGURE, '').trim();
  return { figure, currency: currencyOf(sign.replace('.', ''), chosen) };
}
