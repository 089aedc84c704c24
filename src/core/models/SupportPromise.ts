import { z } from 'zod';

import { daySchema, idSchema, textSchema } from './fields';

export const supportPromiseSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  promiser: textSchema(120).min(1, 'Enter a name or a department.'),
  content: textSchema(1000).min(1, 'Say what was promised.'),
  promisedOn: daySchema,
  /** The promise is due at the end of this day. */
  dueOn: daySchema.nullable(),
  channel: z.enum(['phone', 'chat', 'email', 'inPerson', 'other']),
  state: z.enum(['pending', 'kept', 'broken']),
});

export type SupportPromise = z.infer<typeof supportPromiseSchema>;

export const CHANNEL_LABELS: Record<SupportPromise['channel'], string> = {
  phone: 'Phone',
  chat: 'Chat',
  email: 'E-mail',
  inPerson: 'In person',
  other: 'Other',
};
