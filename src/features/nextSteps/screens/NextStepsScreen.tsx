import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { isActive } from '@/core/models/Case';
import { useCurrentCase } from '@/hooks/useCurrentCase';

import { Ladder } from '../components/Ladder';
import { MoneyLedger } from '../components/MoneyLedger';
import { ProofChecklist } from '../components/ProofChecklist';
import { TimeLimits } from '../components/TimeLimits';

export function NextStepsScreen(): ReactNode {
  const isPursued = isActive(useCurrentCase().claim.status);
  return (
    <Screen title="Next steps">
      <Ladder />
      {isPursued && <TimeLimits />}
      {isPursued && <ProofChecklist />}
      <MoneyLedger />
    </Screen>
  );
}
