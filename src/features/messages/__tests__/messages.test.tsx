import { aMessage } from 'test/builders';
import { openCaseAt, screen, tap, type } from 'test/user';

function openNewLetter() {
  return openCaseAt('message/new?templateId=refundRequest');
}

async function openSaved(message = aMessage()) {
  const phone = await openCaseAt('messages', { messages: [message] });
  await tap(/Refund request/);
  return phone;
}

async function rewrite(text) {
  await tap(/^(Dear|Please)/);
  await type('Message text', text);
}

describe('a message', () => {
  it('starts editing with the first gap selected on "Fill in"', async () => {
    await openNewLetter();

    await tap('Fill in');

    const { value, selection } = screen.getByLabelText('Message text').props;
    expect(value.slice(selection.start, selection.end)).toBe('[missing: reference]');
  });

  it('is not stored by being looked at', async () => {
    const phone = await openNewLetter();

    await tap('Back');

    expect(await phone.rows('messages')).toEqual([]);
  });

  it.each(['Save', 'Copy', 'Share'])('has its current text stored by %s', async (button) => {
    const phone = await openNewLetter();
    await rewrite('Pay me back.');

    await tap(button);

    expect(await phone.rows('messages')).toMatchObject([{ body: 'Pay me back.' }]);
  });

  it('is logged once however often it is saved', async () => {
    const phone = await openNewLetter();
    await tap('Copy');
    await rewrite('Pay me back.');

    await tap('Save');

    expect(await phone.eventTexts()).toEqual(['Message generated: Refund request']);
  });

  it('says on Copy that details are still missing', async () => {
    await openNewLetter();

    await tap('Copy');

    expect(screen.getByText('Copied, but 3 details are missing.')).toBeOnTheScreen();
  });

  it.each([
    ['Go back', 0],
    ['Share anyway', 1],
  ])('asks before sharing gaps, and "%s" shares %i times', async (answer, shares) => {
    const phone = await openNewLetter();

    await tap('Share');
    await tap(answer);

    expect(phone.device.sharing.shareText).toHaveBeenCalledTimes(shares);
  });

  it('states the limit when it has grown too long', async () => {
    await openNewLetter();
    await rewrite('x'.repeat(10_001));

    await tap('Save');

    expect(screen.getByText('Use at most 10,000 characters.')).toBeOnTheScreen();
  });

  it('asks before an edit is lost', async () => {
    await openSaved();
    await rewrite('Pay me back.');

    await tap('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is written again when its reply date has gone by unsent', async () => {
    await openSaved(aMessage({ replyBy: '2026-12-16' }));

    await tap('Write it again');

    expect(screen.getByText(/by 21 January 2027/)).toBeOnTheScreen();
  });

  it.each([
    ['Please pay €49.99.', false],
    ['Please pay €20.00.', true],
  ])('that says "%s" is flagged as out of date: %s', async (body, isFlagged) => {
    await openSaved(aMessage({ body, replyBy: '2027-01-21' }));

    expect(screen.queryByText(/no longer fits the case/) !== null).toBe(isFlagged);
  });

  it('is signed as soon as the user adds their name', async () => {
    await openNewLetter();
    await tap('Add your details');
    await type('Name', 'Alex Byrne');

    await tap('Save');

    expect(screen.getByText(/Yours faithfully, Alex Byrne$/)).toBeOnTheScreen();
  });

  it('can be reopened and deleted', async () => {
    await openSaved();

    await tap('Delete message');
    await tap('Delete');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('marking a message as sent', () => {
  async function markSent() {
    const phone = await openSaved(aMessage({ replyBy: '2027-01-21' }));
    await tap('Mark as sent');
    await tap('Save');
    return phone;
  }

  it('logs it and sets an open case to waiting', async () => {
    const phone = await markSent();

    expect(await phone.eventTexts()).toEqual([
      'Message sent: Refund request',
      'Status changed: open → waiting',
    ]);
  });

  it('offers a reminder for the reply date', async () => {
    await markSent();

    expect(screen.getByLabelText('Set a reminder?')).toHaveTextContent(/on 21 Jan at 09:00/);
  });

  it('fixes its text', async () => {
    await markSent();

    await tap('No thanks');

    expect(screen.getByText('Please refund my payment.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Please refund/ })).toBeNull();
  });
});
