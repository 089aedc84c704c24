import { isActive } from '@/core/models/Case';
import type { Day, Instant } from '@/core/models/fields';
import { TEMPLATE_NAMES } from '@/core/models/Message';
import type { SupportPromise } from '@/core/models/SupportPromise';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

import { earliestFirst } from '../dates/earliestFirst';
import { LINE_LABELS, statementOf } from '../money/statement';
import { shorten } from '../text/wording';

import type { ReportChoices } from './choices';
import type { Exhibit } from './exhibits';
import type { ReportSource } from './ReportSource';

// The table of promises has each one in full.
const MAX_PROMISE_LENGTH = 140;

export interface ChronologyEntry {
  /** A day that the user gave, or a moment that the app noted. Neither moves with the time zone. */
  when: Day | Instant;
  text: string;
  amountMinor?: number;
  exhibit?: number;
}

type MaybeDated = Omit<ChronologyEntry, 'when'> & { when?: Day | Instant | null };

function caseEntries({ claim, moneyEntries }: ReportSource): MaybeDated[] {
  const lines = statementOf(claim, moneyEntries)?.lines ?? [];
  return [
    ...lines.map(({ kind, date, amountMinor }) => ({
      when: date,
      text: LINE_LABELS[kind],
      amountMinor,
    })),
    { when: claim.expectedOn, text: 'Delivery was due' },
    { when: claim.deliveredOn, text: 'Date of delivery or contract' },
    { when: claim.complainedOn, text: 'Complaint made to the bank' },
    { when: claim.finalResponseOn, text: 'Final response from the bank' },
  ];
}

function promiseEntries(promise: SupportPromise, events: readonly TimelineEvent[]): MaybeDated[] {
  const content = shorten(promise.content, MAX_PROMISE_LENGTH);
  const made = { when: promise.promisedOn, text: `${promise.promiser} promised: ${content}` };
  if (promise.state === 'pending') return [made];

  const marked = events.findLast(
    ({ type, refId }) => type === 'promiseStateChanged' && refId === promise.id,
  );
  return [made, { when: marked?.at, text: `Promise marked as ${promise.state}: ${content}` }];
}

function endingEntries({ claim, events }: ReportSource): MaybeDated[] {
  if (isActive(claim.status)) return [];
  const ended = events.findLast(({ type }) => type === 'statusChanged');
  return [{ when: ended?.at, text: `Case ${claim.status}` }];
}

function noteEntries(events: readonly TimelineEvent[]): MaybeDated[] {
  return events
    .filter(({ type }) => type === 'note')
    .map(({ date, at, text }) => ({ when: date ?? at, text }));
}

/**
 * The dispute as it happened, told from the records as they now are. An automatic event lends only
 * its time: its text may name something that has since been edited, deleted or unticked.
 */
export function chronologyOf(
  source: ReportSource,
  exhibits: readonly Exhibit[],
  { timelineNotes, sentLetters, messageId }: ReportChoices,
): ChronologyEntry[] {
  const { promises, messages, events } = source;
  const letters = messages.filter(({ id }) => sentLetters || id === messageId);
  const entries: MaybeDated[] = [
    ...caseEntries(source),
    ...exhibits.map(({ date, title, number }) => ({ when: date, text: title, exhibit: number })),
    ...letters.map(({ sentOn, templateId }) => ({
      when: sentOn,
      text: `${TEMPLATE_NAMES[templateId]} sent`,
    })),
    ...promises.flatMap((promise) => promiseEntries(promise, events)),
    ...(timelineNotes ? noteEntries(events) : []),
    ...endingEntries(source),
  ];
  const dated = entries.flatMap(({ when, ...entry }) => (when ? [{ when, ...entry }] : []));
  return earliestFirst(dated, (entry) => entry.when);
}
