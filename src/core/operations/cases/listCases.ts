import { nextDue, soonestFirst, type Due } from '@/core/logic/cases/due';
import { balanceFromSums, type Balance } from '@/core/logic/money/balance';
import type { Case } from '@/core/models/Case';
import type { CaseSummary } from '@/core/models/CaseSummary';

import type { Services } from '../Services';

export interface ListedCase extends Pick<
  Case,
  'id' | 'title' | 'type' | 'company' | 'currency' | 'status'
> {
  balance: Balance | null;
  due: Due | null;
}

function toListed(summary: CaseSummary): ListedCase {
  const { id, title, type, company, currency, status, chargedMinor, refundedMinor } = summary;
  const hasMoney = chargedMinor !== null || refundedMinor > 0;
  const balance = hasMoney ? balanceFromSums(chargedMinor ?? 0, refundedMinor) : null;
  return { id, title, type, company, currency, status, balance, due: nextDue(summary) };
}

/** Every case, by next due date and then by most recently updated. */
export async function listCases({ storage }: Services): Promise<ListedCase[]> {
  const summaries = await storage.read((records) => records.cases.summaries());
  return summaries.map(toListed).sort((a, b) => soonestFirst(a.due, b.due));
}
