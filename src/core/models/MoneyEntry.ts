import { z } from 'zod';

import { amountMinorSchema, daySchema, idSchema } from './fields';

/** A further charge or a refund received, in the case's currency. */
export const moneyEntrySchema = z.object({
  id: idSchema,
  caseId: idSchema,
  kind: z.enum(['charge', 'refund']),
  amountMinor: amountMinorSchema.min(1),
  date: daySchema,
});

export type MoneyEntry = z.infer<typeof moneyEntrySchema>;

export const MONEY_ENTRY_LABELS: Record<MoneyEntry['kind'], string> = {
  refund: 'Refund received',
  charge: 'Further charge',
};
