import { act } from '@testing-library/react-native';

import { aCase, anotherCase, aReminder, CASE_ID } from 'test/builders';
import { TestPhone } from 'test/TestPhone';
import {
  launchOn,
  leaveFor,
  openApp,
  openCaseAt,
  pickDay,
  screen,
  settle,
  tap,
  type,
  waitUntil,
} from 'test/user';

async function startReminder(setup = {}) {
  const phone = await openCaseAt('reminders', setup);
  await tap('Add reminder');
  await type('Remind me to', 'Call the shop');
  return phone;
}

async function saveWithPermissionRefused() {
  const phone = await startReminder();
  phone.device.notifications.answer = 'denied';
  await tap('Save');
  return phone;
}

describe('a reminder', () => {
  it('takes a quick choice at the default time', async () => {
    const phone = await startReminder({ settings: { defaultReminderTime: '18:30' } });

    await tap('In 3 days', 'radio');
    await tap('Save');

    expect(await phone.device.notifications.scheduled()).toMatchObject([
      { fireAt: new Date(2027, 0, 10, 18, 30).toISOString() },
    ]);
  });

  it('must lie in the future', async () => {
    await startReminder();
    await pickDay('Date', '2027-01-07');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that is still to come.');
  });

  it('is saved without permission', async () => {
    await saveWithPermissionRefused();

    expect(screen.getByText('Call the shop')).toBeOnTheScreen();
  });

  it('says that notifications are off', async () => {
    await saveWithPermissionRefused();

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  });

  it('links to the phone’s settings while notifications are off', async () => {
    const phone = await saveWithPermissionRefused();

    await tap('Open settings');

    expect(phone.device.system.openSettings).toHaveBeenCalled();
  });

  it('is scheduled when the user returns having granted permission', async () => {
    const phone = await saveWithPermissionRefused();
    phone.device.notifications.status = 'granted';

    await leaveFor(phone, 5000);

    expect(await phone.device.notifications.scheduled()).toHaveLength(1);
  });

  it('is overdue once it has fired', async () => {
    await openCaseAt('reminders', { reminders: [aReminder()] });

    await waitUntil(new Date(2027, 0, 8, 9));

    expect(screen.getByText(/^Overdue/)).toBeOnTheScreen();
  });

  it('can be marked done', async () => {
    const phone = await openCaseAt('reminders', { reminders: [aReminder()] });

    await tap(/^Mark done/);

    expect(await phone.rows('reminders')).toMatchObject([{ done: true }]);
  });
});

describe('a tap on a notification', () => {
  it('opens its case from a cold start', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });
    phone.device.notifications.tap(CASE_ID);

    await launchOn(phone);

    expect(screen.getByRole('heading', { name: 'Broken kettle' })).toBeOnTheScreen();
  });

  it('opens its case over another that is open', async () => {
    const other = anotherCase();
    const phone = await openCaseAt('', { cases: [aCase(), other] });

    await act(async () => phone.device.notifications.tap(other.id));
    await settle();

    expect(screen.getByRole('heading', { name: 'Late parcel' })).toBeOnTheScreen();
  });

  it('says so when its case has been deleted', async () => {
    const phone = await openApp();

    await act(async () => phone.device.notifications.tap(CASE_ID));
    await settle();

    expect(screen.getByText('This case was not found')).toBeOnTheScreen();
  });
});
