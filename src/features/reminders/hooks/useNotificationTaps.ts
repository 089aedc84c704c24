import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices, useUi } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

/** Opens the case of a tapped notification, once the app is unlocked. */
export function useNotificationTaps(): void {
  const { notifications } = useServices().device;
  const isLocked = useUi((state) => state.isLocked);
  const { id: openCaseId } = useGlobalSearchParams();
  const tappedCaseId = useRef<string | null>(null);

  const openTappedCase = useEffectEvent(() => {
    const caseId = tappedCaseId.current;
    if (isLocked || !caseId) return;
    tappedCaseId.current = null;
    // Pushed on top of whatever is open, so that a draft underneath survives.
    if (caseId !== openCaseId) router.push(routes.case(caseId));
  });

  useEffect(
    () =>
      notifications.onTap((caseId) => {
        tappedCaseId.current = caseId;
        openTappedCase();
      }),
    [notifications],
  );
  useEffect(() => openTappedCase(), [isLocked]);
}
