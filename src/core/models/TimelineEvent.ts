import { z } from 'zod';

import { daySchema, idSchema, instantSchema, textSchema } from './fields';

export const timelineEventSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  type: z.enum([
    'caseCreated',
    'evidenceAdded',
    'reminderCreated',
    'promiseRecorded',
    'promiseStateChanged',
    'messageGenerated',
    'messageSent',
    'chargeRecorded',
    'refundRecorded',
    'pdfExported',
    'statusChanged',
    'note',
  ]),
  /** When the event was written. */
  at: instantSchema,
  /** The day that the user gave it, for a note, a sent message or money. */
  date: daySchema.nullable(),
  text: textSchema(2000).min(1, 'Write what happened.'),
  /** The record that the event is about. It may have been deleted since. */
  refId: idSchema.nullable(),
});

export type TimelineEvent = z.infer<typeof timelineEventSchema>;
