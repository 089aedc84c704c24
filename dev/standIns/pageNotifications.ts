import type { Notifications, PlannedNotification } from '@/core/interfaces/Notifications';
import { hasFired } from '@/core/logic/reminders/notifications';

const STORAGE_KEY = 'claimfolio-notifications';

const TRAY_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; display: grid; gap: 8px;
  max-width: 380px; margin: auto`;
const BANNER_STYLE = `display: grid; gap: 2px; padding: 14px 18px; border: 0; border-radius: 18px;
  background: #30343f; color: white; font: 15px system-ui; text-align: start; cursor: pointer;
  box-shadow: 0 6px 24px #0008`;

function load(): PlannedNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function save(notifications: PlannedNotification[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
}

function allBut(id: string): PlannedNotification[] {
  return load().filter((notification) => notification.id !== id);
}

/** Shows a due notification as a banner over the page, until it is tapped. */
export function createPageNotifications(): Notifications {
  const listeners = new Set<(caseId: string) => void>();
  const tray = Object.assign(document.createElement('div'), { role: 'status' });
  tray.style.cssText = TRAY_STYLE;
  document.body.append(tray);

  const show = ({ title, body, caseId }: PlannedNotification): void => {
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.append(Object.assign(document.createElement('b'), { textContent: title }), body);
    banner.addEventListener('click', () => {
      banner.remove();
      for (const listener of listeners) listener(caseId);
    });
    tray.append(banner);
  };

  setInterval(() => {
    for (const due of load().filter((notification) => hasFired(notification, new Date()))) {
      save(allBut(due.id));
      show(due);
    }
  }, 1000);

  return {
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    scheduled: async () => load(),
    async schedule(notification) {
      save([...allBut(notification.id), notification]);
      return notification.id;
    },
    cancel: async (id) => save(allBut(id)),
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
