import { fold } from '../../search/fold';

import * as words from './amountWords';

export type Role =
  | 'finalTotal'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'adjustment'
  | 'payment'
  | 'cash'
  | 'change'
  | 'aside'
  | 'item';

export function isTotal(role: Role): boolean {
  return role === 'finalTotal' || role === 'total';
}

/** What an amount is, going by its label. The order matters: "Total savings" is no total. */
export function roleOf(printedLabel: string): Role {
  const label = fold(printedLabel);
  const saysFinal = words.FINAL_TOTAL.test(label);
  const saysTotal = saysFinal || words.TOTAL.test(label);
  const total = saysFinal ? 'finalTotal' : 'total';

  if (words.ASIDE.test(label)) return 'aside';
  if (words.UPCOMING.test(label)) return 'item';
  if (words.CHANGE.test(label)) return 'change';
  if (words.SUBTOTAL.test(label)) return 'subtotal';
  if (words.SHARE_OF.test(label)) return 'tax';
  if (saysTotal && words.INCLUDING.test(label)) return total;
  if (words.TAX.test(label)) return 'tax';
  if (saysFinal) return total;
  if (words.ADJUSTMENT.test(label)) return 'adjustment';
  if (words.CASH.test(label)) return 'cash';
  if (saysTotal) return total;
  return words.PAYMENT.test(label) ? 'payment' : 'item';
}
