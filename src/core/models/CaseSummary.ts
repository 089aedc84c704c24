import { z } from 'zod';

import { caseSchema } from './Case';
import { daySchema, instantSchema } from './fields';

/** What the list shows of a case, with the soonest of its pending promises and open reminders. */
export const caseSummarySchema = caseSchema
  .pick({
    id: true,
    title: true,
    type: true,
    company: true,
    currency: true,
    deadline: true,
    status: true,
  })
  .extend({
    /** The case's amount with its further charges. Null when it has neither. */
    chargedMinor: z.int().nullable(),
    refundedMinor: z.int(),
    promiseDueOn: daySchema.nullable(),
    reminderAt: instantSchema.nullable(),
    reminderLabel: z.string().nullable(),
  });

export type CaseSummary = z.infer<typeof caseSummarySchema>;
