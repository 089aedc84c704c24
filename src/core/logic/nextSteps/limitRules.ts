import type { CaseType, PaymentMethod } from '@/core/models/Case';
import type { Region } from '@/core/models/Settings';

/** A date of the case, or each of its charges in turn. */
type StartEvent =
  'eachCharge' | 'paidOn' | 'deliveredOn' | 'expectedOn' | 'complainedOn' | 'finalResponseOn';

export interface Period {
  length: number;
  unit: 'day' | 'week' | 'month' | 'year';
  from: StartEvent;
  /** How the starting event is named to the user. */
  named: string;
}

/** A rule applies when each list that it has holds the case's value. */
export interface LimitRule {
  region?: Region;
  caseTypes?: readonly CaseType[];
  methods?: readonly PaymentMethod[];
  price?: { currency: string; aboveMinor: number; upToMinor: number };
  action: string;
  /** The limit is the end of whichever period ends first. None means that it has no date. */
  periods: readonly Period[];
  /** The period is a wait before the user may act. */
  isWait?: boolean;
  /** Once the case has this date, the rule is spent. */
  spentBy?: 'finalResponseOn';
  /** For this many days after its date, the limit only "may have passed". */
  uncertainDays?: number;
  basis: string;
}

const CARDS = ['creditCard', 'debitCard'] as const;
const WRONG_CHARGE = ['cancellation', 'freeTrial', 'billing', 'bankDispute'] as const;
const FAULTY_GOODS = ['warranty', 'refund'] as const;
const CHANGE_OF_MIND = ['refund', 'warranty', 'cancellation', 'freeTrial'] as const;

const DELIVERY = { from: 'deliveredOn', named: 'the delivery' } as const;
const DELIVERY_OR_CONTRACT = { from: 'deliveredOn', named: 'the delivery or contract' } as const;
const CHARGE = { from: 'eachCharge', named: 'the charge' } as const;

const COUNTS_FROM_STATEMENT = 'The law counts from the statement, so you may have a little longer.';
const BANK_FILES_BY_120 =
  'That leaves your bank time to file within its 120 days. Other cards may differ.';

export const LIMIT_RULES: readonly LimitRule[] = [
  {
    region: 'us',
    methods: ['creditCard'],
    caseTypes: [...WRONG_CHARGE, 'delivery', 'refund'],
    action: 'Write to your card issuer',
    periods: [{ length: 60, unit: 'day', ...CHARGE }],
    uncertainDays: Infinity,
    basis: `Fair Credit Billing Act, 12 CFR 1026.13(b). ${COUNTS_FROM_STATEMENT}`,
  },
  {
    region: 'us',
    methods: ['debitCard', 'directDebit'],
    caseTypes: WRONG_CHARGE,
    action: 'Report a wrong debit to your bank',
    periods: [{ length: 60, unit: 'day', ...CHARGE }],
    uncertainDays: Infinity,
    basis: `Regulation E, 12 CFR 1005.11. ${COUNTS_FROM_STATEMENT}`,
  },
  {
    methods: CARDS,
    caseTypes: ['cancellation', 'freeTrial', 'bankDispute'],
    action: 'Ask for a chargeback',
    periods: [{ length: 90, unit: 'day', ...CHARGE }],
    uncertainDays: 30,
    basis: `${BANK_FILES_BY_120} Visa condition 13.2, if this is a cancelled subscription.`,
  },
  {
    methods: CARDS,
    caseTypes: ['delivery'],
    action: 'Ask for a chargeback',
    periods: [{ length: 90, unit: 'day', from: 'expectedOn', named: 'the expected delivery' }],
    uncertainDays: 30,
    basis: `${BANK_FILES_BY_120} Visa condition 13.1, if the order never came.`,
  },
  {
    methods: ['paypal'],
    caseTypes: ['delivery'],
    action: 'Open a PayPal dispute',
    periods: [{ length: 180, unit: 'day', ...CHARGE }],
    basis: 'PayPal’s policy for an item not received.',
  },
  {
    methods: ['paypal'],
    caseTypes: FAULTY_GOODS,
    action: 'Open a PayPal dispute',
    periods: [
      { length: 30, unit: 'day', ...DELIVERY },
      { length: 180, unit: 'day', from: 'paidOn', named: 'the payment' },
    ],
    basis: 'PayPal’s policy for an item not as described.',
  },
  {
    region: 'eu',
    caseTypes: CHANGE_OF_MIND,
    action: 'Withdraw from an online or phone purchase',
    periods: [{ length: 14, unit: 'day', ...DELIVERY_OR_CONTRACT }],
    basis: 'Directive 2011/83/EU, Article 9.',
  },
  {
    region: 'eu',
    caseTypes: FAULTY_GOODS,
    action: 'Claim for faulty goods',
    periods: [{ length: 2, unit: 'year', ...DELIVERY }],
    basis: 'Directive (EU) 2019/771.',
  },
  {
    region: 'eu',
    methods: ['directDebit'],
    action: 'Ask your bank to refund the direct debit',
    periods: [{ length: 8, unit: 'week', ...CHARGE }],
    basis: 'Payment Services Directive (PSD2), Article 77.',
  },
  {
    region: 'eu',
    methods: [...CARDS, 'directDebit', 'bankTransfer', 'paypal'],
    caseTypes: ['billing', 'bankDispute'],
    action: 'Report a payment you did not authorise',
    periods: [{ length: 13, unit: 'month', ...CHARGE }],
    basis:
      'Payment Services Directive (PSD2), Article 71. Report it at once: this is the latest day.',
  },
  {
    region: 'uk',
    caseTypes: CHANGE_OF_MIND,
    action: 'Cancel an online or phone purchase',
    periods: [{ length: 14, unit: 'day', ...DELIVERY_OR_CONTRACT }],
    basis: 'Consumer Contracts Regulations 2013, regulation 30.',
  },
  {
    region: 'uk',
    caseTypes: FAULTY_GOODS,
    action: 'Reject faulty goods',
    periods: [{ length: 30, unit: 'day', ...DELIVERY }],
    basis: 'Consumer Rights Act 2015, section 22. Day one is the day after delivery.',
  },
  {
    region: 'uk',
    caseTypes: FAULTY_GOODS,
    action: 'Report the fault',
    periods: [{ length: 6, unit: 'month', ...DELIVERY }],
    basis: 'Consumer Rights Act 2015. Until then, a fault is presumed to date from the delivery.',
  },
  {
    region: 'uk',
    methods: ['creditCard'],
    price: { currency: 'GBP', aboveMinor: 100_00, upToMinor: 30_000_00 },
    action: 'Claim from your card issuer under Section 75',
    periods: [],
    basis: 'Consumer Credit Act 1974. Over £100 and up to £30,000, it is liable with the seller.',
  },
  {
    region: 'uk',
    caseTypes: ['bankDispute'],
    action: 'With no final response, go to the Financial Ombudsman',
    periods: [
      { length: 8, unit: 'week', from: 'complainedOn', named: 'your complaint to the bank' },
    ],
    isWait: true,
    spentBy: 'finalResponseOn',
    basis: 'FCA complaint rules.',
  },
  {
    region: 'uk',
    caseTypes: ['bankDispute'],
    action: 'Go to the Financial Ombudsman',
    periods: [
      { length: 6, unit: 'month', from: 'finalResponseOn', named: 'the bank’s final response' },
    ],
    basis: 'FCA complaint rules.',
  },
];
