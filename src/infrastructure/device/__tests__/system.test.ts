import { notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { phoneSystem } from '../system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
}));

function watchPresence() {
  const handlers = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const reported = [];
  const stop = phoneSystem.onPresenceChange((presence) => reported.push(presence));
  const goThrough = (...states) => {
    for (const state of states) handlers.forEach((handler) => handler(state));
  };
  return { reported, stop, goThrough };
}

describe("the phone's locale", () => {
  const swiss = {
    languageTag: 'fr-CH',
    regionCode: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: ',',
  };
  const bare = { languageTag: 'en', regionCode: null, currencyCode: null, decimalSeparator: null };

  it('is the first that the user prefers', () => {
    jest.mocked(getLocales).mockReturnValue([swiss, bare]);

    expect(phoneSystem.locale()).toEqual({
      tag: 'fr-CH',
      country: 'CH',
      currency: 'CHF',
      decimalMark: ',',
    });
  });

  it('uses a point when the phone names no decimal mark', () => {
    jest.mocked(getLocales).mockReturnValue([bare]);

    expect(phoneSystem.locale().decimalMark).toBe('.');
  });
});

describe("the app's presence", () => {
  it('reports leaving and returning once each', () => {
    const { reported, goThrough } = watchPresence();

    goThrough('inactive', 'background', 'inactive', 'background', 'active');

    expect(reported).toEqual(['background', 'foreground']);
  });

  it('reports nothing for a Face ID prompt', () => {
    const { reported, goThrough } = watchPresence();

    goThrough('inactive', 'active');

    expect(reported).toEqual([]);
  });

  it('reports nothing once stopped', () => {
    const { reported, goThrough, stop } = watchPresence();

    stop();
    goThrough('background');

    expect(reported).toEqual([]);
  });
});

describe('the haptic', () => {
  it('is only logged when it fails', async () => {
    const fault = new Error('No vibrator');
    jest.mocked(notificationAsync).mockRejectedValue(fault);
    const logged = new Promise((resolve) => {
      jest.spyOn(phoneSystem, 'logFault').mockImplementation(resolve);
    });

    phoneSystem.signalSuccess();

    expect(await logged).toBe(fault);
  });
});
