import type { PickedFile } from '@/core/interfaces/Capture';
import type { BackupSettings, TableName } from '@/core/logic/backup/format';
import type { Inventory, NamedFile } from '@/core/logic/backup/Inventory';
import { BackupRefused, damaged } from '@/core/logic/backup/refusals';
import type { Refusal } from '@/core/logic/refusal';
import type { Instant } from '@/core/models/fields';

import { between, followJob, type Advance, type Cancelled, type LongJob } from '../LongJob';
import type { Services } from '../Services';

import { findFileFlaw, findTextFlaw } from './steps/hashChecks';
import { inNewFolder } from './steps/inNewFolder';
import { StagingArea } from './steps/StagingArea';
import { unpack } from './steps/unpack';

/** A backup that has passed every check. Hand it to `importBackup` or `discardStagedBackup`. */
export interface StagedBackup {
  status: 'staged';
  createdAt: Instant;
  counts: Record<TableName, number>;
  settings: BackupSettings;
  files: NamedFile[];
  area: StagingArea;
}

/** Unpacks and checks a picked file in the scratch folder. The user's data is not touched. */
export function stageBackup(
  services: Services,
  file: PickedFile,
  job: LongJob,
): Promise<StagedBackup | Refusal | Cancelled> {
  const advance = followJob(job);

  return inNewFolder(services, async (folder): Promise<StagedBackup> => {
    const area = new StagingArea(services.device.files, folder);
    const { inventory, ...header } = await unpack(services, file, area, between(0, 0.85, advance));
    const files = inventory.files();

    await checkTexts(services, area, inventory, between(0.85, 0.9, advance));
    await checkFiles(services, area, files, between(0.9, 1, advance));
    await advance(1);
    return { status: 'staged', ...header, counts: inventory.counts, files, area };
  });
}

function checkTexts(
  services: Services,
  area: StagingArea,
  inventory: Inventory,
  advance: Advance,
): Promise<void> {
  return area.forEachRow(advance, async (record) => {
    const flaw = await findTextFlaw(services, record, inventory);
    if (flaw) throw new BackupRefused(damaged(flaw));
  });
}

async function checkFiles(
  services: Services,
  area: StagingArea,
  files: readonly NamedFile[],
  advance: Advance,
): Promise<void> {
  for (const [index, file] of files.entries()) {
    await advance(index / files.length);
    const flaw = await findFileFlaw(services, file, area.filePath(file.ownerId));
    if (flaw) throw new BackupRefused(damaged(flaw));
  }
}
