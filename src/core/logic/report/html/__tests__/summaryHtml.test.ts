import { aCase, aMoneyEntry, anEmail, anEvent, aPromise } from 'test/builders';
import { NOW } from 'test/clock';

import { contentsOf } from '../../__tests__/contentsOf';
import { summaryHtml } from '../summaryHtml';

import { wordsIn } from './wordsIn';

const summaryOf = (records, exhibits = []) =>
  wordsIn(summaryHtml(contentsOf(records), exhibits, 'en-IE', NOW));

describe("a report's summary", () => {
  it('has no heading or label for what the case lacks', () => {
    expect(summaryOf({ claim: aCase({ company: null, amountMinor: null }) })).toBe(
      'Dispute report 7 January 2027 Broken kettle Type Refund',
    );
  });

  it("gives the sender's details", () => {
    const settings = {
      senderName: 'Sam Byrne',
      senderAddress: null,
      senderEmail: 'sam@example.com',
      senderPhone: null,
    };

    expect(summaryOf({ settings })).toContain('From Sam Byrne sam@example.com');
  });

  it.each([
    ['creditCard', '0042', 'Paid by Credit card ending 0042'],
    ['paypal', null, 'Paid by PayPal'],
    [null, '0042', 'Paid by Card ending 0042'],
  ])('says how it was paid, given %s and %s', (paymentMethod, cardLastFour, words) => {
    expect(summaryOf({ claim: aCase({ paymentMethod, cardLastFour }) })).toContain(words);
  });

  it('lists each charge, and their sum', () => {
    const moneyEntries = [aMoneyEntry({ date: '2026-12-01' }), aMoneyEntry({ date: '2027-01-01' })];

    expect(summaryOf({ claim: aCase({ paidOn: '2026-11-01' }), moneyEntries })).toContain(
      '1 Nov 2026 Original charge €49.99 1 Dec 2026 Further charge €10.00 ' +
        '1 Jan 2027 Further charge €10.00 Total charged €69.99',
    );
  });

  it('takes a refund off what is outstanding', () => {
    expect(summaryOf({ moneyEntries: [aMoneyEntry({ kind: 'refund' })] })).toContain(
      'Refund received -€10.00 Outstanding €39.99',
    );
  });

  it('shows a promise whose day has passed as overdue', () => {
    expect(summaryOf({ promises: [aPromise({ dueOn: '2027-01-04' })] })).toContain(
      'Full refund 4 Jan 2027 Overdue',
    );
  });

  it.each([0, 23])("dates a moment at %i:30 by the phone's own calendar", (hour) => {
    const at = new Date(2026, 11, 6, hour, 30).toISOString();

    expect(summaryOf({ events: [anEvent({ at })] })).toContain('6 Dec 2026 Took it back');
  });

  it('says in the index what each exhibit shows', () => {
    const [exhibit] = contentsOf({ evidence: [anEmail({ caption: 'Their reply' })] }).exhibits;
    const prepared = {
      ...exhibit,
      shows: ['The receipt', 'Proof of the return'],
      enclosure: { kind: 'none' },
    };

    expect(summaryOf({}, [prepared])).toContain(
      '1 Their reply · Shows the receipt; proof of the return E-mail',
    );
  });
});
