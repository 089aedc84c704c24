import type { AppPath } from './FileStore';

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Given the size of the upright source, gives the size to shrink it to. */
  fit(source: ImageSize): ImageSize;
  /** From 0 to 1. */
  quality: number;
  /** Degrees clockwise, applied after shrinking. */
  rotation?: 0 | 90 | 180 | 270;
}

export interface ImageTool {
  /** Writes an upright JPEG without metadata. Rejects when the source cannot be decoded. */
  writeJpeg(source: AppPath, target: AppPath, options: JpegOptions): Promise<void>;
  /** The size of a JPEG that `writeJpeg` made. */
  measure(path: AppPath): Promise<ImageSize>;
}

export interface TextRecognizer {
  /** The text in a JPEG of the app's own, one printed row a line. Empty when there is none. */
  recognize(uri: string): Promise<string>;
}
