import { z } from 'zod';

import type { PhoneLocale } from '@/core/interfaces/System';
import { deadlineProblem } from '@/core/logic/cases/caseDates';
import { acrossFields, typedAmount } from '@/core/logic/formRules';
import { formatFigure } from '@/core/logic/money/formatMoney';
import { caseSchema, type Case } from '@/core/models/Case';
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
