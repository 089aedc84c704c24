import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAction } from '@/hooks/useAction';
import { useServices, useUi } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

/** Collects what other apps shared and, once the app is unlocked, asks which case it belongs to. */
export function useIncomingShares(): void {
  const { inbox, system } = useServices().device;
  const receive = useUi((state) => state.receive);
  const isLocked = useUi((state) => state.isLocked);
  const isWaiting = useUi((state) => state.delivery !== null);
  const hasAsked = useRef(false);

  const collect = useAction('What was shared could not be opened.', async () => {
    const delivery = await inbox.take();
    if (delivery.files.length + delivery.texts.length > 0) receive(delivery);
  });
  const onArrival = useEffectEvent(() => collect.run());

  useEffect(() => {
    onArrival();
    return system.onPresenceChange((presence) => {
      if (presence === 'foreground') onArrival();
    });
  }, [system]);

  useEffect(() => {
    if (isLocked) return;
    if (isWaiting && !hasAsked.current) router.push(routes.inbox);
    hasAsked.current = isWaiting;
  }, [isWaiting, isLocked]);
}
