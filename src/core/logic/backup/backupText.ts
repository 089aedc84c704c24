import type { Instant } from '@/core/models/fields';
import type { Settings } from '@/core/models/Settings';

import { APP_MARK, backupRecordSchema, SCHEMA_VERSION, type RowRecord } from './format';

/** Ends with the first record, the settings, so that every later one can begin with a comma. */
export function openingText(createdAt: Instant, settings: Settings): string {
  const header = `"app":"${APP_MARK}","schemaVersion":${SCHEMA_VERSION},"createdAt":"${createdAt}"`;
  const record = backupRecordSchema.parse({ table: 'settings', row: settings });
  return `{${header},"records":[\n${JSON.stringify(record)}`;
}

export function rowText(record: RowRecord): string {
  return `,\n${JSON.stringify(record)}`;
}

/** In parts, because base64 needs no escaping and joining it to the rest would copy all of it. */
export function chunkParts(ownerId: string, base64: string): string[] {
  return [`,\n{"table":"fileChunks","row":{"ownerId":"${ownerId}","base64":"`, base64, '"}}'];
}

export const CLOSING_TEXT = '\n]}\n';
