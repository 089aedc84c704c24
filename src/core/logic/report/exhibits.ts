import { evidenceTitle, isImage, type Evidence } from '@/core/models/Evidence';
import { PROOF_ITEM_LABELS } from '@/core/models/ProofLink';

import { earliestFirst } from '../dates/earliestFirst';
import { proofChecklist } from '../nextSteps/proofChecklist';

import type { ReportChoices } from './choices';
import type { ReportSource } from './ReportSource';

/** What a report says of one piece of evidence. */
export interface Exhibit extends Pick<Evidence, 'kind' | 'date' | 'fileName' | 'sha256' | 'text'> {
  number: number;
  title: string;
  /** The items of the proof checklist that it meets. */
  shows: string[];
  imageWithheld: boolean;
  ocr: { text: string; corrected: boolean } | null;
}

export interface ChosenEvidence {
  item: Evidence;
  exhibit: Exhibit;
}

function ocrOf({ ocrText, ocrCorrected }: Evidence): Exhibit['ocr'] {
  return ocrText ? { text: ocrText, corrected: ocrCorrected } : null;
}

/** The ticked evidence, numbered in the order of its dates. */
export function chooseEvidence(source: ReportSource, choices: ReportChoices): ChosenEvidence[] {
  const checklist = proofChecklist(source.claim.type, source.proofLinks);
  const ticked = source.evidence.filter((item) => choices.evidenceIds.includes(item.id));
  return earliestFirst(ticked, (item) => item.date).map((item, index) => ({
    item,
    exhibit: {
      number: index + 1,
      title: evidenceTitle(item),
      kind: item.kind,
      date: item.date,
      fileName: item.fileName,
      sha256: item.sha256,
      shows: checklist
        .filter((entry) => entry.evidenceIds.includes(item.id))
        .map((entry) => PROOF_ITEM_LABELS[entry.item]),
      text: item.text,
      imageWithheld: isImage(item) && !choices.images,
      ocr: choices.ocrText ? ocrOf(item) : null,
    },
  }));
}
