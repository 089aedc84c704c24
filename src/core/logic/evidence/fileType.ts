import { filetypemime } from 'magic-bytes.js';

import type { EvidenceMimeType } from '@/core/models/Evidence';

const ACCEPTED: Record<string, EvidenceMimeType> = {
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heif': 'image/heic',
  'image/webp': 'image/webp',
  'application/pdf': 'application/pdf',
};

/** A file's type by its bytes, since pickers mislabel files. Null for a type that is not taken. */
export function evidenceTypeOf(bytes: Uint8Array): EvidenceMimeType | null {
  const types = filetypemime(bytes).map((mimeType) => ACCEPTED[mimeType]);
  return types.find(Boolean) ?? null;
}
