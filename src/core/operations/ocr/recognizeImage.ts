import type { AppPath } from '@/core/interfaces/FileStore';
import type { JpegOptions } from '@/core/interfaces/Imaging';
import { fitToPixels } from '@/core/logic/evidence/imageSizes';
import { inScratch } from '@/core/logic/paths';
import { MAX_TEXT_LENGTH } from '@/core/models/Evidence';

import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';

const MAX_PIXELS = 2600 * 1950;
// On iOS the recogniser sees no text that lies on its side.
const ROTATIONS = [0, 90, 270] as const;

// On iOS a file that the recogniser cannot decode kills the app, so it only gets a JPEG just made.
async function recognizeCopy(
  services: Services,
  source: AppPath,
  rotation: JpegOptions['rotation'],
): Promise<string> {
  const { device, queues } = services;
  const copy = inScratch(`${device.crypto.randomId()}.jpg`);
  const fit: JpegOptions['fit'] = (size) => fitToPixels(size, MAX_PIXELS);
  try {
    await queues.images(() =>
      device.images.writeJpeg(source, copy, { fit, quality: 0.9, rotation }),
    );
    return (await device.recognizer.recognize(device.files.uriOf(copy))).trim();
  } finally {
    await discardFiles(services, [copy]);
  }
}

/** The text in an image, one image at a time. Empty when there is none, whichever way it is held. */
export function recognizeImage(services: Services, source: AppPath): Promise<string> {
  return services.queues.recognizer(async () => {
    for (const rotation of ROTATIONS) {
      const text = await recognizeCopy(services, source, rotation);
      if (text) return text.slice(0, MAX_TEXT_LENGTH);
    }
    return '';
  });
}
