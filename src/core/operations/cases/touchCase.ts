import type { Records } from '@/core/interfaces/Storage';
import { nowInstant } from '@/core/logic/dates/days';

/** Marks the case as just updated. `logEvent` does so too. */
export async function touchCase(records: Records, caseId: string): Promise<void> {
  await records.cases.update(caseId, { updatedAt: nowInstant() });
}
