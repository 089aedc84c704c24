import { inDocuments } from '@/core/logic/paths';
import { isImage, type Evidence } from '@/core/models/Evidence';

import type { Services } from '../Services';

import { recognizeImage } from './recognizeImage';

const MAX_UNFINISHED_ATTEMPTS = 2;

/** Leaves alone an item that was deleted or corrected while its image was being read. */
function updateIfPending(
  { storage }: Services,
  id: string,
  changes: Partial<Evidence>,
): Promise<void> {
  return storage.write(async (records) => {
    const item = await records.evidence.find(id);
    if (item?.ocrState === 'pending') await records.evidence.update(id, changes);
  });
}

async function read(services: Services, item: Evidence): Promise<Partial<Evidence>> {
  if (item.ocrCorrected) return { ocrState: 'done' };
  if (!isImage(item) || item.ocrAttempts >= MAX_UNFINISHED_ATTEMPTS) return { ocrState: 'failed' };

  // Counted before the call, because a crash in native code leaves no chance to count it after.
  await updateIfPending(services, item.id, { ocrAttempts: item.ocrAttempts + 1 });
  try {
    const ocrText = await recognizeImage(services, inDocuments(item.filePath));
    return { ocrState: 'done', ocrText };
  } catch (fault) {
    services.device.system.logFault(fault);
    return { ocrState: 'failed' };
  }
}

async function readAllPending(services: Services): Promise<void> {
  const next = (): Promise<Evidence | null> =>
    services.storage.read((records) => records.evidence.nextAwaitingOcr());

  for (let item = await next(); item; item = await next()) {
    await updateIfPending(services, item.id, { ...(await read(services, item)), ocrAttempts: 0 });
  }
}

/** Reads every pending image in the background. The rows are the queue, so it survives a kill. */
export function startOcr(services: Services): void {
  services.queues.ocrBacklog(() => readAllPending(services)).catch(services.device.system.logFault);
}
