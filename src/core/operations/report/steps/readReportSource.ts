import type { ReportSource } from '@/core/logic/report/ReportSource';

import type { Services } from '../../Services';

export function readReportSource({ storage }: Services, caseId: string): Promise<ReportSource> {
  return storage.read(async (records) => ({
    claim: await records.cases.get(caseId),
    settings: await records.settings.get(),
    evidence: await records.evidence.ofCase(caseId),
    proofLinks: await records.proofLinks.ofCase(caseId),
    promises: await records.promises.ofCase(caseId),
    messages: await records.messages.ofCase(caseId),
    moneyEntries: await records.moneyEntries.ofCase(caseId),
    events: await records.events.ofCase(caseId),
  }));
}
