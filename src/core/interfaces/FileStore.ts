/** A place in the app's private folders. Their absolute location changes between iOS updates. */
export type AppPath = `documents/${string}` | `cache/${string}`;

export interface ByteRange {
  offset: number;
  length: number;
}

/** Every call that writes makes missing folders, and replaces a file that is in the way. */
export interface FileStore {
  /** The address of an existing file, for an image view or a native module. */
  uriOf(path: AppPath): string;
  /** Brings in a file that was picked or shared. */
  copyIn(uri: string, to: AppPath): Promise<void>;
  /** Drops the temporary copy that a picker or a share made, if it made one. */
  release(uri: string): Promise<void>;
  copy(from: AppPath, to: AppPath): Promise<void>;
  move(from: AppPath, to: AppPath): Promise<void>;
  /** Removes a file, or a folder with all it holds. It need not exist. */
  remove(path: AppPath): Promise<void>;
  exists(path: AppPath): Promise<boolean>;
  size(path: AppPath): Promise<number>;
  /** What lies directly in a folder. Empty if the folder does not exist. */
  list(folder: AppPath): Promise<AppPath[]>;
  /** A range that runs past the end gives the bytes that are there. */
  readBytes(path: AppPath, range?: ByteRange): Promise<Uint8Array>;
  readBase64(path: AppPath, range?: ByteRange): Promise<string>;
  writeBytes(path: AppPath, bytes: Uint8Array): Promise<void>;
  /** Adds the text as UTF-8, making the file if need be. */
  appendText(path: AppPath, text: string): Promise<void>;
  /** Adds the decoded bytes, making the file if need be. */
  appendBase64(path: AppPath, base64: string): Promise<void>;
  freeBytes(): Promise<number>;
}
