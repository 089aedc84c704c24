import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/rows/SwitchRow';
import { setLock } from '@/core/operations/lock/setLock';
import { useAction } from '@/hooks/actions/useAction';
import { useServices } from '@/hooks/useRuntime';

export function LockSwitch({ isOn }: { isOn: boolean }): ReactNode {
  const services = useServices();
  const change = useAction('The lock could not be changed.', (turnOn: boolean) =>
    setLock(services, turnOn),
  );
  return (
    <SwitchRow
      title="Lock the app"
      detail="Asks for your face, fingerprint or passcode at launch, and after a minute away."
      isOn={isOn}
      onChange={change.run}
    />
  );
}
