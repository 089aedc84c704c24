import type { PickedFile } from '@/core/interfaces/Capture';
import { readReceipt, type ReceiptReading } from '@/core/logic/receipts/readReceipt';
import { refuse, type Refusal } from '@/core/logic/refusal';

import { stageFile, type StagedFile } from '../evidence/stageFile';
import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';

import { recognizeImage } from './recognizeImage';

/** A photo that waits in the cache for the case that is being started from it. */
export interface DraftReceipt {
  status: 'read';
  photo: PickedFile;
  file: StagedFile;
  /** Null when the recogniser failed. The photo is still worth keeping. */
  text: string | null;
  reading: ReceiptReading;
}

/** A total that is printed without a sign is taken to be in the given currency. */
export async function readDraftReceipt(
  services: Services,
  photo: PickedFile,
  currency: string,
): Promise<DraftReceipt | Refusal> {
  const { system } = services.device;
  const file = await stageFile(services, photo);
  if (file.status === 'refused') return file;
  if (file.mimeType === 'application/pdf') {
    await discardFiles(services, [file.path]);
    return refuse('That is a PDF, and only a photo can fill in a case.');
  }

  const text = await recognizeImage(services, file.path).catch((fault: unknown) => {
    system.logFault(fault);
    return null;
  });
  const reading = readReceipt(text ?? '', system.locale(), currency);
  return { status: 'read', photo, file, text, reading };
}
