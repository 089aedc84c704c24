export interface PhoneLocale {
  /** BCP 47, such as "de-DE". */
  tag: string;
  /** ISO 3166, such as "DE". */
  country: string | null;
  currency: string | null;
  decimalMark: string;
}

export type AppPresence = 'foreground' | 'background';

export interface System {
  appVersion: string;
  locale(): PhoneLocale;
  /** A system prompt over the app on iOS is not a change. Gives a function to stop listening. */
  onPresenceChange(listener: (presence: AppPresence) => void): () => void;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Keeps the screen on, because a sleeping phone stops the app's work. */
  keepAwake(isNeeded: boolean): Promise<void>;
  /** The haptic that marks a success. */
  signalSuccess(): void;
  /** Records a fault in the phone's own log, for a developer to find. Nothing leaves the phone. */
  logFault(fault: unknown): void;
}

export interface Crypto {
  /** A lowercase UUID. */
  randomId(): string;
  /** As 64 hex digits. */
  sha256(bytes: Uint8Array): Promise<string>;
}
