import type { Day } from '@/core/models/fields';
import type { MoneyEntry } from '@/core/models/MoneyEntry';

export interface Charge {
  date: Day | null;
  amountMinor: number | null;
}

/** The case's own payment and every further charge. There is always at least one. */
export function allCharges(first: Charge, entries: readonly MoneyEntry[]): Charge[] {
  const further = entries.filter((entry) => entry.kind === 'charge');
  const isRecordedOnlyAsEntries = first.amountMinor === null && further.length > 0;
  return isRecordedOnlyAsEntries ? further : [first, ...further];
}
