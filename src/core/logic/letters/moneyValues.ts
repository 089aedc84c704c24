import { describePayment, type Case } from '@/core/models/Case';
import type { MoneyEntry } from '@/core/models/MoneyEntry';

import { paymentDate } from '../cases/caseDates';
import { formatLongDay } from '../dates/formatDate';
import { balanceOf } from '../money/balance';
import { allCharges, type Charge } from '../money/charges';
import { formatMoney } from '../money/formatMoney';

import { gap } from './gaps';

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

  const ownPayment = { date: paymentDate(claim), amountMinor: claim.amountMinor };
  const [first = ownPayment, ...later] = allCharges(ownPayment, entries);
  const balance = balanceOf(claim, entries);
  const total = `In all: ${money(balance?.chargedMinor)}`;
  const charges = later.length > 0 ? `${list([first, ...later])}\n${total}` : list([first]);
  const outstanding = money(balance?.outstandingMinor);

  const remedy = (): string => {
    const repayment = `pay ${outstanding} to my original payment method`;
    const repair = 'repair or replace the product at no cost to me';
    const isMoneyOwed = balance !== null && balance.outstandingMinor > 0;
    if (claim.type === 'warranty') return isMoneyOwed ? `${repair}, or else ${repayment}` : repair;
    return isMoneyOwed ? repayment : gap('what you want done');
  };

  return {
    amount: money(first.amountMinor),
    paymentDate: when(first),
    paidBy: claim.paymentMethod ? `Paid by: ${describePayment(claim)}` : '',
    charges,
    laterCharges: later.length > 0 ? `You have also charged me:\n${list(later)}\n${total}` : '',
    account: balance ? `I have paid:\n${charges}` : '',
    refunds: balance?.refundedMinor
      ? `I have had ${money(balance.refundedMinor)} back, which I accept as part payment only.`
      : '',
    outstanding,
    remedy: remedy(),
  };
}
