import { z } from 'zod';

import { daySchema, idSchema, instantSchema, sha256Schema, textSchema } from './fields';

export const MAX_TEXT_LENGTH = 100_000;
export const MAX_CAPTION_LENGTH = 200;

export const evidenceSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  kind: z.enum(['photo', 'screenshot', 'pdf', 'receipt', 'email', 'note', 'callSummary']),
  /** Relative to the documents folder. Null for text evidence. */
  filePath: z.string().nullable(),
  /** The name that the file had when it was picked. */
  fileName: textSchema(MAX_CAPTION_LENGTH).nullable(),
  mimeType: z
    .enum(['image/jpeg', 'image/png', 'image/heic', 'image/webp', 'application/pdf'])
    .nullable(),
  sizeBytes: z.int().min(0).nullable(),
  /** Of the file's bytes, or of the text as UTF-8. */
  sha256: sha256Schema,
  text: textSchema(MAX_TEXT_LENGTH).nullable(),
  ocrText: textSchema(MAX_TEXT_LENGTH).nullable(),
  ocrState: z.enum(['none', 'pending', 'done', 'failed']),
  /** Readings that began and never ended, which is how a crash is noticed at the next launch. */
  ocrAttempts: z.int().min(0),
  ocrCorrected: z.boolean(),
  caption: textSchema(MAX_CAPTION_LENGTH).nullable(),
  /** The day the item is from. The user can change it. */
  date: daySchema,
  /** When the item was added. It never changes. */
  capturedAt: instantSchema,
});

export type Evidence = z.infer<typeof evidenceSchema>;
export type EvidenceKind = Evidence['kind'];
export type EvidenceMimeType = NonNullable<Evidence['mimeType']>;
export type FileEvidence = Evidence & {
  filePath: string;
  mimeType: EvidenceMimeType;
  sizeBytes: number;
};
export type ImageEvidence = FileEvidence & { mimeType: `image/${string}` };
export type PdfEvidence = FileEvidence & { mimeType: 'application/pdf' };

export const EVIDENCE_KIND_LABELS: Record<EvidenceKind, string> = {
  photo: 'Photo',
  screenshot: 'Screenshot',
  pdf: 'PDF',
  receipt: 'Receipt',
  email: 'E-mail',
  note: 'Note',
  callSummary: 'Call note',
};

export function hasFile(item: Evidence): item is FileEvidence {
  return item.filePath !== null && item.mimeType !== null && item.sizeBytes !== null;
}

export function isPdf(item: Evidence): item is PdfEvidence {
  return hasFile(item) && item.mimeType === 'application/pdf';
}

export function isImage(item: Evidence): item is ImageEvidence {
  return hasFile(item) && item.mimeType !== 'application/pdf';
}

export function evidenceTitle(item: Evidence): string {
  return item.caption ?? item.fileName ?? EVIDENCE_KIND_LABELS[item.kind];
}

/** The kinds that the user may give an item, which depend on what it holds. */
export function kindsOpenTo(item: Evidence): EvidenceKind[] {
  if (isImage(item)) return ['photo', 'screenshot', 'receipt'];
  return isPdf(item) ? ['pdf', 'receipt', 'email'] : ['email', 'receipt', 'callSummary', 'note'];
}
