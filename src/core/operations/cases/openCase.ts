import { balanceOf, type Balance } from '@/core/logic/money/balance';
import type { Case } from '@/core/models/Case';
import type { Message } from '@/core/models/Message';
import type { MoneyEntry } from '@/core/models/MoneyEntry';
import type { Reminder } from '@/core/models/Reminder';
import type { Settings } from '@/core/models/Settings';
import type { SupportPromise } from '@/core/models/SupportPromise';

import type { Services } from '../Services';

/** What a case's screens share. Evidence and events can be large, and are read when shown. */
export interface OpenedCase {
  claim: Case;
  entries: MoneyEntry[];
  balance: Balance | null;
  promises: SupportPromise[];
  reminders: Reminder[];
  messages: Message[];
  settings: Settings;
}

export function openCase({ storage }: Services, caseId: string): Promise<OpenedCase | null> {
  return storage.read(async (records) => {
    const claim = await records.cases.find(caseId);
    if (!claim) return null;
    const entries = await records.moneyEntries.ofCase(caseId);
    return {
      claim,
      entries,
      balance: balanceOf(claim, entries),
      promises: await records.promises.ofCase(caseId),
      reminders: await records.reminders.ofCase(caseId),
      messages: await records.messages.ofCase(caseId),
      settings: await records.settings.get(),
    };
  });
}
