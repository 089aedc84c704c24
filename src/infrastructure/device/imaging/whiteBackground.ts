import { requireOptionalNativeModule } from 'expo';
import type { ImageRef } from 'expo-image-manipulator';

/** Implemented in ../modules/white-background, for Android only. */
interface WhiteBackgroundModule {
  paintBehind(image: ImageRef): Promise<void>;
}

/**
 * A JPEG has no transparency. iOS fills it with white, but Android fills it with black, which would
 * hide the black text of a transparent PNG.
 */
export async function paintWhiteBehind(image: ImageRef): Promise<void> {
  await requireOptionalNativeModule<WhiteBackgroundModule>('WhiteBackground')?.paintBehind(image);
}
