import { aCase, anotherCase } from 'test/builders';
import { TestPhone } from 'test/TestPhone';
import {
  caseUrl,
  launchOn,
  openApp,
  PHONE,
  screen,
  TABLET_ON_ITS_SIDE,
  tap,
  turnTo,
  type,
} from 'test/user';

describe('starting up', () => {
  async function launchWithDatabaseFailingOnce() {
    const phone = await TestPhone.create({ cases: [aCase()] });
    phone.device.openDatabase.mockRejectedValueOnce(new Error('Disk I/O error'));
    await launchOn(phone);
  }

  it('never takes a database that will not open for an empty one', async () => {
    await launchWithDatabaseFailingOnce();

    expect(screen.getByRole('heading')).toHaveTextContent('Your cases could not be opened');
  });

  it('opens the database on a second try', async () => {
    await launchWithDatabaseFailingOnce();

    await tap('Try again');

    expect(screen.getByText('Broken kettle')).toBeOnTheScreen();
  });

  it('opens the database once, however often Android mounts the app', async () => {
    const phone = await openApp();
    screen.unmount();

    await launchOn(phone);

    expect(phone.device.openDatabase).toHaveBeenCalledTimes(1);
  });

  it('asks for an update when the database is from a newer version', async () => {
    const phone = await TestPhone.create();
    await phone.device.database.exec('PRAGMA user_version = 2');

    await launchOn(phone);

    expect(screen.getByRole('heading')).toHaveTextContent('Update Claimfolio');
  });

  it('shows the error screen when a screen crashes', async () => {
    const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await TestPhone.create({ cases: [aCase()] });
    await phone.device.database.run("UPDATE cases SET type = 'unheardOf'");

    await launchOn(phone);
    reactLog.mockRestore();

    expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  });

  it('shows the not-found screen for an unknown link', async () => {
    await openApp({}, '/nowhere');

    expect(screen.getByText('This page was not found')).toBeOnTheScreen();
  });
});

describe('a tablet in landscape', () => {
  async function openOnTablet(url = '/') {
    await openApp({ cases: [aCase(), anotherCase()] }, url);
    await turnTo(TABLET_ON_ITS_SIDE);
  }

  it('has a placeholder beside the list while no case is open', async () => {
    await openOnTablet();

    expect(screen.getAllByText(/^(Broken kettle|Your case opens here)$/)).toHaveLength(2);
  });

  it('marks the open case in the list', async () => {
    await openOnTablet();

    await tap(/Late parcel/);

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Late parcel/);
  });

  it('opens another case beside the list', async () => {
    await openOnTablet(caseUrl());

    await tap(/Late parcel/);

    expect(screen.getByRole('heading', { name: 'Late parcel' })).toBeOnTheScreen();
  });

  it('does not pile one screen on another', async () => {
    await openOnTablet(caseUrl());
    await tap('Settings');

    await tap('Back');

    expect(screen.getByText('Your case opens here')).toBeOnTheScreen();
  });

  it('asks before another case replaces a changed form', async () => {
    await openOnTablet(caseUrl('edit'));
    await type('Notes', 'Half a thought');

    await tap(/Late parcel/);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the tab when it is turned', async () => {
    await openOnTablet(caseUrl());
    await tap('Promises', 'tab');

    await turnTo(PHONE);

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Promises');
  });

  it('keeps a draft when it is turned', async () => {
    await openOnTablet(caseUrl('edit'));
    await type('Notes', 'Half a thought');

    await turnTo(PHONE);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  });
});
