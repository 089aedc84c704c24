import { z } from 'zod';

import {
  amountMinorSchema,
  currencySchema,
  daySchema,
  idSchema,
  instantSchema,
  textSchema,
} from './fields';

export const caseSchema = z.object({
  id: idSchema,
  title: textSchema(120).min(1, 'Give the case a title.'),
  type: z.enum([
    'refund',
    'warranty',
    'cancellation',
    'freeTrial',
    'delivery',
    'billing',
    'bankDispute',
    'supportFollowUp',
    'other',
  ]),
  company: textSchema(120).nullable(),
  amountMinor: amountMinorSchema.nullable(),
  currency: currencySchema,
  incidentDate: daySchema.nullable(),
  deadline: daySchema.nullable(),
  reference: textSchema(80).nullable(),
  notes: textSchema(5000).nullable(),
  status: z.enum(['open', 'waiting', 'resolved', 'closed']),
  paymentMethod: z
    .enum(['creditCard', 'debitCard', 'directDebit', 'paypal', 'bankTransfer', 'other'])
    .nullable(),
  /** Set only where it is not the purchase or charge date. Read it through `paymentDate`. */
  paidOn: daySchema.nullable(),
  cardLastFour: z
    .string()
    .regex(/^\d{4}$/, 'Enter only the last four digits.')
    .nullable(),
  /** When the goods arrived or, for a service, when the contract was made. */
  deliveredOn: daySchema.nullable(),
  /** When goods that never came should have arrived. */
  expectedOn: daySchema.nullable(),
  /** When the user complained to a bank, and when it gave its final response. */
  complainedOn: daySchema.nullable(),
  finalResponseOn: daySchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** `case` is a reserved word, so a variable that holds one is called `claim`. */
export type Case = z.infer<typeof caseSchema>;
export type CaseType = Case['type'];
export type CaseStatus = Case['status'];
export type PaymentMethod = NonNullable<Case['paymentMethod']>;

export const CASE_TYPE_LABELS: Record<CaseType, string> = {
  refund: 'Refund',
  warranty: 'Warranty',
  cancellation: 'Cancellation',
  freeTrial: 'Free trial',
  delivery: 'Delivery',
  billing: 'Billing',
  bankDispute: 'Bank dispute',
  supportFollowUp: 'Support follow-up',
  other: 'Other',
};

export const CASE_STATUS_LABELS: Record<CaseStatus, string> = {
  open: 'Open',
  waiting: 'Waiting',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  creditCard: 'Credit card',
  debitCard: 'Debit card',
  directDebit: 'Direct debit',
  paypal: 'PayPal',
  bankTransfer: 'Bank transfer',
  other: 'Cash or other',
};

export function isActive(status: CaseStatus): boolean {
  return status === 'open' || status === 'waiting';
}

/** "Credit card ending 4242". Null until the user has said how they paid. */
export function describePayment({
  paymentMethod,
  cardLastFour,
}: Pick<Case, 'paymentMethod' | 'cardLastFour'>): string | null {
  const method = paymentMethod && PAYMENT_METHOD_LABELS[paymentMethod];
  return cardLastFour ? `${method ?? 'Card'} ending ${cardLastFour}` : method;
}
