import { EXTENSIONS, inDocuments } from '@/core/logic/paths';
import { evidenceTitle, hasFile, isImage, type Evidence } from '@/core/models/Evidence';

import { copyUnderName } from '../files/copyUnderName';
import { ensureImageCopy } from '../files/imageCopies';
import type { Services } from '../Services';

/** Shares exactly what the item's hash is of. A photo may carry the place where it was taken. */
export async function shareOriginal(services: Services, item: Evidence): Promise<void> {
  const { sharing } = services.device;
  if (!hasFile(item)) return sharing.shareText(item.text ?? '');

  const source = inDocuments(item.filePath);
  const copy = await copyUnderName(
    services,
    source,
    evidenceTitle(item),
    EXTENSIONS[item.mimeType],
  );
  return sharing.shareFile(copy, item.mimeType);
}

/** An image goes as its upright copy, which has no metadata. */
export async function shareEvidence(services: Services, item: Evidence): Promise<void> {
  if (!isImage(item)) return shareOriginal(services, item);

  const source = await ensureImageCopy(services, item, 'page');
  const copy = await copyUnderName(services, source, evidenceTitle(item), 'jpg');
  return services.device.sharing.shareFile(copy, 'image/jpeg');
}
