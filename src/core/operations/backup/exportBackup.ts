import type { AppPath } from '@/core/interfaces/FileStore';
import { CLOSING_TEXT } from '@/core/logic/backup/backupText';
import { today } from '@/core/logic/dates/days';
import type { Refusal } from '@/core/logic/refusal';

import { between, followJob, type Cancelled, type LongJob } from '../LongJob';
import type { Services } from '../Services';

import { inNewFolder } from './steps/inNewFolder';
import { requireSpace } from './steps/requireSpace';
import { writeFiles } from './steps/writeFiles';
import { writeRows } from './steps/writeRows';

/** It lies in the scratch folder until the next launch. */
export interface BackupFile {
  status: 'written';
  path: AppPath;
  fileName: string;
  sizeBytes: number;
}

/** Writes everything to one file. What an import would refuse is refused here, by name. */
export function exportBackup(
  services: Services,
  job: LongJob,
): Promise<BackupFile | Refusal | Cancelled> {
  const { files } = services.device;
  const advance = followJob(job);

  return inNewFolder(services, async (folder): Promise<BackupFile> => {
    const fileName = `Claimfolio-backup-${today()}.json`;
    const path: AppPath = `${folder}/${fileName}`;

    await requireSpace(services, 0);
    const inventory = await writeRows(services, path, between(0, 0.1, advance));
    await writeFiles(services, path, inventory.files(), between(0.1, 1, advance));
    await files.appendText(path, CLOSING_TEXT);
    await advance(1);
    return { status: 'written', path, fileName, sizeBytes: await files.size(path) };
  });
}
