import type { AppPath } from '@/core/interfaces/FileStore';
import { chunkParts } from '@/core/logic/backup/backupText';
import { CHUNK_BYTES } from '@/core/logic/backup/format';
import type { NamedFile } from '@/core/logic/backup/Inventory';
import { BackupRefused, notExported } from '@/core/logic/backup/refusals';
import { inDocuments } from '@/core/logic/paths';

import type { Advance } from '../../LongJob';
import type { Services } from '../../Services';

import { findFileFlaw } from './hashChecks';
import { requireSpace } from './requireSpace';

const BASE64_GROWTH = 4 / 3;

/** Appends each stored file to the backup, in chunks. */
export async function writeFiles(
  services: Services,
  path: AppPath,
  files: readonly NamedFile[],
  advance: Advance,
): Promise<void> {
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  await requireSpace(services, totalBytes * BASE64_GROWTH);

  let doneBytes = 0;
  let unwritten: string[] = [];
  for (const file of files) {
    for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
      await advance((doneBytes + offset) / totalBytes);
      // A chunk is read while the one before it is written. A failed read still waits for that
      // write, which would otherwise make the file again after it has been cleared away.
      const writing = append(services, path, unwritten);
      const reading = readChunk(services, file, offset).finally(() => writing);
      [unwritten] = await Promise.all([reading, writing]);
    }
    doneBytes += file.sizeBytes;
  }
  await append(services, path, unwritten);
}

/** Before its first chunk, a file has to pass the check that an import will make. */
async function readChunk(services: Services, file: NamedFile, offset: number): Promise<string[]> {
  const source = inDocuments(file.filePath);
  const flaw = offset === 0 ? await findFileFlaw(services, file, source) : null;
  if (flaw) throw new BackupRefused(notExported(flaw));

  const base64 = await services.device.files.readBase64(source, { offset, length: CHUNK_BYTES });
  return chunkParts(file.ownerId, base64);
}

async function append({ device }: Services, path: AppPath, parts: string[]): Promise<void> {
  for (const part of parts) await device.files.appendText(path, part);
}
