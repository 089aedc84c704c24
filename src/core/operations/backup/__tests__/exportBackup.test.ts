import { FOLDERS, inDocuments } from '@/core/logic/paths';
import { MEGABYTE } from '@/core/logic/text/wording';
import { getSettings } from '@/core/operations/settings/getSettings';
import { aCase, anEmail, anEvent, anotherCase } from 'test/builders';
import { NOW } from 'test/clock';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { exportBackup } from '../exportBackup';
import { saveBackupToFolder } from '../saveBackupToFolder';
import { shareBackup } from '../shareBackup';

import {
  aFullPhone,
  aJob,
  aJobCancelledAt,
  backupOf,
  expectSteadyProgress,
  stage,
} from './backupKit';

async function aPhoneWithPhoto(bytes = jpegShowing('TOTAL')) {
  const phone = await TestPhone.create({ cases: [aCase()] });
  const photo = await phone.storeFile(bytes, { caption: 'Receipt' });
  return { phone, photoPath: inDocuments(photo.filePath) };
}

describe('exportBackup', () => {
  it('writes one JSON file, named for the day', async () => {
    const { device, services } = await aFullPhone();

    const backup = await exportBackup(services, aJob());

    expect(backup).toEqual({
      status: 'written',
      path: expect.stringMatching(/^cache\/scratch\/.+\/Claimfolio-backup-2027-01-07\.json$/),
      fileName: 'Claimfolio-backup-2027-01-07.json',
      sizeBytes: await device.files.size(backup.path),
    });
  });

  it('says which version made it, and when', async () => {
    const json = JSON.parse(await backupOf(await aFullPhone()));

    expect(json).toMatchObject({ schemaVersion: 1, createdAt: NOW.toISOString() });
  });

  it.each(['lockEnabled', 'lastBackupAt', 'notificationId', 'filePath'])(
    'leaves out %s, which belongs to this phone',
    async (field) => {
      expect(await backupOf(await aFullPhone())).not.toContain(field);
    },
  );

  it('writes a large file in pieces of at most two megabytes', async () => {
    const { phone } = await aPhoneWithPhoto(new Uint8Array(3 * MEGABYTE));
    const appendText = jest.spyOn(phone.device.files, 'appendText');

    await backupOf(phone);

    const lengths = appendText.mock.calls.map(([, text]) => text.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(2 * MEGABYTE);
  });

  it('holds none of a change that is made while it runs', async () => {
    const phone = await aFullPhone();
    const late = anotherCase();
    const job = aJob();
    job.onProgress.mockImplementationOnce(() =>
      phone.services.storage.write(async (records) => {
        await records.cases.insert(late);
        await records.events.insert(anEvent({ caseId: late.id }));
      }),
    );

    const { path } = await exportBackup(phone.services, job);

    const staged = await stage(phone, await phone.device.files.readBytes(path));
    expect(staged).toMatchObject({ counts: { cases: 1, events: 1 } });
  });

  it('names an item whose file is missing', async () => {
    const { phone, photoPath } = await aPhoneWithPhoto();
    await phone.device.files.remove(photoPath);

    expect(await exportBackup(phone.services, aJob())).toEqual({
      status: 'refused',
      message:
        'No backup was made, because the evidence item “Receipt” in the case “Broken kettle” is missing its file. Delete it, then export again.',
    });
  });

  it('names an item whose file no longer matches its hash', async () => {
    const { phone, photoPath } = await aPhoneWithPhoto();
    await phone.device.files.writeBytes(photoPath, jpegShowing('T0TAL'));

    const { message } = await exportBackup(phone.services, aJob());

    expect(message).toMatch(/“Receipt” .* has a damaged file/);
  });

  it('names a text that no longer matches its hash', async () => {
    const evidence = [{ ...anEmail(), text: 'Other words' }];
    const { services } = await TestPhone.create({ cases: [aCase()], evidence });

    const { message } = await exportBackup(services, aJob());

    expect(message).toMatch(/“Other words” .* has been changed/);
  });

  it('says how much space it lacks', async () => {
    const { phone } = await aPhoneWithPhoto(new Uint8Array(3 * MEGABYTE));
    phone.device.files.free = 21 * MEGABYTE;

    const { message } = await exportBackup(phone.services, aJob());

    expect(message).toBe('This phone is too full for this backup. Free up 3.0 MB, then try again.');
  });

  it('reports steady progress', async () => {
    const { phone } = await aPhoneWithPhoto(new Uint8Array(MEGABYTE));
    const job = aJob();

    await exportBackup(phone.services, job);

    expectSteadyProgress(job);
  });

  it('lets a tap on Cancel through while it is busy', async () => {
    const { services } = await aFullPhone();
    const job = aJob();
    job.onProgress.mockImplementation(() => jest.advanceTimersByTime(30));
    setTimeout(() => (job.signal.aborted = true), 0);

    expect(await exportBackup(services, job)).toEqual({ status: 'cancelled' });
  });

  it('leaves no half-written file when it refuses the last file', async () => {
    const { device, services } = await aFullPhone();
    await device.files.remove(FOLDERS.reports);

    await exportBackup(services, aJob());

    expect(device.files.under(FOLDERS.scratch)).toEqual([]);
  });

  it('leaves no half-written file when it is cancelled', async () => {
    const { device, services } = await aFullPhone();

    await exportBackup(services, aJobCancelledAt(0.5));

    expect(device.files.under(FOLDERS.scratch)).toEqual([]);
  });
});

describe('handing a backup on', () => {
  async function aWrittenBackup() {
    const { device, services } = await TestPhone.create();
    return { device, services, backup: await exportBackup(services, aJob()) };
  }

  it('offers the file to the share sheet', async () => {
    const { device, services, backup } = await aWrittenBackup();

    await shareBackup(services, backup);

    expect(device.sharing.shareFile).toHaveBeenCalledWith(backup.path, 'application/json');
  });

  it('does not count sharing as a save', async () => {
    const { services, backup } = await aWrittenBackup();

    await shareBackup(services, backup);

    expect(await getSettings(services)).toMatchObject({ lastBackupAt: null });
  });

  it('notes when a backup was saved to a folder', async () => {
    const { services, backup } = await aWrittenBackup();

    await saveBackupToFolder(services, backup);

    expect(await getSettings(services)).toMatchObject({ lastBackupAt: NOW.toISOString() });
  });

  it('notes nothing when no folder is chosen', async () => {
    const { device, services, backup } = await aWrittenBackup();
    device.sharing.saveToFolder.mockResolvedValue('cancelled');

    await saveBackupToFolder(services, backup);

    expect(await getSettings(services)).toMatchObject({ lastBackupAt: null });
  });
});
