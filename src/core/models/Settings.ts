import { z } from 'zod';

import { currencySchema, instantSchema, textSchema, timeOfDaySchema } from './fields';

export const settingsSchema = z.object({
  lockEnabled: z.boolean(),
  defaultCurrency: currencySchema,
  defaultReminderTime: timeOfDaySchema,
  region: z.enum(['us', 'uk', 'eu', 'elsewhere']),
  senderName: textSchema(120).nullable(),
  senderAddress: textSchema(300).nullable(),
  senderEmail: textSchema(120).nullable(),
  senderPhone: textSchema(40).nullable(),
  /** When a backup was last saved to a folder. The share sheet never says whether one was. */
  lastBackupAt: instantSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Region = Settings['region'];

export const REGION_LABELS: Record<Region, string> = {
  us: 'United States',
  uk: 'United Kingdom',
  eu: 'European Union',
  elsewhere: 'Elsewhere',
};
