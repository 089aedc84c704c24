import { currencyDigits } from './currencies';

// Building a formatter costs far more than using one, and a list formats an amount a row.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(currency: string, localeTag: string): Intl.NumberFormat {
  const key = `${localeTag} ${currency}`;
  const known = formatters.get(key);
  if (known) return known;

  // iOS and Android disagree about some currencies' decimals, so ISO's are passed in.
  const digits = currencyDigits(currency);
  const formatter = new Intl.NumberFormat(localeTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  formatters.set(key, formatter);
  return formatter;
}

/** An amount for reading: "€1,234.50". */
export function formatMoney(minor: number, currency: string, localeTag: string): string {
  return formatterFor(currency, localeTag).format(minor / 10 ** currencyDigits(currency));
}

/** An amount as a bare figure, without symbol or grouping: "1234.50". */
export function formatFigure(minor: number, currency: string, decimalMark: string): string {
  const digits = currencyDigits(currency);
  return (minor / 10 ** digits).toFixed(digits).replace('.', decimalMark);
}
