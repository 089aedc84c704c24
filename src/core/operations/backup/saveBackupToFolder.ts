import { BACKUP_MIME_TYPE } from '@/core/logic/backup/format';
import { nowInstant } from '@/core/logic/dates/days';

import type { Services } from '../Services';

import type { BackupFile } from './exportBackup';

export async function saveBackupToFolder(
  { device, storage }: Services,
  backup: BackupFile,
): Promise<'saved' | 'cancelled'> {
  const outcome = await device.sharing.saveToFolder(backup.path, BACKUP_MIME_TYPE);
  if (outcome === 'saved') {
    await storage.write((records) => records.settings.update({ lastBackupAt: nowInstant() }));
  }
  return outcome;
}
