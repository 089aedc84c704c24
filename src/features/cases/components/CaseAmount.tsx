import type { ReactNode } from 'react';

import { Sum } from '@/components/ui/Sum';
import type { Balance } from '@/core/logic/money/balance';
import { useMoney } from '@/hooks/useLocale';

interface Props {
  balance: Balance | null;
  currency: string;
  variant: 'strong' | 'heading' | 'display';
}

/** What is outstanding or, once nothing is, what came back. */
export function CaseAmount({ balance, currency, variant }: Props): ReactNode {
  const money = useMoney(currency);
  if (!balance) return null;

  const { outstandingMinor, refundedMinor } = balance;
  if (outstandingMinor > 0 || refundedMinor === 0) {
    return <Sum variant={variant}>{money(outstandingMinor)}</Sum>;
  }
  return (
    <Sum variant={variant} ink="accent">
      {money(refundedMinor)} back
    </Sum>
  );
}
