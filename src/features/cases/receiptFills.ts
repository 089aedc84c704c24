import { amountIn } from '@/core/logic/cases/foundDetails';
import { formatFigure } from '@/core/logic/money/formatMoney';
import type { ReceiptReading } from '@/core/logic/receipts/readReceipt';
import { shorten } from '@/core/logic/text/wording';
import { CASE_TYPE_LABELS, type CaseType } from '@/core/models/Case';

import type { TypedCase } from './caseForm';

interface ReceiptFill {
  field: 'title' | 'company' | 'amount' | 'currency' | 'incidentDate' | 'reference';
  value: string;
  /** What to call it when telling the user. A title is made up, so it has no name. */
  name: string | null;
}

function titleFor(type: CaseType, merchant: string | null): string {
  if (!merchant) return CASE_TYPE_LABELS[type];
  const company = shorten(merchant, 80);
  return type === 'refund' ? `Refund from ${company}` : `${CASE_TYPE_LABELS[type]}: ${company}`;
}

/** What a receipt adds to the form. A field that the user has filled in or chosen is left alone. */
export function fillsFrom(
  reading: ReceiptReading,
  typed: TypedCase,
  { isCurrencyChosen, decimalMark }: { isCurrencyChosen: boolean; decimalMark: string },
): ReceiptFill[] {
  const fills: ReceiptFill[] = [];
  const fillIfEmpty = (
    field: ReceiptFill['field'],
    value: string | null,
    name: string | null,
  ): void => {
    if (value && !typed[field]) fills.push({ field, value, name });
  };

  fillIfEmpty('title', titleFor(typed.type, typed.company || reading.merchant), null);
  fillIfEmpty('company', reading.merchant, 'company');
  const total = amountIn(reading);
  // A figure means nothing in another currency, so the two are taken together or not at all.
  if (total && !typed.amount && (!isCurrencyChosen || total.currency === typed.currency)) {
    fillIfEmpty('amount', formatFigure(total.amountMinor, total.currency, decimalMark), 'amount');
    fills.push({ field: 'currency', value: total.currency, name: null });
  }
  fillIfEmpty('incidentDate', reading.date, 'date');
  fillIfEmpty('reference', reading.reference, 'reference');
  return fills;
}
