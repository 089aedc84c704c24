import { z } from 'zod';

import type { PhoneLocale } from '@/core/interfaces/System';
import { deadlineProblem } from '@/core/logic/cases/caseDates';
import { amountIn } from '@/core/logic/cases/foundDetails';
import { acrossFields, typedAmount } from '@/core/logic/formRules';
import { formatFigure } from '@/core/logic/money/formatMoney';
import type { ReceiptReading } from '@/core/logic/receipts/readReceipt';
import { shorten } from '@/core/logic/text/wording';
import { CASE_TYPE_LABELS, caseSchema, type Case, type CaseType } from '@/core/models/Case';
import { typedOptionalText, typedText } from '@/core/models/fields';
import type { CaseFields } from '@/core/operations/cases/createCase';

const { shape } = caseSchema;
const typedCaseSchema = z.object({
  title: typedText(shape.title),
  type: shape.type,
  company: typedOptionalText(shape.company),
  amount: z.string().trim(),
  currency: shape.currency,
  incidentDate: shape.incidentDate,
  deadline: shape.deadline,
  reference: typedOptionalText(shape.reference),
  notes: typedOptionalText(shape.notes),
});

export type TypedCase = z.input<typeof typedCaseSchema>;

export function caseFormSchema(locale: PhoneLocale): z.ZodType<CaseFields, TypedCase> {
  return typedCaseSchema
    .check(
      acrossFields((fields) => ({
        amount: typedAmount(fields.amount, fields.currency, locale).problem,
        deadline: deadlineProblem(fields),
      })),
    )
    .transform(({ amount, ...fields }) => ({
      ...fields,
      amountMinor: typedAmount(amount, fields.currency, locale).minor,
    }));
}

export function blankCase(currency: string): TypedCase {
  return {
    title: '',
    type: 'refund',
    company: '',
    amount: '',
    currency,
    incidentDate: null,
    deadline: null,
    reference: '',
    notes: '',
  };
}

export function typedCase(claim: Case, { decimalMark }: PhoneLocale): TypedCase {
  const { title, type, amountMinor, currency, incidentDate, deadline } = claim;
  return {
    title,
    type,
    company: claim.company ?? '',
    amount: amountMinor === null ? '' : formatFigure(amountMinor, currency, decimalMark),
    currency,
    incidentDate,
    deadline,
    reference: claim.reference ?? '',
    notes: claim.notes ?? '',
  };
}

export interface ReceiptFill {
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
  const total = amountIn(reading, typed.currency);
  // A figure means nothing in another currency, so the two are taken together or not at all.
  if (total && !typed.amount && (!isCurrencyChosen || total.currency === typed.currency)) {
    fillIfEmpty('amount', formatFigure(total.amountMinor, total.currency, decimalMark), 'amount');
    fills.push({ field: 'currency', value: total.currency, name: null });
  }
  fillIfEmpty('incidentDate', reading.date, 'date');
  fillIfEmpty('reference', reading.reference, 'reference');
  return fills;
}
