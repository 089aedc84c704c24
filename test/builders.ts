import { createHash, randomUUID } from 'node:crypto';

import type { Case } from '@/core/models/Case';
import type { Evidence } from '@/core/models/Evidence';
import type { Message } from '@/core/models/Message';
import type { MoneyEntry } from '@/core/models/MoneyEntry';
import type { Reminder } from '@/core/models/Reminder';
import type { SupportPromise } from '@/core/models/SupportPromise';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

/** The id of `aCase()`, and the case that every other builder's record belongs to. */
export const CASE_ID = '00000000-0000-4000-8000-000000000001';

const LAST_MONTH = '2026-12-02T12:00:00.000Z';

export function sha256Of(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function aCase(overrides: Partial<Case> = {}): Case {
  return {
    id: CASE_ID,
    title: 'Broken kettle',
    type: 'refund',
    company: 'Corner Store',
    amountMinor: 4999,
    currency: 'EUR',
    incidentDate: null,
    deadline: null,
    reference: null,
    notes: null,
    status: 'open',
    paymentMethod: null,
    paidOn: null,
    cardLastFour: null,
    deliveredOn: null,
    expectedOn: null,
    complainedOn: null,
    finalResponseOn: null,
    createdAt: LAST_MONTH,
    updatedAt: LAST_MONTH,
    ...overrides,
  };
}

export function anotherCase(overrides: Partial<Case> = {}): Case {
  return aCase({ id: randomUUID(), title: 'Late parcel', company: 'Parcel Co', ...overrides });
}

/** A pasted e-mail. Evidence with a file comes from `TestPhone.storeFile`. */
export function anEmail(overrides: Partial<Evidence> = {}): Evidence {
  const text = overrides.text ?? 'We have received your return.';
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    kind: 'email',
    filePath: null,
    fileName: null,
    mimeType: null,
    sizeBytes: null,
    sha256: sha256Of(text),
    text,
    ocrText: null,
    ocrState: 'none',
    ocrAttempts: 0,
    ocrCorrected: false,
    caption: null,
    date: '2026-12-02',
    capturedAt: LAST_MONTH,
    ...overrides,
  };
}

export function aPromise(overrides: Partial<SupportPromise> = {}): SupportPromise {
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    promiser: 'Front desk',
    content: 'Full refund',
    promisedOn: '2026-12-14',
    dueOn: null,
    channel: 'phone',
    state: 'pending',
    ...overrides,
  };
}

export function aReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    promiseId: null,
    kind: 'custom',
    label: 'Call them again',
    fireAt: new Date(2027, 0, 8, 9).toISOString(),
    notificationId: null,
    done: false,
    ...overrides,
  };
}

export function aMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    templateId: 'refundRequest',
    body: 'Please refund my payment.',
    replyBy: '2026-12-16',
    sentOn: null,
    createdAt: LAST_MONTH,
    ...overrides,
  };
}

export function aMoneyEntry(overrides: Partial<MoneyEntry> = {}): MoneyEntry {
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    kind: 'charge',
    amountMinor: 1000,
    date: '2026-12-20',
    ...overrides,
  };
}

export function anEvent(overrides: Partial<TimelineEvent> = {}): TimelineEvent {
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    type: 'note',
    at: LAST_MONTH,
    date: null,
    text: 'Took it back to the shop',
    refId: null,
    ...overrides,
  };
}
