import { aCase, aReminder } from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';
import {
  caseUrl,
  choose,
  launchOn,
  openApp,
  openCaseAt,
  pickDay,
  screen,
  tap,
  type,
  waitUntil,
} from 'test/user';

describe('Acceptance 1: Empty start', () => {
  it('says that there are no cases yet', async () => {
    await openApp();

    expect(screen.getByText('No cases yet')).toBeOnTheScreen();
  });

  it('holds no cases', async () => {
    const phone = await openApp();

    expect(await phone.rows('cases')).toEqual([]);
  });
});

describe('Acceptance 2: Create a case', () => {
  async function createRefundCase() {
    const phone = await openApp();
    await tap('Create your first case');
    await type('Title', 'Broken kettle');
    await type('Amount', '49.99');
    await tap('Save');
    return phone;
  }

  it('stores a refund case of 49.99 EUR', async () => {
    const phone = await createRefundCase();

    expect(await phone.rows('cases')).toMatchObject([
      { type: 'refund', amountMinor: 4999, currency: 'EUR' },
    ]);
  });

  it('shows the case in the list', async () => {
    await createRefundCase();

    await tap('Back');

    expect(screen.getByRole('button', { name: /Broken kettle/ })).toHaveTextContent(/€49.99/);
  });

  it('starts the timeline with one "Case created" event', async () => {
    await createRefundCase();

    await tap('Timeline', 'tab');

    expect(screen.getAllByText('Case created')).toHaveLength(1);
  });
});

describe('Acceptance 3: Date validation', () => {
  async function saveWithDeadlineTooEarly() {
    const phone = await openApp({}, '/new-case');
    await type('Title', 'Broken kettle');
    await pickDay('Purchase date', '2027-01-04');
    await pickDay('Deadline', '2027-01-02');
    await tap('Save');
    return phone;
  }

  it('shows an error beside the deadline', async () => {
    await saveWithDeadlineTooEarly();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The deadline cannot be before the purchase date.',
    );
  });

  it('saves nothing', async () => {
    const phone = await saveWithDeadlineTooEarly();

    expect(await phone.rows('cases')).toEqual([]);
  });
});

describe('Acceptance 8: Status change', () => {
  async function resolveAndAccept(tab: string) {
    await openCaseAt(tab, { reminders: [aReminder()] });
    await choose('Status', 'Resolved');
    await tap('Mark done');
  }

  it('marks the pending reminder as done', async () => {
    await resolveAndAccept('reminders');

    expect(screen.getByRole('button', { name: /^Call them again/ })).toHaveTextContent(/Done/);
  });

  it('logs the old and the new status', async () => {
    await resolveAndAccept('timeline');

    expect(screen.getByText('Status changed: open → resolved')).toBeOnTheScreen();
  });
});

describe('Acceptance 12: Case deletion', () => {
  async function openCaseWithPhotoAndReminder() {
    const phone = await TestPhone.create({ cases: [aCase()], reminders: [aReminder()] });
    phone.device.notifications.status = 'granted';
    await phone.storeFile(jpegShowing('TOTAL 49.99'));
    await launchOn(phone, caseUrl());
    return phone;
  }

  async function deleteTheCase() {
    await tap('More actions');
    await tap('Delete');
    await tap('Delete');
  }

  it('removes its files and their copies', async () => {
    const { files } = (await openCaseWithPhotoAndReminder()).device;
    const everyFile = () => [...files.under('documents'), ...files.under('cache')];
    expect(everyFile()).toHaveLength(2);

    await deleteTheCase();

    expect(everyFile()).toEqual([]);
  });

  it('lets none of its notifications fire', async () => {
    const { notifications } = (await openCaseWithPhotoAndReminder()).device;
    expect(await notifications.scheduled()).toHaveLength(1);

    await deleteTheCase();
    await waitUntil(new Date(2027, 1, 1));

    expect(notifications.shown()).toEqual([]);
  });

  it('returns to the list, without the case', async () => {
    await openCaseWithPhotoAndReminder();

    await deleteTheCase();

    expect(screen.getByText('No cases yet')).toBeOnTheScreen();
  });
});
