import type { Case } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';
import { MONEY_ENTRY_LABELS, type MoneyEntry } from '@/core/models/MoneyEntry';

import { paymentDate } from '../cases/caseDates';

import { balanceOf, type Balance } from './balance';

export const LINE_LABELS = { original: 'Original charge', ...MONEY_ENTRY_LABELS };

export interface StatementLine {
  kind: keyof typeof LINE_LABELS;
  /** Null for the case's own amount, until the user says when it was paid. */
  date: Day | null;
  amountMinor: number;
}

export interface Statement extends Balance {
  currency: string;
  lines: StatementLine[];
}

/** Each charge and refund, with their sums. Null for a case that involves no money. */
export function statementOf(claim: Case, entries: readonly MoneyEntry[]): Statement | null {
  const balance = balanceOf(claim, entries);
  if (!balance) return null;

  const lines = entries.map(({ kind, date, amountMinor }): StatementLine => ({
    kind,
    date,
    amountMinor,
  }));
  if (claim.amountMinor !== null) {
    lines.unshift({ kind: 'original', date: paymentDate(claim), amountMinor: claim.amountMinor });
  }
  return {
    ...balance,
    currency: claim.currency,
    lines,
  };
}
