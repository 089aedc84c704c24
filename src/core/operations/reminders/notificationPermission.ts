import type { NotificationPermission } from '@/core/interfaces/Notifications';

import type { Services } from '../Services';
import { reconcileNotifications } from './reconcileNotifications';

export function getNotificationPermission({ device }: Services): Promise<NotificationPermission> {
  return device.notifications.permission();
}

/** Asks the user if they have never been asked, then schedules whatever may be scheduled. */
export async function askForNotifications(services: Services): Promise<void> {
  const { notifications } = services.device;
  if ((await notifications.permission()) === 'undetermined') {
    await notifications.requestPermission();
  }
  await reconcileNotifications(services);
}
