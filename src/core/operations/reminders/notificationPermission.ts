import type { NotificationPermission } from '@/core/interfaces/Notifications';

import type { Services } from '../Services';

import { reconcileNotifications } from './reconcileNotifications';

/** While the system is asking the user, this waits for their answer. */
export function getNotificationPermission({
  device,
  queues,
}: Services): Promise<NotificationPermission> {
  return queues.notifications(() => device.notifications.permission());
}

/** Asks the user if they have never been asked, then schedules whatever may be scheduled. */
export async function askForNotifications(services: Services): Promise<void> {
  const { notifications } = services.device;
  await services.queues.notifications(async () => {
    const wasNeverAsked = (await notifications.permission()) === 'undetermined';
    if (wasNeverAsked) await notifications.requestPermission();
  });
  await reconcileNotifications(services);
}
