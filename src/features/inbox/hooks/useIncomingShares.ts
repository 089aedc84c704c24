import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useServices, useUi } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

/** Collects what other apps shared and, once the app is unlocked, asks which case it belongs to. */
export function useIncomingShares(): void {
  const { inbox, system } = useServices().device;
  const receive = useUi((state) => state.receive);
  const notify = useUi((state) => state.notify);
  const isLocked = useUi((state) => state.isLocked);
  const isWaiting = useUi((state) => state.delivery !== null);
  const hasAsked = useRef(false);

  useEffect(() => {
    const collect = async (): Promise<void> => {
      try {
        const delivery = await inbox.take();
        if (delivery.files.length + delivery.texts.length > 0) receive(delivery);
      } catch (fault) {
        system.logFault(fault);
        notify('What was shared could not be opened.');
      }
    };
    void collect();
    const stops = [
      inbox.onShare(collect),
      system.onPresenceChange((presence) => presence === 'foreground' && collect()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [inbox, system, receive, notify]);

  useEffect(() => {
    if (isLocked) return;
    if (isWaiting && !hasAsked.current) router.push(routes.inbox);
    hasAsked.current = isWaiting;
  }, [isWaiting, isLocked]);
}
