import { timelineEventSchema } from '@/core/models/TimelineEvent';
import { aCase, aMessage, aMoneyEntry, anEmail, anEvent, aPromise } from 'test/builders';

import { contentsOf } from './contentsOf';

const timelineOf = (records) => contentsOf(records).timeline;

describe("a report's timeline", () => {
  it('puts each record at its own date', () => {
    const timeline = timelineOf({
      claim: aCase({ paidOn: '2026-11-01' }),
      evidence: [anEmail({ caption: 'Their confirmation', date: '2026-10-29' })],
      promises: [aPromise({ promisedOn: '2026-12-14' })],
      messages: [aMessage({ sentOn: '2026-12-15' })],
      moneyEntries: [aMoneyEntry({ kind: 'refund', date: '2026-12-20' })],
      events: [anEvent({ date: '2026-11-05' })],
    });

    expect(timeline).toEqual([
      { when: '2026-10-29', text: 'Their confirmation', exhibit: 1 },
      { when: '2026-11-01', text: 'Original charge', amountMinor: 4999 },
      { when: '2026-11-05', text: 'Took it back to the shop' },
      { when: '2026-12-14', text: 'Front desk promised: Full refund' },
      { when: '2026-12-15', text: 'Refund request sent' },
      { when: '2026-12-20', text: 'Refund received', amountMinor: 1000 },
    ]);
  });

  it.each(timelineEventSchema.shape.type.exclude(['note']).options)(
    'makes no entry from a %s event alone',
    (type) => {
      expect(timelineOf({ events: [anEvent({ type })] })).toEqual([]);
    },
  );

  it('leaves out a message that was never sent', () => {
    expect(timelineOf({ messages: [aMessage({ sentOn: null })] })).toEqual([]);
  });

  it('dates a broken promise by the moment, in UTC, at which it was last marked', () => {
    const promise = aPromise({ state: 'broken' });
    const marked = (at) => anEvent({ type: 'promiseStateChanged', refId: promise.id, at });
    const events = [marked('2026-12-20T10:00:00.000Z'), marked('2026-12-22T23:30:00.000Z')];

    expect(timelineOf({ promises: [promise], events }).slice(1)).toEqual([
      { when: '2026-12-22T23:30:00.000Z', text: 'Promise marked as broken: Full refund' },
    ]);
  });

  it('says when a resolved case ended', () => {
    const ended = anEvent({ type: 'statusChanged' });

    expect(timelineOf({ claim: aCase({ status: 'resolved' }), events: [ended] })).toEqual([
      { when: ended.at, text: 'Case resolved' },
    ]);
  });
});

describe('letters in the chronology', () => {
  it('are left out when neither they nor their dates are ticked', () => {
    const messages = [aMessage({ templateId: 'bankChargeback', sentOn: '2026-12-20' })];

    expect(contentsOf({ messages }, { sentLetters: false, messageId: null }).timeline).toEqual([]);
  });
});
