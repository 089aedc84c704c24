import countryToCurrency from 'country-to-currency';

import type { System } from '@/core/interfaces/System';
import { phoneSystem } from '@/infrastructure/device/system';

const CURRENCY_OF: Record<string, string> = countryToCurrency;

export const browserSystem: System = {
  ...phoneSystem,
  // A browser knows its country but, unlike a phone, not its currency.
  locale() {
    const locale = phoneSystem.locale();
    return { ...locale, currency: CURRENCY_OF[locale.country ?? ''] ?? null };
  },
  // A computer goes on working with its screen off.
  keepAwake: async () => undefined,
  // The app has dealt with these, and a console error would put Expo's overlay over the screen.
  logFault: (fault) => console.warn('Fault:', fault),
};
