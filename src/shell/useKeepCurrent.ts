import { useEffect } from 'react';

import { reconcileNotifications } from '@/core/operations/reminders/reconcileNotifications';
import { useServices, useUi } from '@/hooks/useRuntime';

const TICK_MILLISECONDS = 20_000;

/** Follows what changes without a write: the time, and what happened while the app was away. */
export function useKeepCurrent(): void {
  const services = useServices();
  const tick = useUi((state) => state.tick);
  const refresh = useUi((state) => state.refresh);

  useEffect(() => {
    const timer = setInterval(tick, TICK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [tick]);

  useEffect(
    () =>
      services.device.system.onPresenceChange((presence) => {
        if (presence !== 'foreground') return;
        refresh();
        void reconcileNotifications(services);
      }),
    [services, refresh],
  );
}
