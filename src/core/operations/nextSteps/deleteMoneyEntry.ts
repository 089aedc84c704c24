import type { MoneyEntry } from '@/core/models/MoneyEntry';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

/** Its event goes too, since the timeline would otherwise tell of money that never moved. */
export function deleteMoneyEntry({ storage }: Services, { id, caseId }: MoneyEntry): Promise<void> {
  return storage.write(async (records) => {
    await records.moneyEntries.remove(id);
    for (const event of await records.events.ofCase(caseId)) {
      if (event.refId === id) await records.events.remove(event.id);
    }
    await touchCase(records, caseId);
  });
}
