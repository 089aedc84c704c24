import { isActive, type Case, type CaseType } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';
import type { Message, TemplateId } from '@/core/models/Message';

import { hasDayEnded } from '../dates/days';
import { earliestFirst } from '../dates/earliestFirst';
import { isPaidBack, type Balance } from '../money/balance';

type RungId = 'cancel' | 'ask' | 'finalNotice' | 'bank' | 'mediator';

export interface Rung {
  id: RungId;
  title: string;
  /** The letter that takes this step. */
  templateId: TemplateId;
  /** The latest letter sent for this step. */
  sent: { sentOn: Day; replyBy: Day } | null;
}

export type NextStep =
  | { kind: 'write'; rung: Rung }
  | { kind: 'wait'; rung: Rung; until: Day }
  /** The last letter's reply date has passed, and no step is left but to press for a decision. */
  | { kind: 'chase' }
  | { kind: 'resolve' }
  | { kind: 'none' };

export interface Progress {
  claim: Case;
  balance: Balance | null;
  messages: readonly Message[];
}

const RUNG_OF_LETTER: Record<TemplateId, RungId> = {
  cancelNow: 'cancel',
  refundRequest: 'ask',
  cancellationDispute: 'ask',
  warrantyClaim: 'ask',
  deliveryProblem: 'ask',
  supportFollowUp: 'ask',
  finalNotice: 'finalNotice',
  bankChargeback: 'bank',
  mediatorComplaint: 'mediator',
};

const FIRST_LETTER: Record<CaseType, TemplateId> = {
  refund: 'refundRequest',
  warranty: 'warrantyClaim',
  cancellation: 'cancellationDispute',
  freeTrial: 'cancellationDispute',
  delivery: 'deliveryProblem',
  billing: 'refundRequest',
  bankDispute: 'refundRequest',
  supportFollowUp: 'supportFollowUp',
  other: 'refundRequest',
};

function latestSent(messages: readonly Message[], id: RungId): Rung['sent'] {
  const sent = messages
    .filter((message) => RUNG_OF_LETTER[message.templateId] === id)
    .flatMap(({ sentOn, replyBy }) => (sentOn ? { sentOn, replyBy } : []));
  return earliestFirst(sent, (letter) => letter.sentOn).at(-1) ?? null;
}

function canBankHelp({ type, paymentMethod }: Case): boolean {
  if (type === 'bankDispute') return true;
  const isAboutAPayment = type !== 'warranty' && type !== 'supportFollowUp';
  return isAboutAPayment && paymentMethod !== 'bankTransfer' && paymentMethod !== 'other';
}

/** The steps that suit the case, with any other step that the user has taken anyway. */
export function ladderOf({ claim, messages }: Progress, now: Date): Rung[] {
  const rung = (id: RungId, title: string, templateId: TemplateId): Rung => ({
    id,
    title,
    templateId,
    sent: latestSent(messages, id),
  });
  const isTrial = claim.type === 'freeTrial';
  const hasTrialEnded = claim.deadline !== null && hasDayEnded(claim.deadline, now);
  const suits: Record<RungId, boolean> = {
    cancel: isTrial,
    ask: true,
    finalNotice: true,
    bank: canBankHelp(claim),
    mediator: !canBankHelp(claim) || latestSent(messages, 'bank') !== null,
  };

  return [
    rung('cancel', hasTrialEnded ? 'Cancel now' : 'Cancel before it ends', 'cancelNow'),
    rung('ask', isTrial ? 'Ask for any charge back' : 'Ask the company', FIRST_LETTER[claim.type]),
    rung('finalNotice', 'Send a final notice', 'finalNotice'),
    rung('bank', 'Go to your bank', 'bankChargeback'),
    rung('mediator', 'Go to a mediator', 'mediatorComplaint'),
  ].filter(({ id, sent }) => suits[id] || sent);
}

/** Derived from what was sent and what has lapsed, so it moves on without a write. */
export function nextStepOf(progress: Progress, now: Date): NextStep {
  if (!isActive(progress.claim.status)) return { kind: 'none' };
  if (isPaidBack(progress.balance)) return { kind: 'resolve' };

  const ladder = ladderOf(progress, now);
  const highestTaken = ladder.findLastIndex((rung) => rung.sent);
  const taken = ladder[highestTaken];
  if (taken?.sent && !hasDayEnded(taken.sent.replyBy, now)) {
    return { kind: 'wait', rung: taken, until: taken.sent.replyBy };
  }
  const rung = ladder[highestTaken + 1];
  return rung ? { kind: 'write', rung } : { kind: 'chase' };
}

/** A bank or a mediator decides on the proof, so from there on the report goes with the letter. */
export function needsReport(step: NextStep): boolean {
  if (step.kind === 'chase') return true;
  return 'rung' in step && (step.rung.id === 'bank' || step.rung.id === 'mediator');
}
