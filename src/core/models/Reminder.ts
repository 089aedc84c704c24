import { z } from 'zod';

import { idSchema, instantSchema, textSchema } from './fields';

export const MAX_LABEL_LENGTH = 120;

export const reminderSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  promiseId: idSchema.nullable(),
  kind: z.enum([
    'trialEnd',
    'billingDate',
    'refundDeadline',
    'warrantyDeadline',
    'promiseDue',
    'custom',
  ]),
  label: textSchema(MAX_LABEL_LENGTH).min(1, 'Say what to remind you of.'),
  fireAt: instantSchema,
  notificationId: z.string().nullable(),
  done: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];

export const REMINDER_KIND_LABELS: Record<ReminderKind, string> = {
  trialEnd: 'Trial ends',
  billingDate: 'Billing date',
  refundDeadline: 'Refund deadline',
  warrantyDeadline: 'Warranty deadline',
  promiseDue: 'Promise due',
  custom: 'Other',
};
