import { z } from 'zod';

import { MEGABYTE } from '@/core/logic/text/wording';
import { caseSchema } from '@/core/models/Case';
import { evidenceSchema } from '@/core/models/Evidence';
import { idSchema } from '@/core/models/fields';
import { messageSchema } from '@/core/models/Message';
import { moneyEntrySchema } from '@/core/models/MoneyEntry';
import { proofLinkSchema } from '@/core/models/ProofLink';
import { reminderSchema } from '@/core/models/Reminder';
import { reportSchema } from '@/core/models/Report';
import { settingsSchema } from '@/core/models/Settings';
import { supportPromiseSchema } from '@/core/models/SupportPromise';
import { timelineEventSchema } from '@/core/models/TimelineEvent';

export const APP_MARK = 'Claimfolio';
export const SCHEMA_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';

/** Divisible by three, so that only a file's last chunk ends in base64 padding. */
export const CHUNK_BYTES = 1.5 * MEGABYTE;
export const MAX_RECORD_BYTES = 4 * MEGABYTE;
/** A file is hashed in one piece, so it has to fit in memory. */
export const MAX_HELD_FILE_BYTES = 256 * MEGABYTE;

// zod's own check makes two more passes, with regular expressions, over every byte of every file.
function isBase64(text: string): boolean {
  try {
    atob(text);
    return text.length % 4 === 0;
  } catch {
    return false;
  }
}

const backupSettingsSchema = settingsSchema.omit({ lockEnabled: true, lastBackupAt: true });

/** Each model's own schema, without the fields that mean something on one phone only. */
export const rowRecordSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('cases'), row: caseSchema }),
  z.object({ table: z.literal('evidence'), row: evidenceSchema.omit({ filePath: true }) }),
  z.object({ table: z.literal('proofLinks'), row: proofLinkSchema }),
  z.object({ table: z.literal('promises'), row: supportPromiseSchema }),
  z.object({ table: z.literal('reminders'), row: reminderSchema.omit({ notificationId: true }) }),
  z.object({ table: z.literal('messages'), row: messageSchema }),
  z.object({ table: z.literal('moneyEntries'), row: moneyEntrySchema }),
  z.object({ table: z.literal('events'), row: timelineEventSchema }),
  z.object({ table: z.literal('reports'), row: reportSchema.omit({ filePath: true }) }),
]);

export const backupRecordSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('settings'), row: backupSettingsSchema }),
  ...rowRecordSchema.options,
  z.object({
    table: z.literal('fileChunks'),
    row: z.object({ ownerId: idSchema, base64: z.string().refine(isBase64) }),
  }),
]);

export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type BackupSettings = z.infer<typeof backupSettingsSchema>;
/** A case, or something that belongs to one. */
export type RowRecord = z.infer<typeof rowRecordSchema>;
export type TableName = RowRecord['table'];

/** Each table comes after those that it refers to. */
export const TABLE_NAMES: readonly TableName[] = rowRecordSchema.options.map(
  (option) => option.shape.table.value,
);
