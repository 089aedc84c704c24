import { nextDue, soonestFirst, type Due } from '@/core/logic/cases/due';
import { balanceFromSums, type Balance } from '@/core/logic/money/balance';
import type { Case } from '@/core/models/Case';
import type { CaseSummary } from '@/core/models/CaseSummary';

import type { Services } from '../Services';

type ShownField = 'id' | 'title' | 'type' | 'company' | 'currency' | 'status' | 'updatedAt';

export interface ListedCase extends Pick<Case, ShownField> {
  balance: Balance | null;
  due: Due | null;
}

function toListed(summary: CaseSummary): ListedCase {
  const { id, title, type, company, currency, status, updatedAt } = summary;
  const { chargedMinor, refundedMinor } = summary;
  const hasMoney = chargedMinor !== null || refundedMinor > 0;
  const balance = hasMoney ? balanceFromSums(chargedMinor ?? 0, refundedMinor) : null;
  return { id, title, type, company, currency, status, updatedAt, balance, due: nextDue(summary) };
}

function lastUpdatedFirst(a: ListedCase, b: ListedCase): number {
  if (a.updatedAt === b.updatedAt) return 0;
  return a.updatedAt > b.updatedAt ? -1 : 1;
}

export async function listCases({ storage }: Services): Promise<ListedCase[]> {
  const summaries = await storage.read((records) => records.cases.summaries());
  return summaries
    .map(toListed)
    .sort((a, b) => soonestFirst(a.due, b.due) || lastUpdatedFirst(a, b));
}
