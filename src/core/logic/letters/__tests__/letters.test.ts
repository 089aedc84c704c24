import * as fc from 'fast-check';

import { caseSchema } from '@/core/models/Case';
import { aCase, aMessage, aMoneyEntry, aPromise } from 'test/builders';

import { fillTemplate } from '../fillTemplate';
import { gap, splitAtGaps } from '../gaps';
import { letterValues } from '../letterValues';
import { likelyReplyDate } from '../replyDate';
import { TEMPLATES, templatesFor } from '../templates';

const NO_FACTS = {
  entries: [],
  promises: [],
  messages: [],
  settings: {},
  today: '2027-01-07',
  localeTag: 'en-IE',
};

function fill(body, facts = {}) {
  return fillTemplate(body, letterValues({ ...NO_FACTS, claim: aCase(), ...facts }));
}

describe('placeholders', () => {
  const ALL = '{title}|{company}|{amount}|{reference}|{incidentDate}|{deadline}|{promises}';

  it('are filled from the case', () => {
    const claim = aCase({ reference: 'R-1', incidentDate: '2027-01-04', deadline: '2027-02-01' });

    expect(fill(ALL, { claim, promises: [aPromise()] }).split('|')).toEqual([
      'Broken kettle',
      'Corner Store',
      '€49.99',
      'R-1',
      '4 January 2027',
      '1 February 2027',
      '- Front desk, on 14 December 2026 by phone: Full refund',
    ]);
  });

  it('become gaps where the case has no value', () => {
    const [, ...filled] = fill(ALL, { claim: aCase({ company: null, amountMinor: null }) }).split(
      '|',
    );

    expect(filled).toEqual(
      ['company', 'amount', 'reference', 'incident date', 'deadline', 'promises'].map(gap),
    );
  });

  it('leave any company name as it was typed', () => {
    const anyName = fc.oneof(
      fc.constantFrom('{amount}', '$&', "$' $1"),
      fc.string({ minLength: 1 }),
    );
    fc.assert(
      fc.property(anyName, (company) => {
        expect(fill('Dear {company}: {amount}', { claim: aCase({ company }) })).toBe(
          `Dear ${company}: €49.99`,
        );
      }),
    );
  });
});

describe.each(Object.entries(TEMPLATES))('the %s letter', (_id, { body }) => {
  it('sets a reply date 14 days out', () => {
    expect(fill(body)).toContain('21 January 2027');
  });

  it('names the company and the reference', () => {
    expect(fill(body, { claim: aCase({ reference: 'R-1' }) })).toMatch(/Corner Store.*R-1/s);
  });

  it('keeps the user’s own deadline and notes to themselves', () => {
    const claim = aCase({ deadline: '2027-03-03', notes: 'They seem shifty' });

    expect(fill(body, { claim })).not.toMatch(/March|shifty/);
  });
});

describe('letters', () => {
  it('list every promise with who made it and when', () => {
    const promises = [
      aPromise({ promiser: 'Ana', promisedOn: '2026-12-01', dueOn: '2026-12-03' }),
      aPromise({ promiser: 'Ben', promisedOn: '2026-12-08', channel: 'chat', state: 'kept' }),
    ];

    expect(fill(TEMPLATES.supportFollowUp.body, { promises }).match(/^- .*/gm)).toEqual([
      '- Ana, on 1 December 2026 by phone: Full refund (due by 3 December 2026)',
      '- Ben, on 8 December 2026 by chat: Full refund (since done)',
    ]);
  });

  it('ask the bank for the net sum', () => {
    const entries = [aMoneyEntry({ kind: 'refund', amountMinor: 999 })];

    expect(fill(TEMPLATES.bankChargeback.body, { entries })).toContain('Please return €40.00');
  });

  it('claim contact only for complaints that were sent to the company', () => {
    const messages = [
      aMessage({ sentOn: '2026-12-02' }),
      aMessage(),
      aMessage({ templateId: 'cancelNow', sentOn: '2026-10-15' }),
      aMessage({ templateId: 'bankChargeback', sentOn: '2026-12-20' }),
    ];

    expect(fill('{contactDates}', { messages })).toBe('2 December 2026');
  });

  it.each([
    ['2026-10-15', '15 October 2026'],
    ['2027-01-05', gap('date you cancelled')],
  ])('rest on a notice of %s only if it came before the charge', (sentOn, date) => {
    const claim = aCase({ type: 'cancellation', incidentDate: '2026-11-02' });
    const messages = [aMessage({ templateId: 'cancelNow', sentOn })];

    expect(fill('{cancellationDate}', { claim, messages })).toBe(date);
  });

  it('take the case’s own amount for the purchase, even after an earlier deposit', () => {
    const claim = aCase({ incidentDate: '2027-01-04' });

    expect(fill('{amount}', { claim, entries: [aMoneyEntry({ date: '2026-12-01' })] })).toBe(
      '€49.99',
    );
  });

  it('never demand nothing', () => {
    const entries = [aMoneyEntry({ kind: 'refund', amountMinor: 4999 })];

    expect(fill('{outstanding}', { entries })).toBe(gap('amount'));
  });

  it('call a billing case’s amount an overcharge, and not a payment', () => {
    expect(fill('{payment}', { claim: aCase({ type: 'billing' }) })).toContain(
      'you overcharged me by €49.99',
    );
  });

  it('hold the company to its unkept promises in a final notice', () => {
    const promises = [aPromise({ content: 'An engineer' }), aPromise({ state: 'kept' })];

    expect(fill(TEMPLATES.finalNotice.body, { promises }).match(/phone: .*/g)).toEqual([
      'phone: An engineer',
    ]);
  });

  it('do not take the start of a trial for the day of a payment', () => {
    const claim = aCase({ type: 'freeTrial', incidentDate: '2026-12-01' });

    expect(fill('{paymentDate}', { claim })).toBe(gap('payment date'));
  });

  it('lose no text when they are split at their gaps', () => {
    const anyBody = fc
      .array(fc.oneof(fc.string(), fc.string().map(gap)))
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(anyBody, (body) => {
        const parts = splitAtGaps(body).map(({ start, text }) =>
          body.slice(start, start + text.length),
        );
        expect(parts.join('')).toBe(body);
      }),
    );
  });
});

describe('templatesFor', () => {
  it.each(caseSchema.shape.type.options)('offers every template for a %s case', (type) => {
    expect(templatesFor(type).sort()).toEqual(Object.keys(TEMPLATES).sort());
  });

  it.each([
    ['warranty', 'warrantyClaim'],
    ['freeTrial', 'cancelNow'],
    ['cancellation', 'cancellationDispute'],
    ['bankDispute', 'bankChargeback'],
  ])('puts first for a %s case %s', (type, best) => {
    expect(templatesFor(type)[0]).toBe(best);
  });
});

describe('likelyReplyDate', () => {
  it('is the date in the letter when that was still ahead', () => {
    expect(likelyReplyDate('2027-01-21', '2027-01-10')).toBe('2027-01-21');
  });

  it.each([
    ['2026-12-01', '2026-12-15'],
    ['2027-02-01', '2027-02-15'],
  ])('is 14 days from %s when the letter’s date cannot be meant', (sentOn, replyBy) => {
    expect(likelyReplyDate('2027-01-21', sentOn)).toBe(replyBy);
  });
});
