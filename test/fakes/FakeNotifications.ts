import type {
  NotificationPermission,
  Notifications,
  PlannedNotification,
} from '@/core/interfaces/Notifications';

export class FakeNotifications implements Notifications {
  status: NotificationPermission = 'undetermined';
  /** What the user answers when the system asks. */
  answer: NotificationPermission = 'granted';
  readonly calls: { call: 'schedule' | 'cancel'; id: string }[] = [];
  private readonly held = new Map<string, PlannedNotification>();
  private listener: ((caseId: string) => void) | null = null;
  private launchTap: string | null = null;

  /** What has fired by the test's clock. */
  shown(): PlannedNotification[] {
    return [...this.held.values()].filter(hasFired);
  }

  /** Before the app is open, this is the tap that launches it. */
  tap(caseId: string): void {
    if (this.listener) this.listener(caseId);
    else this.launchTap = caseId;
  }

  async permission(): Promise<NotificationPermission> {
    return this.status;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.status === 'undetermined') this.status = this.answer;
    return this.status;
  }

  async scheduled(): Promise<PlannedNotification[]> {
    return [...this.held.values()].filter((notification) => !hasFired(notification));
  }

  async schedule(notification: PlannedNotification): Promise<string> {
    if (hasFired(notification)) throw new Error('The time has passed.');
    this.calls.push({ call: 'schedule', id: notification.id });
    this.held.set(notification.id, notification);
    return notification.id;
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({ call: 'cancel', id });
    this.held.delete(id);
  }

  onTap(listener: (caseId: string) => void): () => void {
    this.listener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => {
      this.listener = null;
    };
  }
}

function hasFired({ fireAt }: PlannedNotification): boolean {
  return new Date(fireAt) <= new Date();
}
