import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { getSettings } from '@/core/operations/settings/getSettings';
import { useQuery } from '@/hooks/useQuery';

import { Ladder } from '../components/Ladder';
import { MoneyLedger } from '../components/MoneyLedger';
import { ProofChecklist } from '../components/ProofChecklist';
import { TimeLimits } from '../components/TimeLimits';

export function NextStepsScreen(): ReactNode {
  const settings = useQuery(getSettings);
  return (
    <Screen title="Next steps">
      <Ladder />
      {settings && <TimeLimits region={settings.region} />}
      <ProofChecklist />
      <MoneyLedger />
    </Screen>
  );
}
