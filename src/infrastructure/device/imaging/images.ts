import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { ImageTool } from '@/core/interfaces/Imaging';

import { moveIn, uriOf } from '../files/appFolders';

import { paintWhiteBehind } from './whiteBackground';

/** A decoded photo holds tens of megabytes of native memory, so it is let go of at once. */
async function withRendered<Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

export const expoImages: ImageTool = {
  async writeJpeg(source, target, { fit, quality, rotation = 0 }) {
    const saved = await withRendered(ImageManipulator.manipulate(uriOf(source)), (upright) => {
      const size = fit({ width: upright.width, height: upright.height });
      const changes = ImageManipulator.manipulate(upright).resize(size);
      if (rotation !== 0) changes.rotate(rotation);

      return withRendered(changes, async (image) => {
        await paintWhiteBehind(image);
        return image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      });
    });
    await moveIn(saved.uri, target);
  },

  async measure(path) {
    const context = ImageManipulator.manipulate(uriOf(path));
    return withRendered(context, async ({ width, height }) => ({ width, height }));
  },
};
