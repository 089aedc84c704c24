import { isCurrency } from '@/core/logic/money/currencies';
import { regionOf } from '@/core/logic/region';

import type { Services } from '../Services';

/** On the first launch, starts the settings from the phone's own. */
export function initialiseSettings({ device, storage }: Services): Promise<void> {
  const { country, currency } = device.system.locale();
  return storage.write((records) =>
    records.settings.initialise({
      lockEnabled: false,
      defaultCurrency: currency !== null && isCurrency(currency) ? currency : 'USD',
      defaultReminderTime: '09:00',
      region: regionOf(country),
      senderName: null,
      senderAddress: null,
      senderEmail: null,
      senderPhone: null,
      lastBackupAt: null,
    }),
  );
}
