import type { PhoneLocale } from '@/core/interfaces/System';
import type { Day } from '@/core/models/fields';

import { currencyDigits, isCurrency } from '../money/currencies';
import { shorten } from '../text/wording';

export interface ReceiptReading {
  merchant: string | null;
  /** With "." and no grouping, and no more decimals than the currency has: "1234.50". */
  total: string | null;
  currency: string | null;
  date: Day | null;
  reference: string | null;
}

/** Finds a purchase's details in a receipt or an order e-mail. What it cannot find is null. */
export function readReceipt(
  text: string,
  locale: Pick<PhoneLocale, 'tag' | 'country' | 'currency'>,
): ReceiptReading {
  const currency = locale.currency && isCurrency(locale.currency) ? locale.currency : null;
  const figure = /\btotal\D{0,10}(\d{1,6}[.,]\d\d)\b/i.exec(text)?.[1];
  const digits = currency ? currencyDigits(currency) : 2;
  return {
    merchant: shorten(text.trim().split('\n', 1).join(''), 120) || null,
    total: figure ? Number(figure.replace(',', '.')).toFixed(digits) : null,
    currency,
    date: null,
    reference: null,
  };
}
