import type { CaseType } from '@/core/models/Case';
import type { ProofItem, ProofLink } from '@/core/models/ProofLink';

const USUALLY_ASKED_FOR: Record<CaseType, readonly ProofItem[]> = {
  refund: ['receipt', 'returnPolicy', 'proofOfReturn', 'refundAgreement'],
  warranty: ['invoice', 'serialNumber', 'faultPhotos', 'repairReport'],
  cancellation: ['contractTerms', 'cancellationNotice', 'cancellationConfirmation', 'laterCharges'],
  freeTrial: ['trialOffer', 'cancellationConfirmation', 'charge'],
  delivery: ['orderWithDate', 'tracking', 'sellerMessages'],
  billing: ['bill', 'agreedPrice', 'proofOfPayment'],
  bankDispute: ['statementLine', 'order', 'merchantContact'],
  supportFollowUp: ['callNotes', 'ticketNumbers', 'writtenConfirmation'],
  other: ['agreement', 'proofOfPayment', 'proofOfProblem'],
};

export interface ChecklistEntry {
  item: ProofItem;
  /** The evidence that meets the item. Empty while it is missing. */
  evidenceIds: string[];
}

export function proofChecklist(type: CaseType, links: readonly ProofLink[]): ChecklistEntry[] {
  return USUALLY_ASKED_FOR[type].map((item) => ({
    item,
    evidenceIds: links.filter((link) => link.item === item).map((link) => link.evidenceId),
  }));
}

const MET_BY_A_RECEIPT: readonly ProofItem[] = ['receipt', 'invoice', 'order', 'proofOfPayment'];

/** The item that a case's receipt meets, if its checklist has one. */
export function itemMetByReceipt(type: CaseType): ProofItem | undefined {
  return USUALLY_ASKED_FOR[type].find((item) => MET_BY_A_RECEIPT.includes(item));
}
