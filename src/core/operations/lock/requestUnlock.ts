import type { UnlockMethod } from '@/core/interfaces/Security';

import type { Services } from '../Services';

export function getUnlockMethod({ device }: Services): Promise<UnlockMethod> {
  return device.security.unlockMethod();
}

/** Without a passcode no prompt can succeed, and the user would be shut out for good. */
export async function requestUnlock(
  services: Services,
): Promise<'unlocked' | 'noPasscode' | 'stillLocked'> {
  if ((await getUnlockMethod(services)) === 'none') return 'noPasscode';
  const isOwner = await services.device.security.authenticate('Unlock Claimfolio');
  return isOwner ? 'unlocked' : 'stillLocked';
}
