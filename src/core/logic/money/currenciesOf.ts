import { isCurrency } from './currencies';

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
    'jp¥': 'JPY',
    'cn¥': 'CNY',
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
    руб: 'RUB',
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
