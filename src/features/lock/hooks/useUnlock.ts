import { useEffect, useEffectEvent } from 'react';

import { requestUnlock } from '@/core/operations/lock/requestUnlock';
import { useAction, type Action } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useServices, useUi } from '@/hooks/useRuntime';

/** Shows the system's prompt once by itself, and again each time the action is run. */
export function useUnlock(): Action {
  const services = useServices();
  const setLocked = useUi((state) => state.setLocked);
  const { notify } = useFeedback();

  const unlock = useAction('The phone could not check that it is you.', async () => {
    const outcome = await requestUnlock(services);
    if (outcome === 'stillLocked') return;
    setLocked(false);
    if (outcome === 'noPasscode') {
      notify('Claimfolio opened without the lock, because this phone no longer has a passcode.');
    }
  });

  const promptOnArrival = useEffectEvent(() => unlock.run());
  useEffect(() => promptOnArrival(), []);
  return unlock;
}
