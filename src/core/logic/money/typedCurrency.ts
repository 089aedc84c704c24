import { CURRENCIES, isCurrency } from './currencies';

/** A sign can stand for several currencies, which `names` finds. Alone it means the `usual` one. */
const SIGNS = [
  { sign: /^(€|euros?)$/, names: /Euro/, usual: 'EUR' },
  { sign: /^(£|pounds?)$/, names: /Pound/, usual: 'GBP' },
  { sign: /^((us)?\$|dollars?)$/, names: /Dollar|Peso|Real|Cordoba|Escudo/, usual: 'USD' },
  { sign: /^((jp)?¥|円|yen)$/, names: /Yen|Yuan/, usual: 'JPY' },
  { sign: /^(₹|rs\.?)$/, names: /Rupee/, usual: 'INR' },
];
const LOCAL_SIGN = /^([a-z]{0,3}\p{Sc}|kr\.?|fr\.?|zł|kč|ft|lei|rm|rp|tl|元|원)$/u;

const BEFORE_FIGURE = /^(\p{L}{0,3}\p{Sc}|\p{L}{1,7}\.?)/u;
const AFTER_FIGURE = /(\p{L}{0,3}\p{Sc}|\p{L}{1,7}\.?)$/u;

function currencyOf(sign: string, chosen: string): string | null {
  if (isCurrency(sign.toUpperCase())) return sign.toUpperCase();
  const known = SIGNS.find((candidate) => candidate.sign.test(sign));
  if (!known) return sign === '' || LOCAL_SIGN.test(sign) ? chosen : null;
  const fitsChosen = CURRENCIES.some(({ code, name }) => code === chosen && known.names.test(name));
  return fitsChosen ? chosen : known.usual;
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
  return { figure, currency: currencyOf(sign.toLowerCase(), chosen) };
}
