import type { Day } from '@/core/models/fields';

/** A file outside the app's folders. Its name and size are hints; only its bytes are trusted. */
export interface PickedFile {
  uri: string;
  /** Null when the name means nothing to the user, as with a photo just taken. */
  name: string | null;
  sizeBytes: number | null;
  /** From a photo's own metadata. */
  takenOn: Day | null;
}

export type CameraOutcome =
  { status: 'taken'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

/** A cancelled picker gives no files. */
export interface Pickers {
  takePhoto(): Promise<CameraOutcome>;
  pickPhotos(limit: number): Promise<PickedFile[]>;
  /** Several PDFs or images. */
  pickDocuments(): Promise<PickedFile[]>;
  pickAnyFile(): Promise<PickedFile | null>;
}

export interface Delivery {
  files: PickedFile[];
  /** A shared link is text too. It is never opened. */
  texts: string[];
}

export interface Inbox {
  /** Hands over, once, what other apps shared and any photo taken while the app was killed. */
  take(): Promise<Delivery>;
  /** For a share that arrives while the app is in view. Gives a function to stop listening. */
  onShare(listener: () => void): () => void;
}
