import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { runOn } from '../../__tests__/support/phone';
import { permission, requestPermission } from '../permission';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_, channel) => channel),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOT_ASKED_ON_ANDROID = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  runOn('android');
  jest.mocked(getPermissionsAsync).mockResolvedValue(GRANTED);
});

describe('permission to notify', () => {
  it.each([
    [GRANTED, 'granted'],
    [NOT_ASKED_ON_ANDROID, 'undetermined'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (answer, expected) => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(answer);

    expect(await permission()).toBe(expected);
  });

  it('is denied when the user has switched the channel off', async () => {
    jest
      .mocked(setNotificationChannelAsync)
      .mockResolvedValueOnce({ importance: AndroidImportance.NONE });

    expect(await permission()).toBe('denied');
  });

  it('is asked for once the channel that Android needs exists', async () => {
    jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
      const hasChannel = jest.mocked(setNotificationChannelAsync).mock.calls.length > 0;
      return hasChannel ? GRANTED : NOT_ASKED_ON_ANDROID;
    });

    expect(await requestPermission()).toBe('granted');
  });

  it('is denied after a refusal, even if Android would ask again', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await requestPermission()).toBe('denied');
  });
});
