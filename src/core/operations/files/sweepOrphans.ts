import { FOLDERS, inDocuments } from '@/core/logic/paths';

import type { Services } from '../Services';

import { discardFiles } from './discardFiles';

async function sweep(services: Services): Promise<void> {
  const { device, storage } = services;
  const filePaths = await storage.read(async (records) => [
    ...(await records.evidence.filePaths()),
    ...(await records.reports.filePaths()),
  ]);
  const inUse = new Set(filePaths.map(inDocuments));
  const stored = [
    ...(await device.files.list(FOLDERS.evidence)),
    ...(await device.files.list(FOLDERS.reports)),
  ];
  const orphans = stored.filter((path) => !inUse.has(path));

  // An orphan's reduced copies must not outlive it, and the others are made again on demand.
  if (orphans.length > 0) await discardFiles(services, [FOLDERS.copies, ...orphans]);
}

/** Removes stored files that no row refers to. It waits for a file whose row is on its way. */
export function sweepOrphans(services: Services): Promise<void> {
  return services.queues.storedFiles(() => sweep(services));
}
