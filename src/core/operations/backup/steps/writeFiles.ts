import type { AppPath } from '@/core/interfaces/FileStore';
import { chunkText } from '@/core/logic/backup/backupText';
import { CHUNK_BYTES } from '@/core/logic/backup/format';
import type { NamedFile } from '@/core/logic/backup/Inventory';
import { BackupRefused, notExported } from '@/core/logic/backup/refusals';
import { inDocuments } from '@/core/logic/paths';
import type { Services } from '@/core/operations/Services';

import { findFileFlaw } from './hashChecks';
import type { Advance } from './progress';
import { requireSpace } from './requireSpace';

const BASE64_GROWTH = 4 / 3;

/** Appends each stored file to the backup in chunks, once it has passed the check of an import. */
export async function writeFiles(
  services: Services,
  path: AppPath,
  files: readonly NamedFile[],
  advance: Advance,
): Promise<void> {
  const { device } = services;
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  await requireSpace(services, totalBytes * BASE64_GROWTH);

  let writtenBytes = 0;
  for (const file of files) {
    const source = inDocuments(file.filePath);
    const flaw = await findFileFlaw(services, file, source);
    if (flaw) throw new BackupRefused(notExported(flaw));

    for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
      await advance((writtenBytes + offset) / totalBytes);
      const base64 = await device.files.readBase64(source, { offset, length: CHUNK_BYTES });
      await device.files.appendText(path, chunkText(file.ownerId, base64));
    }
    writtenBytes += file.sizeBytes;
  }
}
