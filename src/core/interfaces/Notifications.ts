import type { Instant } from '@/core/models/fields';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PlannedNotification {
  /** The reminder's id. Scheduling the same id again replaces the notification. */
  id: string;
  caseId: string;
  title: string;
  body: string;
  fireAt: Instant;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** What the system holds and has not shown yet. */
  scheduled(): Promise<PlannedNotification[]>;
  /** Gives the system's id for it. Rejects when the time has passed. */
  schedule(notification: PlannedNotification): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Gives a function to stop. */
  onTap(listener: (caseId: string) => void): () => void;
}
