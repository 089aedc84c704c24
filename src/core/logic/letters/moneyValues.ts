import { describePayment, type Case, type CaseType } from '@/core/models/Case';
import type { MoneyEntry } from '@/core/models/MoneyEntry';

import { formatLongDay } from '../dates/formatDate';
import { balanceOf, isPaidBack } from '../money/balance';
import { chargesOf, type Charge } from '../money/charges';
import { formatMoney } from '../money/formatMoney';

import { gap } from './gaps';

/** What these cases ask for before they ask for money. */
const FIRST_REMEDIES: Partial<Record<CaseType, string>> = {
  warranty: 'repair or replace the product at no cost to me',
  supportFollowUp: 'do all that was promised',
};

function remedyFor(type: CaseType, owed: string | null): string {
  const remedies = [FIRST_REMEDIES[type], owed && `pay ${owed} to my original payment method`];
  return remedies.filter(Boolean).join(', or else ') || gap('what you want done');
}

/** The placeholders about money. They keep what was paid apart from what is asked for. */
export function moneyValues(
  claim: Case,
  entries: readonly MoneyEntry[],
  localeTag: string,
): Record<string, string> {
  const money = (minor: number | null = null): string =>
    minor === null ? gap('amount') : formatMoney(minor, claim.currency, localeTag);
  const when = ({ date }: Charge): string => (date ? formatLongDay(date) : gap('payment date'));
  const list = (charges: Charge[]): string =>
    charges.map((charge) => `- ${when(charge)}: ${money(charge.amountMinor)}`).join('\n');

  const [first, ...later] = chargesOf(claim, entries);
  const balance = balanceOf(claim, entries);
  const amount = money(first.amountMinor);
  const total = `In all: ${money(balance?.chargedMinor)}`;
  const charges = later.length > 0 ? `${list([first, ...later])}\n${total}` : list([first]);
  const owed = balance?.outstandingMinor ? money(balance.outstandingMinor) : null;
  const partPayment = !isPaidBack(balance) && balance?.refundedMinor;
  // A billing case's amount is the excess, and not the whole bill.
  const isExcess = claim.type === 'billing';

  return {
    amount,
    paymentDate: when(first),
    payment: `On ${when(first)} ${isExcess ? 'you overcharged me by' : 'I paid you'} ${amount}.`,
    paidBy: claim.paymentMethod ? `Paid by: ${describePayment(claim)}` : '',
    charges,
    laterCharges: later.length > 0 ? `You have also charged me:\n${list(later)}\n${total}` : '',
    account: balance ? `${isExcess ? 'I was overcharged' : 'I have paid'}:\n${charges}` : '',
    refunds: partPayment
      ? `I have had ${money(partPayment)} back, which I accept as part payment only.`
      : '',
    outstanding: owed ?? gap('amount'),
    remedy: remedyFor(claim.type, owed),
  };
}
