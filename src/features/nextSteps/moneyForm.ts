import { z } from 'zod';

import type { PhoneLocale } from '@/core/interfaces/System';
import { acrossFields, pastDaySchema, typedAmount } from '@/core/logic/formRules';
import { moneyEntrySchema, type MoneyEntry } from '@/core/models/MoneyEntry';

const typedEntrySchema = moneyEntrySchema
  .pick({ kind: true })
  .extend({ amount: z.string(), date: pastDaySchema });

export function moneyFormSchema(
  currency: string,
  locale: PhoneLocale,
): z.ZodType<Omit<MoneyEntry, 'id' | 'caseId'>, z.input<typeof typedEntrySchema>> {
  return typedEntrySchema
    .check(
      acrossFields(({ amount }) => {
        const { minor, problem } = typedAmount(amount, currency, locale);
        return { amount: minor ? null : (problem ?? 'Enter an amount above zero.') };
      }),
    )
    .transform(({ amount, ...fields }) => ({
      ...fields,
      amountMinor: typedAmount(amount, currency, locale).minor ?? 0,
    }));
}
