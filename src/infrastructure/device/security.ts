import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { Security } from '@/core/interfaces/Security';

import { phoneSystem } from './system';

const FULL_BLUR = 1;

let openPrompt: Promise<boolean> | null = null;

/** Android drops a prompt that is asked for in the background, and then never answers another. */
function untilInFront(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const stop = phoneSystem.onPresenceChange(() => {
      stop();
      resolve();
    });
  });
}

export const expoSecurity: Security = {
  async unlockMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  },

  // A second prompt would cancel the first, so a second caller waits for the same answer.
  authenticate(reason) {
    openPrompt ??= untilInFront()
      .then(() => authenticateAsync({ promptMessage: reason, disableDeviceFallback: false }))
      .then(({ success }) => success)
      .finally(() => {
        openPrompt = null;
      });
    return openPrompt;
  },

  async hideInAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android has one switch for the app switcher and for screenshots. The library skips turning it
    // on twice, even for a recreated activity's new window, so it is always turned off first.
    await allowScreenCaptureAsync();
    if (isHidden) await preventScreenCaptureAsync();
  },
};
