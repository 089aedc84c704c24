import type { Case, CaseType } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';
import type { Message, TemplateId } from '@/core/models/Message';
import type { MoneyEntry } from '@/core/models/MoneyEntry';
import type { Settings } from '@/core/models/Settings';
import type { SupportPromise } from '@/core/models/SupportPromise';

import { formatLongDay } from '../dates/formatDate';
import { chargesOf } from '../money/charges';
import { listInWords } from '../text/wording';

import { gap } from './gaps';
import { moneyValues } from './moneyValues';
import { replyDateFrom } from './replyDate';

export interface LetterFacts {
  claim: Case;
  entries: readonly MoneyEntry[];
  promises: readonly SupportPromise[];
  messages: readonly Message[];
  settings: Settings;
  today: Day;
  localeTag: string;
}

const DISPUTE_REASONS: Partial<Record<CaseType, string>> = {
  refund: 'a refund that I am due has not been paid',
  warranty: 'the product I bought is faulty',
  cancellation: 'I was charged after I had cancelled',
  delivery: 'I have not received my order',
  billing: 'I was not billed as agreed',
};

const NO_COMPLAINT_TO_THE_COMPANY: readonly TemplateId[] = [
  'cancelNow',
  'bankChargeback',
  'mediatorComplaint',
];

const CHANNEL_PHRASES: Record<SupportPromise['channel'], string> = {
  phone: ' by phone',
  chat: ' by chat',
  email: ' by e-mail',
  inPerson: ' in person',
  other: '',
};

function promiseLine(promise: SupportPromise): string {
  const { promiser, promisedOn, channel, content, dueOn, state } = promise;
  const made = `${promiser}, on ${formatLongDay(promisedOn)}${CHANNEL_PHRASES[channel]}`;
  if (state === 'kept') return `- ${made}: ${content} (since done)`;
  return dueOn ? `- ${made}: ${content} (due by ${formatLongDay(dueOn)})` : `- ${made}: ${content}`;
}

function unkeptPromises(promises: readonly SupportPromise[]): string {
  const lines = promises.filter((promise) => promise.state !== 'kept').map(promiseLine);
  return lines.length > 0 ? ['I was promised the following:', ...lines].join('\n') : '';
}

function contactDates(messages: readonly Message[]): string {
  const days = messages
    .filter(({ templateId }) => !NO_COMPLAINT_TO_THE_COMPANY.includes(templateId))
    .flatMap(({ sentOn }) => sentOn ?? []);
  return listInWords([...new Set(days)].sort().map(formatLongDay));
}

/** A notice that was sent after the charge is not the cancellation that the claim rests on. */
function cancellationValues({ claim, entries, messages }: LetterFacts): Record<string, string> {
  const notice = messages.find(({ templateId, sentOn }) => templateId === 'cancelNow' && sentOn);
  const [{ date: chargedOn }] = chargesOf(claim, entries);
  const sentOn = notice?.sentOn;
  const day = sentOn && chargedOn && sentOn <= chargedOn ? formatLongDay(sentOn) : null;
  return {
    cancellationDate: day ?? gap('date you cancelled'),
    cancellationMethod: day ? 'written notice' : gap('how you cancelled'),
    cancellation: day ? `I cancelled in writing on ${day}.` : '',
  };
}

function signature({ senderName, senderAddress, senderEmail, senderPhone }: Settings): string {
  return [senderName, senderAddress, senderEmail, senderPhone].filter(Boolean).join('\n');
}

/** What each placeholder stands for. A fact that the case does not hold is a gap, never a guess. */
export function letterValues(facts: LetterFacts): Record<string, string> {
  const { claim, today } = facts;
  return {
    ...moneyValues(claim, facts.entries, facts.localeTag),
    ...cancellationValues(facts),
    title: claim.title,
    company: claim.company ?? gap('company'),
    reference: claim.reference ?? gap('reference'),
    incidentDate: claim.incidentDate ? formatLongDay(claim.incidentDate) : gap('incident date'),
    deadline: claim.deadline ? formatLongDay(claim.deadline) : gap('deadline'),
    promises: facts.promises.map(promiseLine).join('\n') || gap('promises'),
    unkeptPromises: unkeptPromises(facts.promises),
    deliveryDue: claim.expectedOn ? `The order was due by ${formatLongDay(claim.expectedOn)}.` : '',
    contactDates: contactDates(facts.messages) || gap('date you contacted them'),
    disputeReason: DISPUTE_REASONS[claim.type] ?? gap('reason'),
    today: formatLongDay(today),
    replyDate: formatLongDay(replyDateFrom(today)),
    sender: signature(facts.settings),
    reason: gap('reason'),
    product: gap('product'),
    fault: gap('fault'),
  };
}
