import type { PickedFile } from '@/core/interfaces/Capture';
import type { AppPath } from '@/core/interfaces/FileStore';
import { evidenceTypeOf } from '@/core/logic/evidence/fileType';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@/core/logic/evidence/limits';
import { inScratch } from '@/core/logic/paths';
import { refuse, type Refusal } from '@/core/logic/refusal';
import { shorten } from '@/core/logic/text/wording';
import type { EvidenceMimeType } from '@/core/models/Evidence';

import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';

/** A picked file that has passed its checks and waits in the cache. */
export interface StagedFile extends Pick<PickedFile, 'name' | 'takenOn'> {
  status: 'staged';
  path: AppPath;
  mimeType: EvidenceMimeType;
  sizeBytes: number;
  sha256: string;
}

/** How a sentence that starts with the file names it. */
export function nameOf({ name }: Pick<PickedFile, 'name'>): string {
  return name ? `“${shorten(name, 60)}”` : 'The file';
}

function tooLarge(file: PickedFile): Refusal {
  return refuse(`${nameOf(file)} is larger than ${MAX_FILE_MEGABYTES} MB.`);
}

async function copyAndCheck(
  { device }: Services,
  file: PickedFile,
  path: AppPath,
): Promise<StagedFile | Refusal> {
  await device.files.copyIn(file.uri, path);
  const sizeBytes = await device.files.size(path);
  if (sizeBytes === 0) return refuse(`${nameOf(file)} is empty.`);
  if (sizeBytes > MAX_FILE_BYTES) return tooLarge(file);

  const bytes = await device.files.readBytes(path);
  const mimeType = evidenceTypeOf(bytes);
  if (!mimeType) return refuse(`${nameOf(file)} is not a PDF or a JPEG, PNG, HEIC or WebP image.`);

  const sha256 = await device.crypto.sha256(bytes);
  const { name, takenOn } = file;
  return { status: 'staged', path, name, takenOn, mimeType, sizeBytes, sha256 };
}

export async function stageFile(
  services: Services,
  file: PickedFile,
): Promise<StagedFile | Refusal> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_BYTES) return tooLarge(file);

  const path = inScratch(services.device.crypto.randomId());
  try {
    const outcome = await copyAndCheck(services, file, path);
    if (outcome.status === 'refused') await discardFiles(services, [path]);
    return outcome;
  } catch (fault) {
    await discardFiles(services, [path]);
    throw fault;
  }
}
