import type { AppPath } from '@/core/interfaces/FileStore';
import type { RowRecord } from '@/core/logic/backup/format';
import type { Inventory, NamedFile } from '@/core/logic/backup/Inventory';

import type { Services } from '../../Services';

/** Null when the bytes at the path are the ones that the file's record describes. */
export async function findFileFlaw(
  { device: { crypto, files } }: Services,
  file: NamedFile,
  path: AppPath,
): Promise<string | null> {
  if (!(await files.exists(path))) return `${file.ownerName} is missing its file`;

  const isIntact =
    (await files.size(path)) === file.sizeBytes &&
    (await crypto.sha256(await files.readBytes(path))) === file.sha256;
  return isIntact ? null : `${file.ownerName} has a damaged file`;
}

/** Null unless the record is text evidence that no longer matches its hash. */
export async function findTextFlaw(
  { device }: Services,
  record: RowRecord,
  inventory: Inventory,
): Promise<string | null> {
  if (record.table !== 'evidence' || record.row.text === null) return null;

  const sha256 = await device.crypto.sha256(new TextEncoder().encode(record.row.text));
  if (sha256 === record.row.sha256) return null;
  return `${inventory.nameOf(record)} has been changed since it was added`;
}
