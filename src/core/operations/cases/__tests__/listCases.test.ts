import { aCase, aMoneyEntry, anotherCase, aPromise, aReminder, CASE_ID } from 'test/builders';
import { TestPhone } from 'test/TestPhone';

import { addNote } from '../../timeline/notes';
import { listCases } from '../listCases';

async function listOf(setup) {
  return listCases((await TestPhone.create(setup)).services);
}

describe('listCases', () => {
  it('sorts by next due date, with nothing due last', async () => {
    const cases = [null, '2027-03-01', '2027-02-01'].map((deadline) =>
      anotherCase({ title: `Due ${deadline}`, deadline }),
    );

    const listed = await listOf({ cases });

    expect(listed.map(({ title }) => title)).toEqual([
      'Due 2027-02-01',
      'Due 2027-03-01',
      'Due null',
    ]);
  });

  it('puts first, among equals, the case that the user last added to', async () => {
    const { services } = await TestPhone.create({ cases: [aCase(), anotherCase()] });

    await addNote(services, CASE_ID, { text: 'Rang them', date: '2027-01-07' });

    expect((await listCases(services))[0].id).toBe(CASE_ID);
  });

  it('takes the earliest of deadline, promises and reminders', async () => {
    const [{ due }] = await listOf({
      cases: [aCase({ deadline: '2027-02-01' })],
      promises: [aPromise({ dueOn: '2027-01-20' }), aPromise({ dueOn: '2027-01-07' })],
      reminders: [aReminder()],
    });

    expect(due).toMatchObject({ what: 'Promise', until: new Date(2027, 0, 8) - 1 });
  });

  it('passes over kept promises and reminders that are done', async () => {
    const [{ due }] = await listOf({
      cases: [aCase()],
      promises: [aPromise({ dueOn: '2027-01-05', state: 'kept' })],
      reminders: [aReminder({ done: true })],
    });

    expect(due).toBeNull();
  });

  it('counts only reminders for a resolved case', async () => {
    const [{ due }] = await listOf({
      cases: [aCase({ status: 'resolved', deadline: '2027-01-01' })],
      promises: [aPromise({ dueOn: '2027-01-01' })],
      reminders: [aReminder()],
    });

    expect(due).toMatchObject({ what: 'Reminder', label: 'Call them again' });
  });

  it.each([
    [4999, 5999],
    [null, 1000],
  ])('adds a further charge to an amount of %s', async (amountMinor, outstandingMinor) => {
    const [{ balance }] = await listOf({
      cases: [aCase({ amountMinor })],
      moneyEntries: [aMoneyEntry()],
    });

    expect(balance).toMatchObject({ outstandingMinor });
  });
});
