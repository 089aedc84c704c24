import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { ReminderRepository } from '@/core/interfaces/Storage';
import { reminderSchema, type Reminder } from '@/core/models/Reminder';

import { CasePartTable } from './CasePartTable';

export class ReminderTable extends CasePartTable<Reminder> implements ReminderRepository {
  constructor(driver: SqlDriver) {
    super(driver, 'reminders', reminderSchema, 'fireAt');
  }

  unsettled(): Promise<Reminder[]> {
    return this.select('WHERE done = 0 OR notificationId IS NOT NULL ORDER BY fireAt, rowid');
  }
}
