import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { Records, Storage } from '@/core/interfaces/Storage';
import { createQueue } from '@/core/logic/queue';
import { messageSchema } from '@/core/models/Message';
import { moneyEntrySchema } from '@/core/models/MoneyEntry';
import { proofLinkSchema } from '@/core/models/ProofLink';
import { supportPromiseSchema } from '@/core/models/SupportPromise';
import { timelineEventSchema } from '@/core/models/TimelineEvent';

import { migrate } from './migrate';
import { CasePartTable } from './tables/CasePartTable';
import { CaseTable } from './tables/CaseTable';
import { EvidenceTable } from './tables/EvidenceTable';
import { ReminderTable } from './tables/ReminderTable';
import { ReportTable } from './tables/ReportTable';
import { SettingsTable } from './tables/SettingsTable';
import { inTransaction } from './transaction';

// secure_delete overwrites deleted rows. Their older copies in the log go when it is truncated.
const CONNECTION_SETUP = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
`;

function createRecords(driver: SqlDriver): Records {
  return {
    cases: new CaseTable(driver),
    evidence: new EvidenceTable(driver),
    proofLinks: new CasePartTable(driver, 'proofLinks', proofLinkSchema, 'item'),
    promises: new CasePartTable(driver, 'promises', supportPromiseSchema, 'promisedOn'),
    reminders: new ReminderTable(driver),
    messages: new CasePartTable(driver, 'messages', messageSchema, 'createdAt'),
    moneyEntries: new CasePartTable(driver, 'moneyEntries', moneyEntrySchema, 'date'),
    events: new CasePartTable(driver, 'events', timelineEventSchema, 'at'),
    reports: new ReportTable(driver),
    settings: new SettingsTable(driver),
  };
}

/** Reads wait in the same queue as writes, so that none sees half a transaction. */
export async function openStorage(driver: SqlDriver, onCommit?: () => void): Promise<Storage> {
  await driver.exec(CONNECTION_SETUP);
  await migrate(driver);

  const records = createRecords(driver);
  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(records)),
    scrub: () => enqueue(() => driver.exec('PRAGMA wal_checkpoint(TRUNCATE)')),
    write: async (work) => {
      const result = await enqueue(() => inTransaction(driver, () => work(records)));
      onCommit?.();
      return result;
    },
  };
}
