import type { AppPresence, PhoneLocale, System } from '@/core/interfaces/System';

export const LOCALES = {
  ireland: { tag: 'en-IE', country: 'IE', currency: 'EUR', decimalMark: '.' },
  germany: { tag: 'de-DE', country: 'DE', currency: 'EUR', decimalMark: ',' },
  uk: { tag: 'en-GB', country: 'GB', currency: 'GBP', decimalMark: '.' },
  us: { tag: 'en-US', country: 'US', currency: 'USD', decimalMark: '.' },
} satisfies Record<string, PhoneLocale>;

export class FakeSystem implements System {
  readonly appVersion = '1.0.0';
  readonly openSettings = jest.fn(async () => {});
  readonly keepAwake = jest.fn(async () => {});
  readonly signalSuccess = jest.fn();
  readonly logFault = jest.fn();
  private readonly listeners = new Set<(presence: AppPresence) => void>();

  constructor(private readonly phoneLocale: PhoneLocale) {}

  /** The user leaves the app, or comes back to it. */
  moveTo(presence: AppPresence): void {
    for (const listener of [...this.listeners]) listener(presence);
  }

  locale(): PhoneLocale {
    return this.phoneLocale;
  }

  onPresenceChange(listener: (presence: AppPresence) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
