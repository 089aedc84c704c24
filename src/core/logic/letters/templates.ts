import type { CaseType } from '@/core/models/Case';
import { messageSchema, type TemplateId } from '@/core/models/Message';

interface Template {
  /** When to choose it. */
  purpose: string;
  /** The cases it suits, best first. */
  caseTypes: readonly CaseType[];
  /** A paragraph that comes out empty, such as {refunds} before any refund, is left out. */
  body: string;
}

function letter(...paragraphs: string[]): string {
  return [...paragraphs, 'Yours faithfully,', '{sender}'].join('\n\n');
}

export const TEMPLATES: Record<TemplateId, Template> = {
  refundRequest: {
    purpose: 'Ask for your money back',
    caseTypes: ['refund', 'billing', 'bankDispute', 'other'],
    body: letter(
      'Dear {company},',
      'Refund request: {title}\nReference: {reference}',
      '{payment} I am asking for a refund because {reason}.',
      '{laterCharges}',
      '{unkeptPromises}',
      '{refunds}',
      'Please pay {outstanding} to my original payment method by {replyDate}, and confirm this in writing. I do not accept a voucher or credit in its place.',
      'If you have not done so by then, I will take the matter to my bank or to an independent mediator.',
    ),
  },
  cancellationDispute: {
    purpose: 'They charged you after you cancelled',
    caseTypes: ['cancellation', 'freeTrial'],
    body: letter(
      'Dear {company},',
      'Charges after cancellation\nReference: {reference}',
      'I cancelled my contract with you on {cancellationDate} by {cancellationMethod}. Despite this, you have charged me:',
      '{charges}',
      '{refunds}',
      'I withdraw any authority to take further payments from me. By {replyDate}, please pay {outstanding} to my original payment method and confirm in writing that the contract has ended.',
      'If you have not done so by then, I will ask my bank to reverse what you have taken.',
    ),
  },
  warrantyClaim: {
    purpose: 'Ask the seller to repair or replace it',
    caseTypes: ['warranty'],
    body: letter(
      'Dear {company},',
      'Faulty product: {title}\nReference: {reference}',
      'On {paymentDate} I bought {product} from you for {amount}. It has this fault: {fault}.',
      'As you are the seller, I ask you to repair or replace it at no cost to me. Please confirm in writing by {replyDate} how and when you will do so.',
      'If you have not done so by then, I will ask for my money back and take the matter to an independent mediator.',
    ),
  },
  deliveryProblem: {
    purpose: 'Your order never came',
    caseTypes: ['delivery'],
    body: letter(
      'Dear {company},',
      'Order not received: {title}\nReference: {reference}',
      'On {paymentDate} I paid you {amount} for an order that I have not received. If you hold that it was delivered, please send me the proof of delivery.',
      '{deliveryDue}',
      '{laterCharges}',
      '{unkeptPromises}',
      '{refunds}',
      'Unless you can prove delivery, please pay {outstanding} to my original payment method by {replyDate}.',
      'If you have not done so by then, I will take the matter to my bank or to an independent mediator.',
    ),
  },
  bankChargeback: {
    purpose: 'Ask your bank to reverse the payment',
    caseTypes: ['bankDispute'],
    body: letter(
      'Dear Disputes Team,',
      'Chargeback request: {company}\nThe merchant’s reference: {reference}',
      'I dispute the following, paid from my account to {company}:',
      '{charges}',
      '{paidBy}',
      'My reason is that {disputeReason}. I raised this with the merchant on {contactDates}, and it has not been put right.',
      '{cancellation}',
      '{deliveryDue}',
      '{unkeptPromises}',
      '{refunds}',
      'Please return {outstanding} to my account, and confirm in writing by {replyDate} that you have opened the dispute. I can send you my evidence as one PDF.',
      'If you have not done so by then, I will make a formal complaint.',
    ),
  },
  supportFollowUp: {
    purpose: 'Hold them to what they promised',
    caseTypes: ['supportFollowUp'],
    body: letter(
      'Dear {company},',
      'Formal complaint: {title}\nReference: {reference}',
      'Your staff have promised me the following:',
      '{promises}',
      'The matter is still not settled, so please treat this letter as a formal complaint. By {replyDate}, please do all that was promised and confirm it in writing.',
      'If you have not done so by then, I will take my complaint to an independent mediator.',
    ),
  },
  cancelNow: {
    purpose: 'End a trial or a subscription',
    caseTypes: ['freeTrial', 'cancellation'],
    body: letter(
      'Dear {company},',
      'Notice of cancellation\nReference: {reference}',
      'I am cancelling my subscription, including any free trial, as of {today}. Please do not renew it. I withdraw any authority to take further payments from me.',
      'Please confirm the cancellation in writing by {replyDate}.',
      'If you charge me for a renewal after this notice, I will dispute the charge with my bank.',
    ),
  },
  finalNotice: {
    purpose: 'A last chance before you go further',
    caseTypes: [],
    body: letter(
      'Dear {company},',
      'Final notice: {title}\nReference: {reference}',
      'I raised this matter with you on {contactDates}, and it has not been put right.',
      '{account}',
      '{unkeptPromises}',
      '{refunds}',
      'This is my final request. Please {remedy} by {replyDate}.',
      'If you have not done so by then, I will take the matter to my bank or to an independent mediator without writing to you again.',
    ),
  },
  mediatorComplaint: {
    purpose: 'Ask an ombudsman or mediator to step in',
    caseTypes: [],
    body: letter(
      'Dear Sir or Madam,',
      'Complaint about {company}: {title}\nThe company’s reference: {reference}',
      'I ask for your help in a dispute with {company}. My complaint is that {disputeReason}. I raised this with the company on {contactDates}, and it has not been put right.',
      '{account}',
      '{unkeptPromises}',
      '{refunds}',
      'I want the company to {remedy}. I can send you my evidence as one PDF.',
      'Please confirm by {replyDate} that you can take up my complaint. If you cannot, please tell me who can, and I will take it there.',
    ),
  },
};

/** Every template, with the best match for the case first. */
export function templatesFor(type: CaseType): TemplateId[] {
  const rank = (id: TemplateId): number => {
    const place = TEMPLATES[id].caseTypes.indexOf(type);
    return place === -1 ? Number.MAX_VALUE : place;
  };
  return [...messageSchema.shape.templateId.options].sort((a, b) => rank(a) - rank(b));
}
