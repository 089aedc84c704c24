import { nowInstant, today } from '@/core/logic/dates/days';
import { evidenceFilePath } from '@/core/logic/paths';
import { shorten } from '@/core/logic/text/wording';
import { MAX_CAPTION_LENGTH, type Evidence, type FileEvidence } from '@/core/models/Evidence';
import { tidy } from '@/core/models/fields';

import type { Services } from '../Services';

import type { StagedFile } from './stageFile';

export type TextFields = Pick<Evidence, 'kind' | 'caption' | 'date'> & { text: string };

const NOT_READ = { ocrText: null, ocrAttempts: 0, ocrCorrected: false };

export function fileEvidence({ device }: Services, caseId: string, file: StagedFile): FileEvidence {
  const id = device.crypto.randomId();
  const { mimeType, sizeBytes, sha256 } = file;
  const isPdf = mimeType === 'application/pdf';
  return {
    ...NOT_READ,
    id,
    caseId,
    kind: isPdf ? 'pdf' : 'photo',
    filePath: evidenceFilePath(id, sha256, mimeType),
    fileName: file.name ? shorten(file.name, MAX_CAPTION_LENGTH) : null,
    mimeType,
    sizeBytes,
    sha256,
    text: null,
    ocrState: isPdf ? 'none' : 'pending',
    caption: null,
    date: file.takenOn ?? today(),
    capturedAt: nowInstant(),
  };
}

export async function textEvidence(
  { device }: Services,
  caseId: string,
  fields: TextFields,
): Promise<Evidence> {
  const text = tidy(fields.text);
  return {
    ...NOT_READ,
    ...fields,
    id: device.crypto.randomId(),
    caseId,
    filePath: null,
    fileName: null,
    mimeType: null,
    sizeBytes: null,
    sha256: await device.crypto.sha256(new TextEncoder().encode(text)),
    text,
    ocrState: 'none',
    capturedAt: nowInstant(),
  };
}
