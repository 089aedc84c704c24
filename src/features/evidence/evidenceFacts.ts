import { formatShortDay } from '@/core/logic/dates/formatDate';
import { joinFacts } from '@/core/logic/text/wording';
import { EVIDENCE_KIND_LABELS, type Evidence } from '@/core/models/Evidence';

/** "28 Oct · Photo" */
export function evidenceFacts({ date, kind }: Evidence, now: Date): string {
  return joinFacts(formatShortDay(date, now), EVIDENCE_KIND_LABELS[kind]);
}
