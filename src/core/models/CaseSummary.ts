import { z } from 'zod';

import { caseSchema } from './Case';

/**
 * What the list shows of a case, with the soonest of its pending promises and open reminders.
 * Every case is read on every change, so the formats that were checked on writing are not rechecked.
 */
export const caseSummarySchema = caseSchema.pick({ type: true, status: true }).extend({
  id: z.string(),
  title: z.string(),
  company: z.string().nullable(),
  currency: z.string(),
  deadline: z.string().nullable(),
  updatedAt: z.string(),
  /** The case's amount with its further charges. Null when it has neither. */
  chargedMinor: z.number().nullable(),
  refundedMinor: z.number(),
  promiseDueOn: z.string().nullable(),
  reminderAt: z.string().nullable(),
  reminderLabel: z.string().nullable(),
});

export type CaseSummary = z.infer<typeof caseSummarySchema>;
