import { aPromise, aReminder } from 'test/builders';
import { openCaseAt, pickDay, screen, tap, type } from 'test/user';

function openPromiseWithReminder() {
  const promise = aPromise({ dueOn: '2027-01-08' });
  return openCaseAt('promises', {
    promises: [promise],
    reminders: [aReminder({ promiseId: promise.id })],
  });
}

describe('a promise', () => {
  it('shows as overdue and stays pending', async () => {
    const phone = await openCaseAt('promises', { promises: [aPromise({ dueOn: '2027-01-06' })] });

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
    expect(await phone.rows('promises')).toMatchObject([{ state: 'pending' }]);
  });

  it('is not overdue on the day it is due', async () => {
    await openCaseAt('promises', { promises: [aPromise({ dueOn: '2027-01-07' })] });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it.each(['kept', 'broken'])('logs that it was %s', async (state) => {
    const phone = await openPromiseWithReminder();

    await tap(`Mark ${state}: Full refund`);

    expect(await phone.eventTexts()).toEqual([`Promise ${state}: Full refund`]);
  });

  it.each(['kept', 'broken'])('marks its reminder done once it is %s', async (state) => {
    const phone = await openPromiseWithReminder();

    await tap(`Mark ${state}: Full refund`);

    expect(await phone.rows('reminders')).toMatchObject([{ done: true }]);
  });

  it('offers to move its reminder with its due date', async () => {
    const phone = await openPromiseWithReminder();
    await tap(/^Full refund/);
    await tap('In a week', 'radio');

    await tap('Save');
    await tap('Move it');

    expect(await phone.rows('reminders')).toMatchObject([
      { fireAt: new Date(2027, 0, 14, 9).toISOString() },
    ]);
  });

  it('offers nothing when only its wording changes', async () => {
    await openPromiseWithReminder();
    await tap(/^Full refund/);
    await type('What they promised', 'Half back');

    await tap('Save');

    expect(screen.getByText('Half back')).toBeOnTheScreen();
    expect(screen.queryByText(/reminder\?$/)).toBeNull();
  });

  it('cannot be due before it was made', async () => {
    await openPromiseWithReminder();
    await tap(/^Full refund/);
    await pickDay('Due date', '2026-12-01');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be before/);
  });

  it('takes its reminder with it when it is deleted', async () => {
    const phone = await openPromiseWithReminder();
    await tap(/^Full refund/);

    await tap('Delete promise');
    await tap('Delete');

    expect(await phone.rows('reminders')).toEqual([]);
  });
});
