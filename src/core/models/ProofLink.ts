import { z } from 'zod';

import { idSchema } from './fields';

export const PROOF_ITEM_LABELS = {
  agreedPrice: 'The agreed price',
  agreement: 'The agreement',
  bill: 'The bill',
  callNotes: 'Notes of the calls',
  cancellationConfirmation: 'Confirmation of the cancellation',
  cancellationNotice: 'The dated cancellation',
  charge: 'The charge',
  contractTerms: 'The contract terms',
  faultPhotos: 'Photos of the fault',
  invoice: 'The invoice',
  laterCharges: 'The later charges',
  merchantContact: 'Contact with the merchant, and its reply',
  order: 'The order',
  orderWithDate: 'The order, with address and promised date',
  proofOfPayment: 'Proof of payment',
  proofOfProblem: 'Proof of the problem',
  proofOfReturn: 'Proof of the return',
  receipt: 'The receipt',
  refundAgreement: 'Written agreement to refund',
  repairReport: 'A repairer’s report',
  returnPolicy: 'The return policy',
  sellerMessages: 'Messages with the seller',
  serialNumber: 'The serial number',
  statementLine: 'The line on the statement',
  ticketNumbers: 'Ticket numbers',
  tracking: 'The tracking record',
  trialOffer: 'The offer, with its end date',
  writtenConfirmation: 'Written confirmation from the company',
} as const;

export type ProofItem = keyof typeof PROOF_ITEM_LABELS;

export function isProofItem(value: unknown): value is ProofItem {
  return typeof value === 'string' && Object.hasOwn(PROOF_ITEM_LABELS, value);
}

/** Says that a piece of evidence meets an item of the proof checklist. */
export const proofLinkSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  evidenceId: idSchema,
  item: z.custom<ProofItem>(isProofItem),
});

export type ProofLink = z.infer<typeof proofLinkSchema>;
