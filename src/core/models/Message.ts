import { z } from 'zod';

import { daySchema, idSchema, instantSchema, textSchema } from './fields';

export const messageSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  templateId: z.enum([
    'refundRequest',
    'cancellationDispute',
    'warrantyClaim',
    'deliveryProblem',
    'bankChargeback',
    'supportFollowUp',
    'cancelNow',
    'finalNotice',
    'mediatorComplaint',
  ]),
  body: textSchema(10_000).min(1, 'The message is empty.'),
  /** The reply date that the letter was written with. */
  replyBy: daySchema,
  /** Once a message is marked as sent, its text is fixed. */
  sentOn: daySchema.nullable(),
  createdAt: instantSchema,
});

export type Message = z.infer<typeof messageSchema>;
export type TemplateId = Message['templateId'];

export const TEMPLATE_NAMES: Record<TemplateId, string> = {
  refundRequest: 'Refund request',
  cancellationDispute: 'Cancellation dispute',
  warrantyClaim: 'Warranty claim',
  deliveryProblem: 'Delivery problem',
  bankChargeback: 'Bank chargeback',
  supportFollowUp: 'Support follow-up',
  cancelNow: 'Cancel now',
  finalNotice: 'Final notice',
  mediatorComplaint: 'Complaint to a mediator',
};
