import type { Records } from '@/core/interfaces/Storage';
import { nowInstant } from '@/core/logic/dates/days';

/** Marks the case as just updated. Every change inside a case calls this, or `logEvent`. */
export async function touchCase(records: Records, caseId: string): Promise<void> {
  await records.cases.update(caseId, { updatedAt: nowInstant() });
}
