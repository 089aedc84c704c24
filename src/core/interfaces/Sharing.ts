import type { AppPath } from './FileStore';

/** Other apps see a file under the last part of its path. */
export interface Sharing {
  /** Resolves alike whether the user shared or cancelled. */
  shareFile(path: AppPath, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  viewPdf(path: AppPath): Promise<'opened' | 'noViewer'>;
  saveToFolder(path: AppPath, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
  /** Empty when the clipboard holds no text, or the user refuses to paste. */
  paste(): Promise<string>;
}
