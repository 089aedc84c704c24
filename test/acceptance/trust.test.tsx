import { inDocuments } from '@/core/logic/paths';
import { aCase, anotherCase } from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';
import { launchOn, leaveFor, openApp, screen, tap } from 'test/user';

async function exportThreeCases() {
  const cases = [aCase(), anotherCase(), anotherCase()];
  const phone = await TestPhone.create({ cases });
  for (const { id } of cases) {
    await phone.storeFile(jpegShowing(id), {
      caseId: id,
      ocrText: `Order ${id}`,
      ocrState: 'done',
    });
  }
  await launchOn(phone, '/settings');
  await tap(/^Export backup/);
  await tap('Share');
  screen.unmount();
  return { oldPhone: phone, backup: await phone.lastSharedFile() };
}

describe('Acceptance 9: Backup round-trip', () => {
  async function moveToFreshInstall() {
    const { oldPhone, backup } = await exportThreeCases();
    const newPhone = await openApp({}, '/settings');
    newPhone.willPick({ 'backup.json': backup });
    await tap(/^Import backup/);
    await tap('Replace');
    await tap('Replace everything');
    return { oldPhone, newPhone };
  }

  it('lists all three cases again', async () => {
    await moveToFreshInstall();

    await tap('Back');

    expect(screen.getAllByRole('button', { name: /Broken kettle|Late parcel/ })).toHaveLength(3);
  });

  it('restores the evidence with its OCR text', async () => {
    const { oldPhone, newPhone } = await moveToFreshInstall();

    expect(await newPhone.rows('evidence')).toEqual(await oldPhone.rows('evidence'));
  });

  it('restores each image byte for byte', async () => {
    const { oldPhone, newPhone } = await moveToFreshInstall();

    for (const { caseId, filePath } of await oldPhone.rows('evidence')) {
      expect(await newPhone.device.files.readBytes(inDocuments(filePath))).toEqual(
        jpegShowing(caseId),
      );
    }
  });
});

describe('Acceptance 10: Bad import', () => {
  const existing = anotherCase({ title: 'Already here' });

  async function importWithoutATitle() {
    const { backup } = await exportThreeCases();
    const phone = await openApp({ cases: [existing] }, '/settings');
    phone.willPick({
      'backup.json': Buffer.from(backup).toString().replace('"title":"Broken kettle",', ''),
    });
    await tap(/^Import backup/);
    return phone;
  }

  it('names the missing field', async () => {
    await importWithoutATitle();

    expect(screen.getByLabelText('Nothing was imported')).toHaveTextContent(/title/);
  });

  it('leaves the existing data unchanged', async () => {
    const phone = await importWithoutATitle();

    expect(await phone.rows('cases')).toEqual([existing]);
  });
});

describe('Acceptance 11: Lock', () => {
  async function returnAfterTwoMinutes(method) {
    const phone = await openApp({ cases: [aCase()], settings: { lockEnabled: true } });
    phone.device.security.method = method;
    phone.device.security.authenticate.mockResolvedValueOnce(false);
    await leaveFor(phone, 120_000);
  }

  it('shows the lock screen in place of the cases', async () => {
    await returnAfterTwoMinutes('biometrics');

    expect(screen.getByText('Claimfolio is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Broken kettle')).toBeNull();
  });

  it('points to the passcode when biometrics are no use', async () => {
    await returnAfterTwoMinutes('passcode');

    expect(screen.getByText(/Use its passcode/)).toBeOnTheScreen();
  });

  it('opens with the passcode after a failed try', async () => {
    await returnAfterTwoMinutes('passcode');

    await tap('Unlock');

    expect(screen.getByText('Broken kettle')).toBeOnTheScreen();
  });
});
