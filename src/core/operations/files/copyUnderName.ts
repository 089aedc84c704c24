import type { AppPath } from '@/core/interfaces/FileStore';
import { inScratch } from '@/core/logic/paths';
import { fileStem } from '@/core/logic/text/fileName';

import type { Services } from '../Services';

/**
 * Copies a stored file under a name that means something to whoever receives it. The copy stays
 * until the next launch, because the receiving app may read it late.
 */
export async function copyUnderName(
  { device }: Services,
  source: AppPath,
  name: string,
  extension: string,
): Promise<AppPath> {
  const stem = fileStem(name.replace(/\.(pdf|jpe?g|png|hei[cf]|webp)$/i, ''), 'Claimfolio');
  const copy = inScratch(`${device.crypto.randomId()}/${stem}.${extension}`);
  await device.files.copy(source, copy);
  return copy;
}
