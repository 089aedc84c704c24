import { aCase, aMessage } from 'test/builders';
import { TestPhone } from 'test/TestPhone';

import { saveMessage } from '../saveMessage';

describe('a stored message', () => {
  it('cannot be rewritten once it was sent', async () => {
    const sent = aMessage({ sentOn: '2026-12-02' });
    const phone = await TestPhone.create({ cases: [aCase()], messages: [sent] });

    await saveMessage(phone.services, { ...sent, body: 'Something else' });

    expect(await phone.rows('messages')).toEqual([sent]);
  });
});
