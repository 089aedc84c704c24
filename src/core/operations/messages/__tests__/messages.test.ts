import { aCase, aMessage, CASE_ID } from 'test/builders';
import { TestPhone } from 'test/TestPhone';

import { recordMoney } from '../../nextSteps/recordMoney';
import { isDraftOutdated } from '../isDraftOutdated';
import { saveMessage } from '../saveMessage';

describe('a stored message', () => {
  it('cannot be rewritten once it was sent', async () => {
    const sent = aMessage({ sentOn: '2026-12-02' });
    const phone = await TestPhone.create({ cases: [aCase()], messages: [sent] });

    await saveMessage(phone.services, { ...sent, body: 'Something else' });

    expect(await phone.rows('messages')).toEqual([sent]);
  });

  it('goes out of date when money moves before it is sent', async () => {
    const draft = aMessage({ replyBy: '2027-01-21' });
    const { services } = await TestPhone.create({ cases: [aCase()], messages: [draft] });
    expect(await isDraftOutdated(services, draft.id)).toBe(false);

    await recordMoney(services, {
      caseId: CASE_ID,
      kind: 'refund',
      amountMinor: 500,
      date: '2027-01-07',
    });

    expect(await isDraftOutdated(services, draft.id)).toBe(true);
  });
});
