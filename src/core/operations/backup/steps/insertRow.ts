import type { Records } from '@/core/interfaces/Storage';
import type { RowRecord } from '@/core/logic/backup/format';
import { heldFileOf } from '@/core/logic/backup/heldFile';
import { reportFilePath } from '@/core/logic/paths';

/** Stores a backup's row, filling in the fields that belong to this phone. */
export function insertRow(records: Records, record: RowRecord): Promise<void> {
  const { table, row } = record;
  switch (table) {
    case 'cases':
      return records.cases.insert(row);
    case 'evidence':
      return records.evidence.insert({ ...row, filePath: heldFileOf(record)?.filePath ?? null });
    case 'proofLinks':
      return records.proofLinks.insert(row);
    case 'promises':
      return records.promises.insert(row);
    case 'reminders':
      return records.reminders.insert({ ...row, notificationId: null });
    case 'messages':
      return records.messages.insert(row);
    case 'moneyEntries':
      return records.moneyEntries.insert(row);
    case 'events':
      return records.events.insert(row);
    case 'reports':
      return records.reports.insert({ ...row, filePath: reportFilePath(row.id, row.sha256) });
  }
}
