import { aCase } from 'test/builders';
import { NOW } from 'test/clock';

import { timeLimitsOf } from '../timeLimits';

const DATES = {
  paidOn: '2026-12-01',
  deliveredOn: '2026-12-10',
  expectedOn: '2026-12-05',
  complainedOn: '2026-12-15',
  finalResponseOn: '2027-01-05',
};

function limitOn(basis, region, overrides) {
  return timeLimitsOf(aCase(overrides), [], region, NOW).find((limit) =>
    limit.basis.includes(basis),
  );
}

describe('time limits', () => {
  it.each([
    ['Fair Credit', 'us', 'billing', 'creditCard', '2027-01-30'],
    ['Regulation E', 'us', 'billing', 'debitCard', '2027-01-30'],
    ['13.2', 'elsewhere', 'cancellation', 'debitCard', '2027-03-01'],
    ['13.1', 'elsewhere', 'delivery', 'creditCard', '2027-03-05'],
    ['not received', 'elsewhere', 'delivery', 'paypal', '2027-05-30'],
    ['not as described', 'elsewhere', 'refund', 'paypal', '2027-01-09'],
    ['2011/83', 'eu', 'refund', null, '2026-12-24'],
    ['2019/771', 'eu', 'warranty', null, '2028-12-10'],
    ['Article 77', 'eu', 'cancellation', 'directDebit', '2027-01-26'],
    ['Article 71', 'eu', 'bankDispute', 'debitCard', '2028-01-01'],
    ['regulation 30', 'uk', 'refund', null, '2026-12-24'],
    ['section 22', 'uk', 'warranty', null, '2027-01-09'],
    ['presumed', 'uk', 'warranty', null, '2027-06-10'],
    ['FCA', 'uk', 'bankDispute', null, '2027-07-05'],
  ])('count "%s" from its own event', (basis, region, type, paymentMethod, date) => {
    expect(limitOn(basis, region, { ...DATES, type, paymentMethod })).toMatchObject({ date });
  });

  it('take the earlier of PayPal’s two periods', () => {
    const slowDelivery = {
      paymentMethod: 'paypal',
      paidOn: '2026-07-20',
      deliveredOn: '2027-01-05',
    };

    expect(limitOn('not as described', 'us', slowDelivery)).toMatchObject({ date: '2027-01-16' });
  });

  it('pass once one of PayPal’s periods has ended, whatever the other', () => {
    expect(
      limitOn('not as described', 'us', { paymentMethod: 'paypal', paidOn: '2026-01-01' }),
    ).toMatchObject({ state: 'passed' });
  });

  it('count from the charge date when no other payment date was given', () => {
    const bill = { type: 'billing', paymentMethod: 'creditCard', incidentDate: '2026-11-12' };

    expect(limitOn('Fair Credit', 'us', bill)).toMatchObject({ date: '2027-01-11' });
  });

  it('ask for a delivery date, and let no other date stand in for it', () => {
    const laptop = { type: 'warranty', paidOn: '2026-12-01', incidentDate: '2026-12-01' };

    expect(limitOn('2019/771', 'eu', laptop)).toMatchObject({ state: 'needsDate', date: null });
  });

  it.each([
    ['2026-10-09', 'open'],
    ['2026-10-08', 'mayHavePassed'],
    ['2026-09-09', 'mayHavePassed'],
    ['2026-09-08', 'passed'],
  ])('hold a chargeback for a charge on %s to be %s', (paidOn, state) => {
    expect(
      limitOn('13.2', 'eu', { type: 'cancellation', paymentMethod: 'creditCard', paidOn }),
    ).toMatchObject({ state });
  });

  it('never state as passed a limit that counts from a statement', () => {
    const longAgo = { type: 'billing', paymentMethod: 'creditCard', paidOn: '2026-01-01' };

    expect(limitOn('Fair Credit', 'us', longAgo)).toMatchObject({ state: 'mayHavePassed' });
  });

  it('do not offer Regulation E for a matter of quality', () => {
    expect(
      limitOn('Regulation E', 'us', { type: 'warranty', paymentMethod: 'debitCard' }),
    ).toBeUndefined();
  });

  it('keep to the user’s region', () => {
    expect(timeLimitsOf(aCase({ ...DATES, type: 'warranty' }), [], 'us', NOW)).toEqual([]);
  });

  it.each([
    [100_00, false],
    [100_01, true],
    [30_000_00, true],
    [30_000_01, false],
  ])('offer Section 75 for %i pence: %s', (amountMinor, isOffered) => {
    const purchase = { paymentMethod: 'creditCard', currency: 'GBP', amountMinor };

    expect(limitOn('Consumer Credit Act', 'uk', purchase) !== undefined).toBe(isOffered);
  });

  it('give the eight weeks before the ombudsman as a wait', () => {
    const complaint = { type: 'bankDispute', complainedOn: '2026-12-15' };

    expect(limitOn('FCA', 'uk', complaint)).toMatchObject({ state: 'wait', date: '2027-02-09' });
  });
});
