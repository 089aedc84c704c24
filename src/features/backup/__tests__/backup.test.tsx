import { aCase, anEmail } from 'test/builders';
import { openApp, screen, tap } from 'test/user';

async function writeBackup() {
  const phone = await openApp({ cases: [aCase()], evidence: [anEmail(), anEmail()] }, '/settings');
  await tap(/^Export backup/);
  return phone;
}

async function pickOwnBackup() {
  const phone = await writeBackup();
  await tap('Share');
  await tap('Save to a folder');
  phone.willPick({ 'backup.json': await phone.lastSharedFile() });
  await tap(/^Import backup/);
  return phone;
}

describe('exporting a backup', () => {
  it('shows when it was last saved to a folder', async () => {
    await writeBackup();

    await tap('Save to a folder');

    expect(screen.getByText('Last saved to a folder 7 Jan, 10:00')).toBeOnTheScreen();
  });

  it('keeps no copy of a backup that was saved to a folder', async () => {
    const phone = await writeBackup();

    await tap('Save to a folder');

    expect(phone.device.files.under('cache')).toEqual([]);
  });

  it('claims no save on the strength of the share sheet', async () => {
    await writeBackup();

    await tap('Share');

    expect(screen.getByText(/saved/i, { includeHiddenElements: true })).toHaveTextContent(
      'Never saved to a folder',
    );
  });
});

describe('importing a backup', () => {
  it('says what the file holds before anything is written', async () => {
    await pickOwnBackup();

    expect(screen.getByText(/^1 case, 2 items of evidence/)).toBeOnTheScreen();
  });

  it('says when a merge adds nothing', async () => {
    await pickOwnBackup();

    await tap('Merge');

    expect(screen.getByText('The backup held nothing new.')).toBeOnTheScreen();
  });

  it('writes nothing when Replace is not confirmed', async () => {
    const phone = await pickOwnBackup();
    const write = jest.spyOn(phone.device.database, 'run');

    await tap('Replace');
    await tap('Cancel');

    expect(write).not.toHaveBeenCalled();
  });
});
