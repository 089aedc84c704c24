import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { System } from '@/core/interfaces/System';

export const phoneSystem: System = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',

  locale() {
    const [preferred] = getLocales();
    return {
      tag: preferred.languageTag,
      country: preferred.regionCode,
      currency: preferred.currencyCode,
      decimalMark: preferred.decimalSeparator ?? '.',
    };
  },

  // Face ID takes iOS to "inactive" and back to "active", which is neither leaving nor returning.
  onPresenceChange(listener) {
    let isAway = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isAway) {
        isAway = true;
        listener('background');
      } else if (state === 'active' && isAway) {
        isAway = false;
        listener('foreground');
      }
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  keepAwake: (isNeeded) => (isNeeded ? activateKeepAwakeAsync() : deactivateKeepAwake()),

  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(phoneSystem.logFault);
  },

  logFault: (fault) => console.error(fault),
};
