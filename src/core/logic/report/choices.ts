import type { Evidence } from '@/core/models/Evidence';
import type { Message } from '@/core/models/Message';

import { earliestFirst } from '../dates/earliestFirst';

/** What the user ticked. Nothing else may appear anywhere in the report. */
export interface ReportChoices {
  evidenceIds: string[];
  /** Photos and screenshots. The pages of a ticked PDF go in either way. */
  images: boolean;
  ocrText: boolean;
  caseNotes: boolean;
  timelineNotes: boolean;
  /** The name and date of every letter that was sent, in the timeline. */
  sentLetters: boolean;
  messageId: string | null;
  smallerFile: boolean;
}

/** The case's notes and Note evidence are private, so they start unticked. */
export function defaultChoices(
  evidence: readonly Evidence[],
  messages: readonly Message[],
): ReportChoices {
  const letters = earliestFirst(messages, (message) => message.sentOn ?? message.createdAt);
  const letter = letters.findLast((message) => message.sentOn) ?? letters.at(-1);
  return {
    evidenceIds: evidence.filter((item) => item.kind !== 'note').map((item) => item.id),
    images: true,
    ocrText: true,
    caseNotes: false,
    timelineNotes: true,
    sentLetters: true,
    messageId: letter?.id ?? null,
    smallerFile: false,
  };
}
