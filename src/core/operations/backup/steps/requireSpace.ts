import { BackupRefused, lacksSpace } from '@/core/logic/backup/refusals';
import { MEGABYTE } from '@/core/logic/text/wording';

import type { Services } from '../../Services';

/** Left free for the database and its journal. */
const SPARE_BYTES = 20 * MEGABYTE;

export async function requireSpace({ device }: Services, bytes: number): Promise<void> {
  const missingBytes = bytes + SPARE_BYTES - (await device.files.freeBytes());
  if (missingBytes > 0) throw new BackupRefused(lacksSpace(missingBytes));
}
