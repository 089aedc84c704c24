import { inDocuments } from '@/core/logic/paths';

import { sweepOrphans } from '../files/sweepOrphans';
import {
  between,
  followJob,
  unlessCancelled,
  type Advance,
  type Cancelled,
  type LongJob,
} from '../LongJob';
import { startOcr } from '../ocr/startOcr';
import { reconcileNotifications } from '../reminders/reconcileNotifications';
import type { Services } from '../Services';

import { discardStagedBackup } from './discardStagedBackup';
import type { StagedBackup } from './stageBackup';
import { findFileFlaw } from './steps/hashChecks';
import { insertRow } from './steps/insertRow';
import { MergeFilter } from './steps/MergeFilter';

type ImportMode = 'merge' | 'replace';

export interface Imported {
  status: 'imported';
  addedCases: number;
  /** Of every kind, the cases included. */
  addedRecords: number;
  /** Charges and refunds that a merge left out, because their case has changed its currency. */
  foreignEntries: number;
}

/**
 * Puts the files beside the old ones, then changes all rows in one transaction, so a kill at any
 * point leaves the old data or the new. The staged backup is used up, whatever the outcome.
 */
export async function importBackup(
  services: Services,
  staged: StagedBackup,
  mode: ImportMode,
  job: LongJob,
): Promise<Imported | Cancelled> {
  try {
    return await unlessCancelled(restore(services, staged, mode, followJob(job)));
  } finally {
    await discardStagedBackup(services, staged);
    await sweepOrphans(services).catch(services.device.system.logFault);
  }
}

async function restore(
  services: Services,
  staged: StagedBackup,
  mode: ImportMode,
  advance: Advance,
): Promise<Imported> {
  await placeFiles(services, staged, between(0, 0.3, advance));
  const imported = await storeRows(services, staged, mode, between(0.3, 1, advance));
  await reconcileNotifications(services);
  await services.storage.scrub().catch(services.device.system.logFault);
  startOcr(services);
  return imported;
}

async function placeFiles(
  services: Services,
  { area, files }: StagedBackup,
  advance: Advance,
): Promise<void> {
  for (const [index, file] of files.entries()) {
    await advance(index / files.length);
    const target = inDocuments(file.filePath);
    // A move first deletes what is in its way, so a sound copy is left alone.
    const isNeeded = (await findFileFlaw(services, file, target)) !== null;
    if (isNeeded) await services.device.files.move(area.filePath(file.ownerId), target);
  }
}

function storeRows(
  { storage }: Services,
  { area, settings }: StagedBackup,
  mode: ImportMode,
  advance: Advance,
): Promise<Imported> {
  return storage.write(async (records) => {
    if (mode === 'replace') {
      await records.cases.removeAll();
      await records.settings.update(settings);
    }

    const merge = new MergeFilter(records);
    const added = { addedCases: 0, addedRecords: 0 };
    await area.forEachRow(advance, async (record) => {
      if (mode === 'merge' && !(await merge.admits(record))) return;
      await insertRow(records, record);
      added.addedRecords += 1;
      if (record.table === 'cases') added.addedCases += 1;
    });
    await advance(1);
    return { status: 'imported', ...added, foreignEntries: merge.foreignEntryIds.size };
  });
}
