import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/ui/Banner';
import {
  askForNotifications,
  getNotificationPermission,
} from '@/core/operations/reminders/notificationPermission';
import { useAction } from '@/hooks/actions/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices, useUi } from '@/hooks/useRuntime';

export function NotificationsOff(): ReactNode {
  const services = useServices();
  const permission = useQuery(getNotificationPermission);
  const refresh = useUi((state) => state.refresh);
  // The phone's settings have no switch for an app that has never asked, as after an import.
  const wasNeverAsked = permission === 'undetermined';

  const turnOn = useAction('The phone’s settings could not be opened.', async () => {
    await (wasNeverAsked ? askForNotifications(services) : services.device.system.openSettings());
    refresh();
  });

  if (!permission || permission === 'granted') return null;
  return (
    <Banner icon="bell-off-outline" hue="amber" text="Notifications off">
      <Button
        look="text"
        ink="amber"
        label={wasNeverAsked ? 'Turn on' : 'Open settings'}
        onPress={turnOn.run}
      />
    </Banner>
  );
}
