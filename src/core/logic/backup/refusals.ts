import { formatSize } from '@/core/logic/text/wording';

import { MAX_RECORD_BYTES } from './format';

/** Stops the reading or writing of a backup. The operation hands its message on as a `Refusal`. */
export class BackupRefused extends Error {}

export const NOT_A_BACKUP = 'This file is not a Claimfolio backup.';
export const EMPTY_FILE = 'This file is empty. Copy the backup to this phone again.';
export const CUT_SHORT = 'This backup is cut short. Copy it to this phone again.';
export const NEWER_VERSION =
  'This backup was made by a newer version of Claimfolio. Update the app, then import it again.';
export const OTHER_ENCODING =
  'This file was saved with a different text encoding. Import the original backup, or save this one again as UTF-8.';
export const RECORD_TOO_LARGE = `An entry in this backup is larger than the limit of ${formatSize(MAX_RECORD_BYTES)}.`;

export function damaged(flaw: string): string {
  return `This backup is damaged: ${flaw}.`;
}

export function damagedAt(position: number, flaw: string): string {
  return `This backup is damaged at entry ${position}: ${flaw}.`;
}

export function notExported(flaw: string): string {
  return `No backup was made, because ${flaw}. Delete it, then export again.`;
}

export function lacksSpace(missingBytes: number): string {
  return `This phone is too full for this backup. Free up ${formatSize(missingBytes)}, then try again.`;
}
