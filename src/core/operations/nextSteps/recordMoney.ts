import { balanceOf, type Balance } from '@/core/logic/money/balance';
import { formatMoney } from '@/core/logic/money/formatMoney';
import { MONEY_ENTRY_LABELS, type MoneyEntry } from '@/core/models/MoneyEntry';

import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

/** Records a further charge or a refund, and gives the case's balance after it. */
export function recordMoney(
  services: Services,
  fields: Omit<MoneyEntry, 'id'>,
): Promise<Balance | null> {
  const { crypto, system } = services.device;
  const { caseId, kind, amountMinor, date } = fields;

  return services.storage.write(async (records) => {
    const claim = await records.cases.get(caseId);
    const id = crypto.randomId();
    await records.moneyEntries.insert({ ...fields, id });
    const amount = formatMoney(amountMinor, claim.currency, system.locale().tag);
    await logEvent(services, records, {
      caseId,
      type: kind === 'charge' ? 'chargeRecorded' : 'refundRecorded',
      text: `${MONEY_ENTRY_LABELS[kind]}: ${amount}`,
      date,
      refId: id,
    });
    return balanceOf(claim, await records.moneyEntries.ofCase(caseId));
  });
}
