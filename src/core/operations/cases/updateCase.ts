import { deadlineProblem } from '@/core/logic/cases/caseDates';
import { nowInstant } from '@/core/logic/dates/days';
import { refuse, type Refusal } from '@/core/logic/refusal';
import type { Case } from '@/core/models/Case';

import type { Services } from '../Services';

export const CURRENCY_IS_FIXED = 'The currency is fixed once charges or refunds are recorded.';

export function updateCase(
  { storage }: Services,
  caseId: string,
  changes: Partial<Omit<Case, 'id' | 'status'>>,
): Promise<{ status: 'saved'; claim: Case } | Refusal> {
  return storage.write(async (records) => {
    const before = await records.cases.get(caseId);
    const after = { ...before, ...changes, updatedAt: nowInstant() };

    const problem = deadlineProblem(after);
    if (problem) return refuse(problem);
    const entries = await records.moneyEntries.ofCase(caseId);
    if (entries.length > 0 && after.currency !== before.currency) return refuse(CURRENCY_IS_FIXED);

    return { status: 'saved', claim: await records.cases.update(caseId, after) };
  });
}
