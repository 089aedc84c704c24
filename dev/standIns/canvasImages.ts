import type { ImageTool } from '@/core/interfaces/Imaging';

import type { BrowserFiles } from './BrowserFiles';

export function createCanvasImages(files: BrowserFiles): ImageTool {
  return {
    async writeJpeg(source, target, { fit, quality, rotation = 0 }) {
      const image = await createImageBitmap(files.blob(source));
      const { width, height } = fit(image);
      const isTurned = rotation % 180 !== 0;
      const canvas = isTurned
        ? new OffscreenCanvas(height, width)
        : new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      if (!pen) throw new Error('The browser gave no canvas to draw on.');

      pen.fillStyle = 'white';
      pen.fillRect(0, 0, canvas.width, canvas.height);
      pen.imageSmoothingQuality = 'high';
      pen.translate(canvas.width / 2, canvas.height / 2);
      pen.rotate((rotation * Math.PI) / 180);
      pen.drawImage(image, -width / 2, -height / 2, width, height);
      image.close();
      await files.put(target, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },

    async measure(path) {
      const { width, height } = await createImageBitmap(files.blob(path));
      return { width, height };
    },
  };
}
