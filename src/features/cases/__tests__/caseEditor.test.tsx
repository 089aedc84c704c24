import { act, fireEvent } from '@testing-library/react-native';

import { aCase, aMoneyEntry, aReminder } from 'test/builders';
import { LOCALES } from 'test/fakes/FakeSystem';
import { choose, openApp, openCaseAt, pickDay, screen, settle, tap, type } from 'test/user';

async function startCase(setup = {}) {
  const phone = await openApp(setup, '/new-case');
  await type('Title', 'Broken kettle');
  return phone;
}

describe('the case editor', () => {
  it('asks for a title', async () => {
    await openApp({}, '/new-case');
    await type('Title', '   ');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the case a title.');
  });

  it.each(['7.35', '7,35'])('stores %s EUR as 735 on a German phone', async (typed) => {
    const phone = await startCase({ locale: LOCALES.germany });
    await type('Amount', typed);

    await tap('Save');

    expect(await phone.rows('cases')).toMatchObject([{ amountMinor: 735, currency: 'EUR' }]);
  });

  it('shows the amount as understood once the field is left', async () => {
    await startCase();
    await type('Amount', '€1.234,5');

    await act(async () => fireEvent(screen.getByLabelText('Amount'), 'blur'));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1234.50');
  });

  it('puts too many decimals beside the amount as an error', async () => {
    await startCase();
    await type('Amount', '49.999');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 2 decimals/);
  });

  it('shows every error at once', async () => {
    await openApp({}, '/new-case');
    await type('Amount', 'lots');

    await tap('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  it('keeps the typed figure when another currency is found and chosen', async () => {
    const phone = await startCase();
    await type('Amount', '4800.00');
    await tap(/^Currency/);
    await type('Search currencies', 'japan');

    await tap(/JPY/, 'radio');
    await tap('Save');

    expect(await phone.rows('cases')).toMatchObject([{ amountMinor: 4800, currency: 'JPY' }]);
  });

  it('saves once on a double tap', async () => {
    const phone = await startCase();
    const save = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(save);
      fireEvent.press(save);
    });
    await settle();

    expect(await phone.rows('cases')).toHaveLength(1);
  });

  it('keeps a changed form when the user thinks better of leaving', async () => {
    await startCase();

    await tap('Close');
    await tap('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Broken kettle');
  });

  it('closes a changed form once the user agrees to discard it', async () => {
    await startCase();

    await tap('Close');
    await tap('Discard');

    expect(screen.getByText('No cases yet')).toBeOnTheScreen();
  });

  it('closes an untouched form without asking', async () => {
    await openApp({}, '/new-case');

    await tap('Close');

    expect(screen.getByText('No cases yet')).toBeOnTheScreen();
  });

  describe('when a save fails', () => {
    beforeEach(async () => {
      const phone = await startCase();
      jest.spyOn(phone.device.database, 'run').mockRejectedValueOnce(new Error('Disk full'));
      await tap('Save');
    });

    it('says so', () => {
      expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    });

    it('keeps what was typed', () => {
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Broken kettle');
    });
  });

  it('takes the currency from a sign typed with the amount', async () => {
    const phone = await startCase({ locale: LOCALES.us });
    await type('Amount', '€49.99');

    await tap('Save');

    expect(await phone.rows('cases')).toMatchObject([{ amountMinor: 4999, currency: 'EUR' }]);
  });

  it('offers a reminder ahead of a new deadline', async () => {
    await startCase();
    await pickDay('Deadline', '2027-01-20');

    await tap('Save');

    expect(screen.getByLabelText('Set a reminder?')).toHaveTextContent(/on 17 Jan at 09:00/);
  });

  it('moves the reminder of a deadline that has moved', async () => {
    const phone = await openCaseAt('edit', {
      cases: [aCase({ deadline: '2027-01-11' })],
      reminders: [aReminder({ label: 'Deadline on 11 Jan 2027' })],
    });
    await pickDay('Deadline', '2027-01-20');

    await tap('Save');
    await tap('Move it');

    expect(await phone.rows('reminders')).toMatchObject([{ label: 'Deadline on 20 Jan 2027' }]);
  });

  it('shows an edit in the case’s header', async () => {
    await openCaseAt('edit');
    await type('Title', 'Leaking kettle');

    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Leaking kettle' })).toBeOnTheScreen();
  });

  it('explains that the currency is fixed once money is recorded', async () => {
    await openCaseAt('edit', { moneyEntries: [aMoneyEntry()] });

    await tap(/^Currency/);

    expect(screen.getByText(/currency is fixed/)).toBeOnTheScreen();
  });
});

describe('the status selector', () => {
  it('leaves reminders pending when the user wants to keep them', async () => {
    const phone = await openCaseAt('', { reminders: [aReminder()] });

    await choose('Status', 'Closed');
    await tap('Keep reminders');

    expect(await phone.rows('cases')).toMatchObject([{ status: 'closed' }]);
    expect(await phone.rows('reminders')).toMatchObject([{ done: false }]);
  });

  it('asks nothing for a case that stays active', async () => {
    await openCaseAt('', { reminders: [aReminder()] });

    await choose('Status', 'Waiting');

    expect(screen.getByRole('button', { name: 'Status: Waiting' })).toBeOnTheScreen();
  });
});

describe('a case’s details', () => {
  it('show its notes without the editor', async () => {
    await openCaseAt('', { cases: [aCase({ notes: 'Ask for Dana' })] });

    await tap('More actions');
    await tap('Details');

    expect(screen.getByText('Ask for Dana')).toBeOnTheScreen();
  });
});
