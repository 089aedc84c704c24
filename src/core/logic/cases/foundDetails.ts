import type { Case } from '@/core/models/Case';

import { formatDay } from '../dates/formatDate';
import { formatMoney } from '../money/formatMoney';
import { parseAmount } from '../money/parseAmount';
import type { ReceiptReading } from '../receipts/readReceipt';

import { deadlineProblem } from './caseDates';

export interface FoundDetail {
  name: 'Company' | 'Amount' | 'Date' | 'Reference';
  value: string;
  changes: Partial<Case>;
}

/** A reading's total as a case holds it. Null when there is none, or a case cannot hold it. */
export function amountIn({
  total,
  currency,
}: ReceiptReading): { amountMinor: number; currency: string } | null {
  if (total === null || currency === null) return null;
  const amount = parseAmount(total, currency, { tag: 'en', decimalMark: '.' });
  return amount.status === 'read' ? { amountMinor: amount.minor, currency } : null;
}

/** What a piece of evidence says that the case does not say yet. */
export function detailsLacking(
  claim: Case,
  reading: ReceiptReading,
  { isCurrencyFixed, localeTag }: { isCurrencyFixed: boolean; localeTag: string },
): FoundDetail[] {
  const { merchant, date, reference } = reading;
  const amount = amountIn(reading);
  const fitsCurrency = !isCurrencyFixed || amount?.currency === claim.currency;
  const details: FoundDetail[] = [];

  if (merchant && !claim.company) {
    details.push({ name: 'Company', value: merchant, changes: { company: merchant } });
  }
  if (amount && claim.amountMinor === null && fitsCurrency) {
    const value = formatMoney(amount.amountMinor, amount.currency, localeTag);
    details.push({ name: 'Amount', value, changes: amount });
  }
  if (date && !claim.incidentDate && !deadlineProblem({ ...claim, incidentDate: date })) {
    details.push({ name: 'Date', value: formatDay(date), changes: { incidentDate: date } });
  }
  if (reference && !claim.reference) {
    details.push({ name: 'Reference', value: reference, changes: { reference } });
  }
  return details;
}
