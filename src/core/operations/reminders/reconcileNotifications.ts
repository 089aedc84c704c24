import type { PlannedNotification } from '@/core/interfaces/Notifications';
import type { Records } from '@/core/interfaces/Storage';
import {
  isSameNotification,
  notificationFor,
  remindersToSchedule,
} from '@/core/logic/reminders/notifications';
import type { Reminder } from '@/core/models/Reminder';

import type { Services } from '../Services';

/** The system's id for each reminder that has a notification. */
type NotificationIds = Map<string, string>;

async function plan(
  records: Records,
  reminders: Reminder[],
  held: PlannedNotification[],
): Promise<PlannedNotification[]> {
  const { lockEnabled } = await records.settings.get();
  const planned: PlannedNotification[] = [];
  for (const reminder of remindersToSchedule(reminders, held, new Date())) {
    const claim = await records.cases.get(reminder.caseId);
    planned.push(notificationFor(reminder, claim, lockEnabled));
  }
  return planned;
}

async function carryOut(
  { device }: Services,
  planned: PlannedNotification[],
  held: PlannedNotification[],
): Promise<NotificationIds> {
  const { notifications, system } = device;
  for (const old of held) {
    if (planned.some((wanted) => isSameNotification(wanted, old))) continue;
    await notifications.cancel(old.id).catch(system.logFault);
  }

  const ids: NotificationIds = new Map();
  for (const wanted of planned) {
    const existing = held.find((old) => isSameNotification(wanted, old));
    try {
      ids.set(wanted.id, existing?.id ?? (await notifications.schedule(wanted)));
    } catch (fault) {
      system.logFault(fault);
    }
  }
  return ids;
}

async function saveIds(
  { storage }: Services,
  reminders: Reminder[],
  ids: NotificationIds,
): Promise<void> {
  const changed = reminders.filter(
    ({ id, notificationId }) => notificationId !== (ids.get(id) ?? null),
  );
  if (changed.length === 0) return;

  await storage.write(async (records) => {
    for (const { id } of changed) {
      const stillExists = (await records.reminders.find(id)) !== null;
      if (stillExists) await records.reminders.update(id, { notificationId: ids.get(id) ?? null });
    }
  });
}

async function reconcile(services: Services): Promise<void> {
  const { notifications } = services.device;
  const isAllowed = (await notifications.permission()) === 'granted';
  const held = await notifications.scheduled();
  const { reminders, planned } = await services.storage.read(async (records) => {
    const unsettled = await records.reminders.unsettled();
    return { reminders: unsettled, planned: isAllowed ? await plan(records, unsettled, held) : [] };
  });
  await saveIds(services, reminders, await carryOut(services, planned, held));
}

/**
 * Makes the system's notifications match the reminder rows. It never rejects: the rows are the
 * truth, and whatever fails now is tried again at the next change, launch or return to the app.
 */
export function reconcileNotifications(services: Services): Promise<void> {
  return services.queues
    .notifications(() => reconcile(services))
    .catch(services.device.system.logFault);
}
