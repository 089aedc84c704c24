import { aMessage, anEmail } from 'test/builders';

import { defaultChoices } from '../choices';

describe('the choices that a report starts with', () => {
  it('ticks all evidence but notes', () => {
    const email = anEmail();

    expect(defaultChoices([email, anEmail({ kind: 'note' })], []).evidenceIds).toEqual([email.id]);
  });

  it("leaves the case's notes unticked", () => {
    expect(defaultChoices([], []).caseNotes).toBe(false);
  });

  it('prefers a letter that was sent to a newer draft', () => {
    const sent = aMessage({ sentOn: '2026-12-02' });
    const draft = aMessage({ createdAt: '2027-01-05T09:00:00.000Z' });

    expect(defaultChoices([], [sent, draft]).messageId).toBe(sent.id);
  });

  it('chooses the newest message', () => {
    const newest = aMessage({ createdAt: '2027-01-05T09:00:00.000Z' });

    expect(defaultChoices([], [newest, aMessage()]).messageId).toBe(newest.id);
  });
});
