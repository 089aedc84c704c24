import { aCase, aMessage } from 'test/builders';
import { NOW } from 'test/clock';

import { balanceFromSums } from '../../money/balance';
import { nextStepOf } from '../ladder';

function lapsed(templateId) {
  return aMessage({ templateId, sentOn: '2026-12-01', replyBy: '2026-12-15' });
}

function stepFor({ claim = aCase(), messages = [], balance = balanceFromSums(4999, 0) }) {
  return nextStepOf({ claim, messages, balance }, NOW);
}

describe('the next step', () => {
  it.each([
    [[], 'refundRequest'],
    [['refundRequest'], 'finalNotice'],
    [['refundRequest', 'finalNotice'], 'bankChargeback'],
    [['finalNotice'], 'bankChargeback'],
    [['bankChargeback'], 'mediatorComplaint'],
  ])('after %j have lapsed is to write %s', (sent, templateId) => {
    expect(stepFor({ messages: sent.map(lapsed) })).toMatchObject({
      kind: 'write',
      rung: { templateId },
    });
  });

  it('takes no notice of a letter that was never sent', () => {
    expect(stepFor({ messages: [aMessage()] })).toMatchObject({ rung: { id: 'ask' } });
  });

  it('waits for the latest of two letters', () => {
    const second = aMessage({ sentOn: '2027-01-05', replyBy: '2027-01-19' });

    expect(stepFor({ messages: [second, lapsed('refundRequest')] })).toMatchObject({
      kind: 'wait',
      until: '2027-01-19',
    });
  });

  it.each([
    ['2027-01-07', 'Cancel before it ends'],
    ['2027-01-06', 'Cancel now'],
  ])('for a trial that ends on %s is "%s"', (deadline, title) => {
    expect(stepFor({ claim: aCase({ type: 'freeTrial', deadline }) })).toMatchObject({
      rung: { title },
    });
  });

  it.each([{ paymentMethod: 'other' }, { type: 'warranty' }])(
    'passes over the bank for %j',
    (overrides) => {
      expect(stepFor({ claim: aCase(overrides), messages: [lapsed('finalNotice')] })).toMatchObject(
        { rung: { id: 'mediator' } },
      );
    },
  );

  it('is to press for a decision when every step has lapsed', () => {
    expect(stepFor({ messages: [lapsed('mediatorComplaint')] })).toEqual({ kind: 'chase' });
  });

  it('is to resolve the case once all is paid back', () => {
    expect(stepFor({ balance: balanceFromSums(4999, 4999) })).toEqual({ kind: 'resolve' });
  });

  it('does not exist for a closed case', () => {
    expect(stepFor({ claim: aCase({ status: 'closed' }) })).toEqual({ kind: 'none' });
  });
});
