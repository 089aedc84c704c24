import { refuse, type Refusal } from '@/core/logic/refusal';

import type { Cancelled } from '../LongJob';
import { reconcileNotifications } from '../reminders/reconcileNotifications';
import type { Services } from '../Services';

export async function setLock(
  services: Services,
  lockEnabled: boolean,
): Promise<{ status: 'saved' } | Cancelled | Refusal> {
  const { security } = services.device;
  const hasPasscode = (await security.unlockMethod()) !== 'none';
  if (lockEnabled && !hasPasscode) {
    return refuse('Set a passcode for this phone first, and then turn the lock on.');
  }
  const reason = lockEnabled ? 'Turn on the lock' : 'Turn off the lock';
  if (hasPasscode && !(await security.authenticate(reason))) return { status: 'cancelled' };

  await services.storage.write((records) => records.settings.update({ lockEnabled }));
  // What a notification may say depends on the lock.
  await reconcileNotifications(services);
  return { status: 'saved' };
}
