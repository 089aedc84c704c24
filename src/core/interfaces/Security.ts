/** The strongest way of unlocking that is set up on the phone. */
export type UnlockMethod = 'none' | 'passcode' | 'biometrics';

export interface Security {
  unlockMethod(): Promise<UnlockMethod>;
  /** Shows the system's prompt, which falls back to the passcode. False if it does not succeed. */
  authenticate(reason: string): Promise<boolean>;
  hideInAppSwitcher(isHidden: boolean): Promise<void>;
}
