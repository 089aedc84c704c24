import type { PickedFile } from '@/core/interfaces/Capture';
import type { AppPath } from '@/core/interfaces/FileStore';
import { BackupReader, type BackupContents } from '@/core/logic/backup/BackupReader';

import { discardFiles } from '../../files/discardFiles';
import type { Advance } from '../../LongJob';
import type { Services } from '../../Services';

import { requireSpace } from './requireSpace';
import type { StagingArea } from './StagingArea';

const READ_BYTES = 256 * 1024;

/** Reads a picked file into the staging area. Throws `BackupRefused` unless it is a backup. */
export async function unpack(
  services: Services,
  picked: PickedFile,
  area: StagingArea,
  advance: Advance,
): Promise<BackupContents> {
  const { files } = services.device;
  const copy: AppPath = `${area.folder}/picked`;

  // Room for the copy and for what comes out of it. A picker may not know the size.
  await requireSpace(services, 2 * (picked.sizeBytes ?? 0));
  await files.copyIn(picked.uri, copy);
  const sizeBytes = await files.size(copy);
  await requireSpace(services, sizeBytes);

  const reader = new BackupReader();
  for (let offset = 0; offset < sizeBytes; offset += READ_BYTES) {
    await advance(offset / sizeBytes);
    const bytes = await files.readBytes(copy, { offset, length: READ_BYTES });
    await area.add(reader.read(bytes));
  }
  await discardFiles(services, [copy]);
  return reader.finish();
}
