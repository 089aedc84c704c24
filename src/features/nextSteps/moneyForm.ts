import { z } from 'zod';

import type { PhoneLocale } from '@/core/interfaces/System';
import { acrossFields, typedAmount } from '@/core/logic/formRules';
import { moneyEntrySchema, type MoneyEntry } from '@/core/models/MoneyEntry';

const typedEntrySchema = moneyEntrySchema
  .pick({ kind: true, date: true })
  .extend({ amount: z.string() });

export function moneyFormSchema(
  currency: string,
  locale: PhoneLocale,
): z.ZodType<Omit<MoneyEntry, 'id' | 'caseId'>, z.input<typeof typedEntrySchema>> {
  return typedEntrySchema
    .check(
      acrossFields(({ amount }) => {
        const { minor, problem } = typedAmount(amount, currency, locale);
        return { amount: minor ? null : (problem ?? 'Enter more than zero.') };
      }),
    )
    .transform(({ amount, ...fields }) => ({
      ...fields,
      amountMinor: typedAmount(amount, currency, locale).minor ?? 0,
    }));
}
