import type { AppPath } from '@/core/interfaces/FileStore';
import type { EvidenceMimeType } from '@/core/models/Evidence';

export const FOLDERS = {
  evidence: 'documents/evidence',
  reports: 'documents/reports',
  /** Reduced copies of images. The system may empty it, and they are made again on demand. */
  copies: 'cache/copies',
  /** Drafts, staged imports and files handed to other apps. Emptied at every launch. */
  scratch: 'cache/scratch',
} as const satisfies Record<string, AppPath>;

export const EXTENSIONS: Record<EvidenceMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};

/** Where a record's `filePath` points. */
export function inDocuments(filePath: string): AppPath {
  return `documents/${filePath}`;
}

export function inScratch(name: string): AppPath {
  return `${FOLDERS.scratch}/${name}`;
}

// The hash is part of a stored file's name, so an import never overwrites a file with other bytes.
function storedName(id: string, sha256: string): string {
  return `${id}-${sha256.slice(0, 16)}`;
}

export function evidenceFilePath(id: string, sha256: string, mimeType: EvidenceMimeType): string {
  return `evidence/${storedName(id, sha256)}.${EXTENSIONS[mimeType]}`;
}

export function reportFilePath(id: string, sha256: string): string {
  return `reports/${storedName(id, sha256)}.pdf`;
}
