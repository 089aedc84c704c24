import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { locksAfterAbsence } from '@/core/logic/lock';
import { getSettings } from '@/core/operations/settings/getSettings';
import { useQuery } from '@/hooks/useQuery';
import { useServices, useUi } from '@/hooks/useRuntime';

/** While the lock is on, hides the app in the switcher and locks it after a long enough absence. */
export function useLockAfterAbsence(): { isAway: boolean } {
  const [isAway, setAway] = useState(false);
  const { security, system } = useServices().device;
  const setLocked = useUi((state) => state.setLocked);
  const isLockOn = useQuery(getSettings)?.lockEnabled;

  useEffect(() => {
    if (isLockOn !== undefined) security.hideInAppSwitcher(isLockOn).catch(system.logFault);
  }, [isLockOn, security, system]);

  useEffect(() => {
    if (!isLockOn) return;
    let leftAt: number | null = null;
    return system.onPresenceChange((presence) => {
      setAway(presence === 'background');
      if (presence === 'background') {
        leftAt ??= Date.now();
        return;
      }
      if (leftAt !== null && locksAfterAbsence(leftAt, Date.now())) {
        Keyboard.dismiss();
        setLocked(true);
      }
      leftAt = null;
    });
  }, [isLockOn, system, setLocked]);

  return { isAway: isAway && isLockOn === true };
}
