import { aCase } from 'test/builders';

import { defaultChoices, type ReportChoices } from '../choices';
import { reportContents } from '../contents';
import type { ReportSource } from '../ReportSource';

/** The contents of a report of `aCase()` with these records, ticked as the screen starts. */
export function contentsOf(records: Partial<ReportSource>, ticks: Partial<ReportChoices> = {}) {
  const source: ReportSource = {
    claim: aCase(),
    settings: { senderName: null, senderAddress: null, senderEmail: null, senderPhone: null },
    evidence: [],
    proofLinks: [],
    promises: [],
    messages: [],
    moneyEntries: [],
    events: [],
    ...records,
  };
  return reportContents(source, { ...defaultChoices(source.evidence, source.messages), ...ticks });
}
