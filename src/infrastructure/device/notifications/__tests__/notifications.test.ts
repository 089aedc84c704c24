import { setNotificationHandler } from 'expo-notifications';

import { setDate } from 'test/clock';

import { createExpoNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: async ({ identifier, content, trigger }) => {
    // iOS gives a date trigger back as an interval.
    mockPhone.requests.set(identifier, {
      identifier,
      content,
      trigger: { type: 'timeInterval', seconds: 60 },
    });
    mockPhone.alarms.set(identifier, trigger);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.requests.values()],
  cancelScheduledNotificationAsync: async (id) => mockPhone.requests.delete(id),
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => {
    mockPhone.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener) => {
    mockPhone.listeners.add(listener);
    return { remove: () => mockPhone.listeners.delete(listener) };
  },
}));

const PLAN = {
  id: 'reminder-1',
  caseId: 'case-1',
  title: 'Refund due',
  body: 'Corner Store',
  fireAt: '2027-02-01T09:00:00.000Z',
};

let mockPhone;
let notifications;

function responseTo(shownAt) {
  return { notification: { date: shownAt, request: mockPhone.requests.get(PLAN.id) } };
}

function tap(shownAt = 1) {
  mockPhone.lastResponse = responseTo(shownAt);
  mockPhone.listeners.forEach((listener) => listener(responseTo(shownAt)));
}

function listen() {
  const opened = [];
  const stop = notifications.onTap((caseId) => opened.push(caseId));
  return { opened, stop };
}

beforeEach(() => {
  setDate();
  mockPhone = { requests: new Map(), alarms: new Map(), listeners: new Set(), lastResponse: null };
  notifications = createExpoNotifications();
});

describe('scheduling on the phone', () => {
  it('sets an alarm for the date, on the reminders channel', async () => {
    await notifications.schedule(PLAN);

    expect(mockPhone.alarms.get(PLAN.id)).toEqual({
      type: 'date',
      date: new Date(PLAN.fireAt),
      channelId: 'reminders',
    });
  });

  it('gives back exactly what was planned', async () => {
    await notifications.schedule(PLAN);

    expect(await notifications.scheduled()).toEqual([PLAN]);
  });

  it('rejects a time that has passed', async () => {
    const past = { ...PLAN, fireAt: '2026-12-01T09:00:00.000Z' };

    await expect(notifications.schedule(past)).rejects.toThrow('The time has passed.');
  });

  it('cancels by the id that it gave', async () => {
    await notifications.cancel(await notifications.schedule(PLAN));

    expect(await notifications.scheduled()).toEqual([]);
  });

  it('sets the alarms again at the launch after a force stop', async () => {
    await notifications.schedule(PLAN);
    mockPhone.alarms.clear();

    await createExpoNotifications().scheduled();

    expect([...mockPhone.alarms.keys()]).toEqual([PLAN.id]);
  });

  it('sets them again only once a launch', async () => {
    await notifications.schedule(PLAN);
    await notifications.scheduled();
    mockPhone.alarms.clear();

    await notifications.scheduled();

    expect(mockPhone.alarms.size).toBe(0);
  });

  it('shows a reminder that falls due while the app is open', async () => {
    const [handler] = jest.mocked(setNotificationHandler).mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('a tap on a notification', () => {
  beforeEach(() => notifications.schedule(PLAN));

  it('is reported with its case', () => {
    const { opened } = listen();

    tap();

    expect(opened).toEqual([PLAN.caseId]);
  });

  it('is reported when it launched the app', () => {
    tap();

    expect(listen().opened).toEqual([PLAN.caseId]);
  });

  it('is reported once when it arrives both ways', () => {
    tap();
    const { opened } = listen();

    tap();

    expect(opened).toEqual([PLAN.caseId]);
  });

  it('is not reported again to a later listener', () => {
    tap();
    listen().stop();

    expect(listen().opened).toEqual([]);
  });

  it('is reported again when the same reminder is shown a second time', () => {
    const { opened } = listen();

    tap(1);
    tap(2);

    expect(opened).toHaveLength(2);
  });

  it('is not reported once listening has stopped', () => {
    const { opened, stop } = listen();

    stop();
    tap();

    expect(opened).toEqual([]);
  });
});
