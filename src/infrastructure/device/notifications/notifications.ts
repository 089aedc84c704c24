import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { z } from 'zod';

import type { Notifications, PlannedNotification } from '@/core/interfaces/Notifications';
import { hasFired } from '@/core/logic/reminders/notifications';

import { phoneSystem } from '../system';

import { CHANNEL_ID, ensureChannel, permission, requestPermission } from './permission';

// iOS gives a date trigger back as a count of seconds, so the time travels with the case's id.
const dataSchema = z.object({ caseId: z.string(), fireAt: z.string() });

function planOf({ identifier, content }: NotificationRequest): PlannedNotification | null {
  const { data } = dataSchema.safeParse(content.data);
  if (!data) return null;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', ...data };
}

async function schedule(plan: PlannedNotification): Promise<string> {
  await ensureChannel();
  // Android would accept it, and then drop it without a word.
  if (hasFired(plan, new Date())) throw new Error('The time has passed.');

  const { id, caseId, title, body, fireAt } = plan;
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { caseId, fireAt } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
}

function onTap(listener: (caseId: string) => void): () => void {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastTap: string | null = null;

  function report({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const tap = `${notification.request.identifier} ${notification.date}`;
    const plan = planOf(notification.request);
    if (plan && tap !== lastTap) listener(plan.caseId);
    lastTap = tap;
  }

  const subscription = addNotificationResponseReceivedListener(report);
  const launchTap = getLastNotificationResponse();
  if (launchTap) report(launchTap);
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a reminder that falls due while the app is open stays hidden.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let areAlarmsSet = false;

  async function scheduled(): Promise<PlannedNotification[]> {
    const requests = await getAllScheduledNotificationsAsync();
    const plans = requests.flatMap((request) => planOf(request) ?? []);

    // A force stop wipes Android's alarms but not the library's list, so each launch sets them again.
    if (!areAlarmsSet) {
      areAlarmsSet = true;
      const ahead = plans.filter((plan) => !hasFired(plan, new Date()));
      for (const plan of ahead) await schedule(plan).catch(phoneSystem.logFault);
    }
    return plans;
  }

  const cancel = cancelScheduledNotificationAsync;
  return { permission, requestPermission, scheduled, schedule, cancel, onTap };
}
