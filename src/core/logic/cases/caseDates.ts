import type { Case, CaseType } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';

/** What a case's `incidentDate` is called, which depends on the kind of dispute. */
export const INCIDENT_DATE_LABELS = {
  refund: 'Purchase date',
  warranty: 'Purchase date',
  delivery: 'Purchase date',
  cancellation: 'Charge date',
  billing: 'Charge date',
  bankDispute: 'Charge date',
  freeTrial: 'Start date',
  supportFollowUp: 'Incident date',
  other: 'Incident date',
} as const satisfies Record<CaseType, string>;

const DATED_BY_SOMETHING_ELSE: readonly CaseType[] = ['freeTrial', 'supportFollowUp', 'other'];

/** The day the case's own amount was paid: its purchase or charge date, unless the user gave another. */
export function paymentDate({ type, paidOn, incidentDate }: Case): Day | null {
  return paidOn ?? (DATED_BY_SOMETHING_ELSE.includes(type) ? null : incidentDate);
}

export function deadlineProblem({
  type,
  incidentDate,
  deadline,
}: Pick<Case, 'type' | 'incidentDate' | 'deadline'>): string | null {
  if (!incidentDate || !deadline || deadline >= incidentDate) return null;
  return `The deadline cannot be before the ${INCIDENT_DATE_LABELS[type].toLowerCase()}.`;
}
