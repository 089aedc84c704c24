import type { AppPath } from '@/core/interfaces/FileStore';
import { fitToPixels } from '@/core/logic/evidence/imageSizes';
import { FOLDERS, inDocuments, inScratch } from '@/core/logic/paths';
import type { ImageEvidence } from '@/core/models/Evidence';

import type { Services } from '../Services';

// Small print survives a lower quality far better than it survives fewer pixels.
const COPIES = {
  tile: { maxPixels: 600 * 450, quality: 0.7 },
  page: { maxPixels: 2000 * 1500, quality: 0.5 },
  compactPage: { maxPixels: 2000 * 1500, quality: 0.25 },
};

export type CopyKind = keyof typeof COPIES;

function copyPath(sha256: string, kind: string): AppPath {
  return `${FOLDERS.copies}/${sha256}-${kind}.jpg`;
}

export function imageCopyPaths(sha256: string): AppPath[] {
  return Object.keys(COPIES).map((kind) => copyPath(sha256, kind));
}

/** An upright JPEG without metadata, made on first use. Rejects if the image cannot be decoded. */
export async function ensureImageCopy(
  { device, queues }: Services,
  image: Pick<ImageEvidence, 'filePath' | 'sha256'>,
  kind: CopyKind,
): Promise<AppPath> {
  const path = copyPath(image.sha256, kind);
  if (await device.files.exists(path)) return path;

  await queues.images(async () => {
    if (await device.files.exists(path)) return;
    // Written aside and then moved, so that a kill never leaves half a copy under the real name.
    const unfinished = inScratch(`${device.crypto.randomId()}.jpg`);
    const { maxPixels, quality } = COPIES[kind];
    await device.images.writeJpeg(inDocuments(image.filePath), unfinished, {
      fit: (size) => fitToPixels(size, maxPixels),
      quality,
    });
    await device.files.move(unfinished, path);
  });
  return path;
}
