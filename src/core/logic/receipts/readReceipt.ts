import type { PhoneLocale } from '@/core/interfaces/System';
import type { Day } from '@/core/models/fields';

import { isCurrency } from '../money/currencies';

import { findDate } from './date/findDate';
import { usualOrder } from './date/usualOrder';
import { findCountry } from './findCountry';
import { findReference } from './findReference';
import { findMerchant } from './merchant/findMerchant';
import { findAmounts } from './money/findAmounts';
import { findCurrency } from './money/findCurrency';
import { findTotal } from './money/findTotal';
import { toRows } from './rows';

export interface ReceiptReading {
  merchant: string | null;
  /** With "." and no grouping, and no more decimals than the currency has: "1234.50". */
  total: string | null;
  /** The one that is printed, or the expected one for a total that is printed without one. */
  currency: string | null;
  date: Day | null;
  reference: string | null;
}

/** Finds a purchase's details in a receipt or an order e-mail. What it cannot find is null. */
export function readReceipt(
  text: string,
  locale: Pick<PhoneLocale, 'tag' | 'country' | 'currency'>,
  expectedCurrency: string | null = locale.currency,
): ReceiptReading {
  const rows = toRows(text);
  const amounts = findAmounts(rows);
  const shopCountry = findCountry(rows);
  const expected = expectedCurrency && isCurrency(expectedCurrency) ? expectedCurrency : null;
  const printedCurrency = findCurrency(amounts, shopCountry, expected);
  const total = findTotal(amounts, printedCurrency ?? expected);

  return {
    merchant: findMerchant(rows),
    total,
    currency: printedCurrency ?? (total === null ? null : expected),
    date: findDate(rows, usualOrder({ currency: printedCurrency, country: shopCountry }, locale)),
    reference: findReference(rows),
  };
}
