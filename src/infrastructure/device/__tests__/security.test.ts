import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState } from 'react-native';

import { expoSecurity } from '../security';

import { runOn } from './support/phone';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('unlocking', () => {
  it.each([
    [SecurityLevel.NONE, 'none'],
    [SecurityLevel.SECRET, 'passcode'],
    [SecurityLevel.BIOMETRIC_WEAK, 'biometrics'],
    [SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
  ])('reads security level %i as %s', async (level, method) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await expoSecurity.unlockMethod()).toBe(method);
  });

  it('lets the prompt fall back to the passcode', async () => {
    await expoSecurity.authenticate('Unlock');

    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      disableDeviceFallback: false,
    });
  });

  it.each(['user_cancel', 'lockout', 'unknown: -1004'])('does not succeed on %s', async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error });

    expect(await expoSecurity.authenticate('Unlock')).toBe(false);
  });

  it('shows one prompt to two callers', async () => {
    await Promise.all([expoSecurity.authenticate('Unlock'), expoSecurity.authenticate('Unlock')]);

    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  it('holds the prompt until the app is in front', async () => {
    AppState.currentState = 'background';
    const answer = expoSecurity.authenticate('Unlock');
    await new Promise((resolve) => setImmediate(resolve));
    expect(authenticateAsync).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

    expect(await answer).toBe(true);
  });

  it('never reuses an earlier success', async () => {
    await expoSecurity.authenticate('Unlock');
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });

    expect(await expoSecurity.authenticate('Unlock')).toBe(false);
  });

  it('asks again after a prompt that threw', async () => {
    jest.mocked(authenticateAsync).mockRejectedValueOnce(new Error('No activity'));
    await Promise.allSettled([expoSecurity.authenticate('Unlock')]);

    expect(await expoSecurity.authenticate('Unlock')).toBe(true);
  });
});

describe('the app switcher', () => {
  it.each([
    ['ios', true, enableAppSwitcherProtectionAsync],
    ['ios', false, disableAppSwitcherProtectionAsync],
    ['android', true, preventScreenCaptureAsync],
    ['android', false, allowScreenCaptureAsync],
  ])('uses the call that %s has for hidden = %s', async (system, isHidden, call) => {
    runOn(system);

    await expoSecurity.hideInAppSwitcher(isHidden);

    expect(call).toHaveBeenCalledTimes(1);
  });
});
