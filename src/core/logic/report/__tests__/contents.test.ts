import * as fc from 'fast-check';

import { aCase, aMessage, anEmail, anEvent, aPromise, CASE_ID } from 'test/builders';

import { encodeContents } from '../contents';

import { contentsOf } from './contentsOf';

const jsonOf = (records, ticks = {}) =>
  Buffer.from(encodeContents(contentsOf(records, ticks))).toString();

describe("a report's contents", () => {
  const secretEmail = anEmail({ caption: 'secret', text: 'secret' });
  const secretMessage = aMessage({ body: 'secret', sentOn: '2026-12-15' });

  describe.each([
    [
      'evidence',
      { evidence: [secretEmail] },
      { evidenceIds: [secretEmail.id] },
      { evidenceIds: [] },
    ],
    [
      'case notes',
      { claim: aCase({ notes: 'secret' }) },
      { caseNotes: true },
      { caseNotes: false },
    ],
    [
      'OCR text',
      { evidence: [anEmail({ ocrText: 'secret' })] },
      { ocrText: true },
      { ocrText: false },
    ],
    [
      'timeline notes',
      { events: [anEvent({ text: 'secret' })] },
      { timelineNotes: true },
      { timelineNotes: false },
    ],
    [
      'a message',
      { messages: [secretMessage] },
      { messageId: secretMessage.id },
      { messageId: null },
    ],
  ])('given %s', (_, records, ticked, unticked) => {
    it('hold it when it is ticked', () => {
      expect(jsonOf(records, ticked)).toContain('secret');
    });

    it('hold no trace of it when it is unticked', () => {
      expect(jsonOf(records, unticked)).not.toContain('secret');
    });
  });

  it("leave out the user's own deadline", () => {
    expect(jsonOf({ claim: aCase({ deadline: '2027-03-01' }) })).not.toContain('2027-03-01');
  });

  it('number the ticked exhibits by their dates, without gaps', () => {
    const evidence = [
      anEmail({ caption: 'Late', date: '2026-12-09' }),
      anEmail({ kind: 'note', date: '2026-12-05' }),
      anEmail({ caption: 'Early', date: '2026-12-01' }),
    ];

    expect(contentsOf({ evidence }).exhibits).toMatchObject([
      { number: 1, title: 'Early' },
      { number: 2, title: 'Late' },
    ]);
  });

  it('are the same for records that differ only in their ids', () => {
    const freshRecords = () => ({
      evidence: [anEmail()],
      promises: [aPromise()],
      messages: [aMessage()],
    });

    expect(jsonOf(freshRecords())).toBe(jsonOf(freshRecords()));
  });

  it('are encoded with sorted keys and no spaces', () => {
    expect(jsonOf({})).toMatch(
      /^{"case":{"cardLastFour":null,"company":"Corner Store",.*"version":1}$/,
    );
  });

  it('come back from their JSON unchanged, whatever the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const records = { evidence: [anEmail({ text })] };

        expect(JSON.parse(jsonOf(records))).toEqual(contentsOf(records));
      }),
    );
  });

  it('say what an exhibit shows', () => {
    const email = anEmail();
    const proofLinks = [{ id: email.id, caseId: CASE_ID, evidenceId: email.id, item: 'receipt' }];

    const { exhibits } = contentsOf({ evidence: [email, anEmail()], proofLinks });

    expect(exhibits.map(({ shows }) => shows)).toEqual([['The receipt'], []]);
  });
});
