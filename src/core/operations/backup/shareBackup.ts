import { BACKUP_MIME_TYPE } from '@/core/logic/backup/format';

import type { Services } from '../Services';

import type { BackupFile } from './exportBackup';

/** The share sheet never says whether the file was kept, so this does not count as a save. */
export function shareBackup({ device }: Services, backup: BackupFile): Promise<void> {
  return device.sharing.shareFile(backup.path, BACKUP_MIME_TYPE);
}
