import { isCurrency } from '../../money/currencies';

const DOLLARS_AND_PESOS = 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP JMD TTD BND FJD NAD';
const RUPEES = 'INR PKR LKR NPR MUR';

// Where currencies share a sign, the first is the one that it usually means abroad.
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: DOLLARS_AND_PESOS,
    us$: 'USD',
    usd: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    cad$: 'CAD',
    cdn$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    sg$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
    mx$: 'MXN',
    r$: 'BRL',
    '€': 'EUR',
    eur: 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP EGP GIP',
    gbp: 'GBP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD HKD',
    '₩': 'KRW',
    원: 'KRW',
    '₹': 'INR',
    rs: RUPEES,
    kr: 'SEK NOK DKK ISK',
    fr: 'CHF',
    zł: 'PLN',
    zl: 'PLN',
    kč: 'CZK',
    kc: 'CZK',
    ft: 'HUF',
    lei: 'RON MDL',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '₱': 'PHP',
    '฿': 'THB',
    '₫': 'VND',
    rm: 'MYR',
    rp: 'IDR',
    dhs: 'AED MAD',
  }),
);

/** The currencies that a sign or code can stand for: none if it is an ordinary word. */
export function currenciesOf(sign: string): string[] {
  if (isCurrency(sign)) return [sign];
  return CURRENCIES_BY_SIGN.get(sign.toLowerCase())?.split(' ') ?? [];
}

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
