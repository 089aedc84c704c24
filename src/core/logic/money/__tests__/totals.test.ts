import { aCase, aMoneyEntry } from 'test/builders';

import { balanceFromSums, balanceOf } from '../balance';
import { totalsByCurrency } from '../totals';

describe('balanceOf', () => {
  it('adds charges and takes off refunds', () => {
    const entries = [
      aMoneyEntry({ amountMinor: 1000 }),
      aMoneyEntry({ kind: 'refund', amountMinor: 500 }),
    ];

    expect(balanceOf(aCase(), entries)).toEqual({
      chargedMinor: 5999,
      refundedMinor: 500,
      outstandingMinor: 5499,
    });
  });

  it('never turns a generous refund into a debt', () => {
    const refund = aMoneyEntry({ kind: 'refund', amountMinor: 6000 });

    expect(balanceOf(aCase(), [refund])).toMatchObject({ outstandingMinor: 0 });
  });
});

describe('totalsByCurrency', () => {
  const balance = balanceFromSums(1000, 300);

  it('never mixes currencies', () => {
    const cases = ['USD', 'EUR', 'USD'].map((currency) => ({ currency, status: 'open', balance }));

    expect(totalsByCurrency(cases)).toEqual([
      { currency: 'EUR', owedMinor: 700, wonBackMinor: 300 },
      { currency: 'USD', owedMinor: 1400, wonBackMinor: 600 },
    ]);
  });

  it.each(['resolved', 'closed'])('counts only the refunds of a %s case', (status) => {
    expect(totalsByCurrency([{ currency: 'EUR', status, balance }])).toMatchObject([
      { owedMinor: 0, wonBackMinor: 300 },
    ]);
  });
});
