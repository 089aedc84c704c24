import canonicalize from 'canonicalize';

import type { Case } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';
import { TEMPLATE_NAMES } from '@/core/models/Message';
import type { SupportPromise } from '@/core/models/SupportPromise';

import { statementOf, type Statement } from '../money/statement';

import type { ReportChoices } from './choices';
import { chronologyOf, type ChronologyEntry } from './chronology';
import { chooseEvidence, type Exhibit } from './exhibits';
import type { ReportSource } from './ReportSource';

export const CONTENTS_FILE_NAME = 'contents.json';

/**
 * All that a report says. Its pages are drawn from this and never from the records, so what is left
 * out here is left out everywhere. It holds nothing that depends on the day, language or time zone.
 */
export interface ReportContents {
  version: 1;
  sender: Record<'name' | 'address' | 'email' | 'phone', string | null>;
  case: Pick<
    Case,
    | 'title'
    | 'type'
    | 'company'
    | 'reference'
    | 'incidentDate'
    | 'paymentMethod'
    | 'cardLastFour'
    | 'notes'
  >;
  money: Statement | null;
  promises: Omit<SupportPromise, 'id' | 'caseId'>[];
  timeline: ChronologyEntry[];
  exhibits: Exhibit[];
  message: { name: string; sentOn: Day | null; body: string } | null;
}

export function reportContents(source: ReportSource, choices: ReportChoices): ReportContents {
  const { claim, settings } = source;
  const exhibits = chooseEvidence(source, choices).map(({ exhibit }) => exhibit);
  const message = source.messages.find(({ id }) => id === choices.messageId);
  return {
    version: 1,
    sender: {
      name: settings.senderName,
      address: settings.senderAddress,
      email: settings.senderEmail,
      phone: settings.senderPhone,
    },
    // The deadline is the user's own, and none of the reader's business.
    case: {
      title: claim.title,
      type: claim.type,
      company: claim.company,
      reference: claim.reference,
      incidentDate: claim.incidentDate,
      paymentMethod: claim.paymentMethod,
      cardLastFour: claim.cardLastFour,
      notes: choices.caseNotes ? claim.notes : null,
    },
    money: statementOf(claim, source.moneyEntries),
    promises: source.promises.map(({ id, caseId, ...promise }) => promise),
    timeline: chronologyOf(source, exhibits, choices),
    exhibits,
    message: message
      ? { name: TEMPLATE_NAMES[message.templateId], sentOn: message.sentOn, body: message.body }
      : null,
  };
}

/** RFC 8785 JSON in UTF-8: the bytes that are hashed, and attached to the PDF. */
export function encodeContents(contents: ReportContents): Uint8Array {
  return new TextEncoder().encode(canonicalize(contents));
}
