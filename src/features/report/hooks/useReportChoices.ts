import { useState } from 'react';

import { defaultChoices, type ReportChoices } from '@/core/logic/report/choices';
import type { Evidence } from '@/core/models/Evidence';
import type { Message } from '@/core/models/Message';

interface Choosing {
  choices: ReportChoices;
  onChange(changes: Partial<ReportChoices>): void;
  onTick(evidenceId: string, isOn: boolean): void;
}

/** Keeps only what the user changed, so that evidence added meanwhile starts with its usual tick. */
export function useReportChoices(
  evidence: readonly Evidence[],
  messages: readonly Message[],
): Choosing {
  const [changed, setChanged] = useState<Partial<ReportChoices>>({});
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const usual = defaultChoices(evidence, messages);
  const evidenceIds = evidence
    .map(({ id }) => id)
    .filter((id) => ticks[id] ?? usual.evidenceIds.includes(id));

  return {
    choices: { ...usual, ...changed, evidenceIds },
    onChange: (changes) => setChanged({ ...changed, ...changes }),
    onTick: (id, isOn) => setTicks({ ...ticks, [id]: isOn }),
  };
}
