import type { Refusal } from '@/core/logic/refusal';
import type { Day } from '@/core/models/fields';
import type { SupportPromise } from '@/core/models/SupportPromise';

import { insertPromise } from '../promises/addPromise';
import type { Services } from '../Services';

import { insertEvidence, type EvidenceTarget } from './insertEvidence';
import { textEvidence } from './newEvidence';

export interface Call {
  who: string;
  date: Day;
  summary: string;
  promise: Pick<SupportPromise, 'content' | 'dueOn'> | null;
}

/** Saves the note of a call and any promise made in it, together or not at all. */
export async function logCall(
  services: Services,
  { caseId, proofItem }: EvidenceTarget,
  { who, date, summary, promise }: Call,
): Promise<{ status: 'added'; promise: SupportPromise | null } | Refusal> {
  const note = await textEvidence(services, caseId, {
    kind: 'callSummary',
    caption: `Call with ${who}`,
    date,
    text: summary,
  });

  return services.storage.write(async (records) => {
    const outcome = await insertEvidence(services, records, note, proofItem);
    if (outcome.status === 'refused') return outcome;
    if (!promise) return { status: 'added', promise: null };

    const fields = { ...promise, promiser: who, promisedOn: date, channel: 'phone' } as const;
    return { status: 'added', promise: await insertPromise(services, records, caseId, fields) };
  });
}
