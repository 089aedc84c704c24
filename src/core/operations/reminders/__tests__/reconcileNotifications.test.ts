import { aCase, aPromise, aReminder, CASE_ID } from 'test/builders';
import { setDate } from 'test/clock';
import { TestPhone } from 'test/TestPhone';

import { changeStatus } from '../../cases/changeStatus';
import { setLock } from '../../lock/setLock';
import { deletePromise } from '../../promises/deletePromise';
import { setPromiseState } from '../../promises/setPromiseState';
import { deleteReminder } from '../deleteReminder';
import { reconcileNotifications } from '../reconcileNotifications';
import { saveReminder } from '../saveReminder';
import { setReminderDone } from '../setReminderDone';

const PROMISE = aPromise();

async function phoneWith(reminders) {
  const phone = await TestPhone.create({ cases: [aCase()], promises: [PROMISE], reminders });
  const { services, device } = phone;
  device.notifications.status = 'granted';
  await reconcileNotifications(services);
  return { phone, services, notifications: device.notifications };
}

function oneADay(count) {
  return Array.from({ length: count }, (_, day) =>
    aReminder({ fireAt: new Date(2027, 0, 8 + day, 9).toISOString() }),
  );
}

const idsOf = (records) => records.map(({ id }) => id);

describe('notifications', () => {
  it('are five for five reminders at the same minute', async () => {
    const { notifications } = await phoneWith(Array.from({ length: 5 }, () => aReminder()));

    expect(await notifications.scheduled()).toHaveLength(5);
  });

  it('are the soonest 60 of 80', async () => {
    const reminders = oneADay(80);

    const { notifications } = await phoneWith(reminders.toReversed());

    expect(idsOf(await notifications.scheduled())).toEqual(idsOf(reminders.slice(0, 60)));
  });

  it('take in the rest once earlier ones have fired', async () => {
    const reminders = oneADay(80);
    const { services, notifications } = await phoneWith(reminders);

    setDate(new Date(2027, 0, 27, 12));
    await reconcileNotifications(services);

    expect(idsOf(await notifications.scheduled())).toEqual(idsOf(reminders.slice(20)));
  });

  it('are left alone when nothing has changed', async () => {
    const { services, notifications } = await phoneWith([aReminder()]);

    await Promise.all([reconcileNotifications(services), reconcileNotifications(services)]);

    expect(notifications.calls).toMatchObject([{ call: 'schedule' }]);
  });

  it('have their id stored on the reminder', async () => {
    const { phone, notifications } = await phoneWith([aReminder()]);

    const [{ id }] = await notifications.scheduled();
    expect(await phone.rows('reminders')).toMatchObject([{ notificationId: id }]);
  });

  it('follow a reminder that is edited', async () => {
    const reminder = aReminder();
    const { services, notifications } = await phoneWith([reminder]);
    const fireAt = new Date(2027, 1, 1, 9).toISOString();

    await saveReminder(services, { ...reminder, fireAt });

    expect(await notifications.scheduled()).toMatchObject([{ fireAt }]);
  });

  it.each([
    ['deleted', deleteReminder],
    ['done', (services, { id }) => setReminderDone(services, id, true)],
  ])('are cancelled when their reminder is %s', async (_how, end) => {
    const reminder = aReminder();
    const { services, notifications } = await phoneWith([reminder]);

    await end(services, reminder);

    expect(await notifications.scheduled()).toEqual([]);
  });

  it.each([
    [
      'its case is resolved',
      (services) => changeStatus(services, CASE_ID, 'resolved', { finishReminders: true }),
    ],
    ['its promise is kept', (services) => setPromiseState(services, PROMISE.id, 'kept')],
    ['its promise is deleted', (services) => deletePromise(services, PROMISE)],
  ])('are cancelled for a reminder when %s', async (_how, end) => {
    const { services, notifications } = await phoneWith([aReminder({ promiseId: PROMISE.id })]);

    await end(services);

    expect(await notifications.scheduled()).toEqual([]);
  });

  it('are not cancelled while the system is late in showing them', async () => {
    const { services, notifications } = await phoneWith([aReminder()]);
    const held = await notifications.scheduled();
    jest.spyOn(notifications, 'scheduled').mockResolvedValue(held);

    setDate(new Date(2027, 0, 8, 9, 5));
    await reconcileNotifications(services);

    expect(notifications.calls).toMatchObject([{ call: 'schedule' }]);
  });

  it('name no case once the lock is on', async () => {
    const { services, notifications } = await phoneWith([
      aReminder({ label: 'Corner Store owes €49.99' }),
    ]);

    await setLock(services, true);

    expect(await notifications.scheduled()).toMatchObject([
      { title: 'Claimfolio reminder', body: 'Open the app to see what is due.' },
    ]);
  });

  it('lose no reminder to a scheduler that throws', async () => {
    const { services, notifications } = await phoneWith([]);
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
    await saveReminder(services, aReminder({ id: null }));

    await reconcileNotifications(services);

    expect(await notifications.scheduled()).toHaveLength(1);
  });
});
