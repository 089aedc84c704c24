import { aCase, aMessage, aMoneyEntry, anEmail } from 'test/builders';
import { RECEIPT } from 'test/sampleFiles';
import { choose, openCaseAt, pickDay, screen, tap, type } from 'test/user';

describe('the ladder', () => {
  it('opens the letter for the next step', async () => {
    await openCaseAt('next-steps', { messages: [aMessage({ sentOn: '2026-12-02' })] });

    await tap('Write it');

    expect(screen.getByRole('heading', { name: 'Final notice' })).toBeOnTheScreen();
  });

  it('returns to a letter that was written and not sent', async () => {
    await openCaseAt('next-steps', { messages: [aMessage()] });

    await tap('Open it');

    expect(screen.getByText('Please refund my payment.')).toBeOnTheScreen();
  });

  it('opens the report once the bank is next', async () => {
    await openCaseAt('next-steps', {
      messages: [aMessage({ templateId: 'finalNotice', sentOn: '2026-12-02' })],
    });

    await tap('Make it');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
  });
});

describe('a time limit', () => {
  const laptop = aCase({ type: 'warranty', deliveredOn: '2025-11-20' });

  it('becomes a reminder with one tap', async () => {
    const phone = await openCaseAt('next-steps', { cases: [laptop] });

    await tap(/^Remind:/);

    expect(await phone.rows('reminders')).toMatchObject([
      {
        label: 'Claim for faulty goods by 20 Nov 2027',
        fireAt: new Date(2027, 10, 17, 9).toISOString(),
      },
    ]);
  });

  it('gives no second reminder for a second tap', async () => {
    const phone = await openCaseAt('next-steps', { cases: [laptop] });

    await tap(/^Remind:/);
    await tap(/^Remind:/);

    expect(await phone.rows('reminders')).toHaveLength(1);
  });

  it('follows a corrected charge date', async () => {
    await openCaseAt('next-steps/payment', {
      cases: [aCase({ type: 'billing', incidentDate: '2026-12-20' })],
    });
    await choose('Paid by', 'Direct debit');
    await tap('Save');
    await tap('More actions');
    await tap('Edit');
    await pickDay('Charge date', '2026-11-20');
    await tap('Save');

    await tap(/^Next:/);

    expect(screen.getByText(/refund the direct debit by 15 Jan 2027/)).toBeOnTheScreen();
  });

  it('is named in the strip when it ends before the reply is due', async () => {
    await openCaseAt('', {
      cases: [aCase({ type: 'warranty', deliveredOn: '2025-01-15' })],
      messages: [aMessage({ sentOn: '2027-01-07', replyBy: '2027-01-21' })],
    });

    expect(screen.getByText('Next: a time limit ends on 15 Jan')).toBeOnTheScreen();
  });

  it('never takes the place of a trial’s end date', async () => {
    await openCaseAt('next-steps', {
      cases: [aCase({ type: 'freeTrial', deliveredOn: '2027-01-05' })],
    });

    expect(screen.getByRole('button', { name: /^(Remind|Set as deadline):/ })).toHaveTextContent(
      'Remind',
    );
  });

  it('becomes the deadline with one tap', async () => {
    const phone = await openCaseAt('next-steps', { cases: [laptop] });

    await tap(/^Set as deadline:/);

    expect(await phone.rows('cases')).toMatchObject([{ deadline: '2027-11-20' }]);
  });
});

describe('the proof checklist', () => {
  it('is met by evidence that is added from it', async () => {
    const phone = await openCaseAt('next-steps');
    phone.willPick({ 'receipt.jpg': RECEIPT });

    await tap('Add: The receipt');
    await tap('Files');

    expect(screen.getByText('Proof: 1 of 4')).toBeOnTheScreen();
  });

  it('is met by text that is pasted from it', async () => {
    await openCaseAt('next-steps');
    await tap('Add: The return policy');
    await tap('Paste text');
    await type('Text', 'Returns are free for 30 days.');

    await tap('Save');

    expect(screen.getByRole('button', { name: 'Change: The return policy' })).toBeOnTheScreen();
  });

  it('is met by evidence that is linked to it', async () => {
    await openCaseAt('next-steps', { evidence: [anEmail({ caption: 'Their reply' })] });
    await tap('Add: Proof of the return');
    await tap('Choose from this case');

    await tap(/Their reply/, 'checkbox');
    await tap('Done');

    expect(screen.getByText('Proof: 1 of 4')).toBeOnTheScreen();
  });
});

describe('money', () => {
  async function recordRefund(amount) {
    const phone = await openCaseAt('next-steps/money');
    await type('Amount', amount);
    await tap('Save');
    return phone;
  }

  it('shows what is outstanding in the header', async () => {
    await recordRefund('10');

    expect(screen.getByText('€39.99')).toBeOnTheScreen();
  });

  it('logs a refund', async () => {
    const phone = await recordRefund('10');

    expect(await phone.eventTexts()).toEqual(['Refund received: €10.00']);
  });

  it('takes no entry of nothing', async () => {
    await recordRefund('0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above zero.');
  });

  it('offers to resolve the case after a full refund', async () => {
    await recordRefund('49.99');

    await tap('Resolve');

    expect(screen.getByRole('button', { name: 'Status: Resolved' })).toBeOnTheScreen();
  });

  it('asks before it records more than is owed', async () => {
    await recordRefund('4999');

    expect(screen.getByText('Only €49.99 is outstanding.')).toBeOnTheScreen();
  });

  it('takes no refund from the future', async () => {
    await openCaseAt('next-steps/money');
    await type('Amount', '10');
    await pickDay('Date', '2027-01-08');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('That day is still to come.');
  });

  it('takes a deleted refund out of the timeline', async () => {
    const phone = await recordRefund('10');
    await tap(/^Next:/);

    await tap('Delete refund');
    await tap('Delete');

    expect(await phone.eventTexts()).toEqual([]);
  });

  it('takes a deleted charge out of the sum', async () => {
    await openCaseAt('next-steps', { moneyEntries: [aMoneyEntry()] });

    await tap('Delete charge');
    await tap('Delete');

    expect(screen.getByText('€0.00 of €49.99 back')).toBeOnTheScreen();
  });
});
