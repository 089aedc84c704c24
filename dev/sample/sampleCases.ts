import { momentOn, plusDays, today } from '@/core/logic/dates/days';
import { formatDay, formatLongDay } from '@/core/logic/dates/formatDate';
import { draftMessage } from '@/core/logic/letters/draftMessage';
import { gap } from '@/core/logic/letters/gaps';
import type { Day } from '@/core/models/fields';
import { changeStatus } from '@/core/operations/cases/changeStatus';
import { createCase, type CaseFields } from '@/core/operations/cases/createCase';
import { openCase } from '@/core/operations/cases/openCase';
import { updateCase } from '@/core/operations/cases/updateCase';
import { addFiles } from '@/core/operations/evidence/addFiles';
import { addText } from '@/core/operations/evidence/addText';
import { logCall } from '@/core/operations/evidence/logCall';
import { markMessageSent } from '@/core/operations/messages/markMessageSent';
import { saveMessage } from '@/core/operations/messages/saveMessage';
import { recordMoney } from '@/core/operations/nextSteps/recordMoney';
import { saveReminder } from '@/core/operations/reminders/saveReminder';
import type { Services } from '@/core/operations/Services';

import { drawSlip } from './drawSlip';

const BLANK: Omit<CaseFields, 'title' | 'type' | 'company'> = {
  amountMinor: null,
  currency: 'EUR',
  incidentDate: null,
  deadline: null,
  reference: null,
  notes: null,
};

function daysAgo(days: number): Day {
  return plusDays(today(), -days);
}

async function addGymEvidence(services: Services, caseId: string): Promise<void> {
  const slip = await drawSlip('Cancellation slip.jpg', daysAgo(71), [
    ['NORTHSIDE FITNESS'],
    ['Notice of cancellation'],
    ['Member', 'NF-20417'],
    ['Received', formatDay(daysAgo(71))],
    ['Last day', formatDay(daysAgo(68))],
    ['Fees due', '0.00'],
  ]);
  await addFiles(services, { caseId, proofItem: 'cancellationNotice' }, [slip]);
  await addText(
    services,
    { caseId, proofItem: 'cancellationConfirmation' },
    {
      kind: 'email',
      caption: 'Their confirmation',
      date: daysAgo(70),
      text: `We confirm that your membership ends on ${formatLongDay(daysAgo(68))}. No further fees will be taken.\n\nNorthside Fitness`,
    },
  );
  await logCall(
    services,
    { caseId },
    {
      who: 'Dana at the front desk',
      date: daysAgo(24),
      summary: 'She agreed that the membership should have ended, and blamed their billing system.',
      promise: { content: 'A full refund', dueOn: daysAgo(3) },
    },
  );
}

async function sendGymLetter(services: Services, caseId: string): Promise<void> {
  const { crypto, system } = services.device;
  const opened = await openCase(services, caseId);
  if (!opened) throw new Error('The sample case is gone.');
  const facts = { ...opened, today: today(), localeTag: system.locale().tag };
  const draft = draftMessage(crypto.randomId(), 'cancellationDispute', facts);
  const dates = { sentOn: daysAgo(23), replyBy: daysAgo(9) };
  const body = draft.body
    .replace(gap('date you cancelled'), formatLongDay(daysAgo(71)))
    .replace(gap('how you cancelled'), 'a signed form at your front desk')
    .replace(formatLongDay(draft.replyBy), formatLongDay(dates.replyBy));
  await saveMessage(services, { ...draft, body });
  await markMessageSent(services, draft.id, dates);
}

async function addGym(services: Services, title: string): Promise<void> {
  const { id: caseId } = await createCase(services, {
    ...BLANK,
    title,
    type: 'cancellation',
    company: 'Northside Fitness',
    amountMinor: 7999,
    incidentDate: daysAgo(67),
    reference: 'NF-20417',
  });
  await updateCase(services, caseId, {
    paymentMethod: 'creditCard',
    cardLastFour: '0000',
  });
  await addGymEvidence(services, caseId);
  await recordMoney(services, { caseId, kind: 'charge', amountMinor: 7999, date: daysAgo(37) });
  await sendGymLetter(services, caseId);
  await recordMoney(services, { caseId, kind: 'refund', amountMinor: 4000, date: daysAgo(12) });
}

async function addTrial(services: Services, title: string): Promise<void> {
  const deadline = plusDays(today(), 4);
  const { id: caseId } = await createCase(services, {
    ...BLANK,
    title,
    type: 'freeTrial',
    company: 'Lumo TV',
    deadline,
  });
  await saveReminder(services, {
    id: null,
    caseId,
    promiseId: null,
    kind: 'trialEnd',
    label: 'Cancel the trial',
    fireAt: momentOn(plusDays(today(), 1), '09:00').toISOString(),
  });
}

async function addLaptop(services: Services, title: string): Promise<void> {
  const boughtOn = daysAgo(431);
  const { id: caseId } = await createCase(services, {
    ...BLANK,
    title,
    type: 'warranty',
    company: 'Volt Electronics',
    amountMinor: 94900,
    incidentDate: boughtOn,
  });
  const receipt = await drawSlip('Receipt.jpg', boughtOn, [
    ['VOLT ELECTRONICS'],
    [formatDay(boughtOn)],
    ['Order number: VE-99-44718'],
    ['Laptop 14 inch', '919.00'],
    ['Sleeve', '30.00'],
    ['TOTAL EUR', '949.00'],
  ]);
  await addFiles(services, { caseId, proofItem: 'invoice' }, [receipt]);
}

async function addParcel(services: Services, title: string): Promise<void> {
  const { id: caseId } = await createCase(services, {
    ...BLANK,
    title,
    type: 'delivery',
    company: 'Harbour Outfitters',
    amountMinor: 17240,
    incidentDate: daysAgo(50),
  });
  await recordMoney(services, { caseId, kind: 'refund', amountMinor: 17240, date: daysAgo(18) });
  await changeStatus(services, caseId, 'resolved', { finishReminders: true });
}

export const SAMPLE_CASES = {
  'Winter coat never came': addParcel,
  'Laptop will not start': addLaptop,
  'Streaming trial': addTrial,
  'Charged after cancelling': addGym,
};
