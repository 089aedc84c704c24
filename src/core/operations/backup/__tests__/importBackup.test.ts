import { randomUUID } from 'node:crypto';

import { FOLDERS, inDocuments } from '@/core/logic/paths';
import { reconcileNotifications } from '@/core/operations/reminders/reconcileNotifications';
import { getSettings } from '@/core/operations/settings/getSettings';
import { aCase, aMoneyEntry, anEmail, anotherCase, aReminder, CASE_ID } from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import {
  aFullPhone,
  aJob,
  backupOf,
  edited,
  everythingOn,
  expectSteadyProgress,
  firstRow,
  restore,
} from './backupKit';

async function aPhoneThatNotifies(setup = {}) {
  const phone = await TestPhone.create(setup);
  phone.device.notifications.status = 'granted';
  await reconcileNotifications(phone.services);
  return phone;
}

describe('Replace', () => {
  it('restores three cases with their images and OCR text on a fresh install', async () => {
    const cases = [aCase(), anotherCase(), anotherCase()];
    const old = await TestPhone.create({ cases });
    for (const { id } of cases) {
      await old.storeFile(jpegShowing(id), { caseId: id, ocrState: 'done', ocrText: id });
    }
    const fresh = await TestPhone.create();

    await restore(fresh, await backupOf(old), 'replace');

    expect(await everythingOn(fresh)).toEqual(await everythingOn(old));
  });

  it('leaves none of the rows and files that were there', async () => {
    const source = await aFullPhone();
    const claim = anotherCase();
    const phone = await TestPhone.create({ cases: [claim] });
    await phone.storeFile(jpegShowing('Parcel'), { caseId: claim.id });

    await restore(phone, await backupOf(source), 'replace');

    expect(await everythingOn(phone)).toEqual(await everythingOn(source));
  });

  it('takes the settings from the backup', async () => {
    const settings = { defaultCurrency: 'JPY', senderName: 'Aiko' };
    const phone = await TestPhone.create();

    await restore(phone, await backupOf(await aFullPhone(settings)), 'replace');

    expect(await getSettings(phone.services)).toMatchObject(settings);
  });

  it.each([true, false])('leaves the lock at %s, whatever the file says', async (lockEnabled) => {
    const phone = await TestPhone.create({ settings: { lockEnabled } });
    const backup = edited(await backupOf(phone), (json) => {
      firstRow(json, 'settings').lockEnabled = !lockEnabled;
    });

    await restore(phone, backup, 'replace');

    expect(await getSettings(phone.services)).toMatchObject({ lockEnabled });
  });

  it('cancels the notifications of the reminders that it removes', async () => {
    const phone = await aPhoneThatNotifies({ cases: [aCase()], reminders: [aReminder()] });

    await restore(phone, await backupOf(await TestPhone.create()), 'replace');

    expect(await phone.device.notifications.scheduled()).toEqual([]);
  });
});

describe('Merge', () => {
  it('never brings a euro refund into a case that is now in yen', async () => {
    const source = await TestPhone.create({
      cases: [aCase()],
      moneyEntries: [aMoneyEntry({ kind: 'refund' })],
    });
    const phone = await TestPhone.create({ cases: [aCase({ currency: 'JPY' })] });

    await restore(phone, await backupOf(source), 'merge');

    expect(await phone.rows('moneyEntries')).toEqual([]);
  });

  it('adds the cases that this phone lacks', async () => {
    const own = anotherCase();
    const phone = await TestPhone.create({ cases: [own] });

    await restore(phone, await backupOf(await aFullPhone()), 'merge');

    expect(await phone.rows('cases')).toEqual([own, aCase()]);
  });

  it('keeps this phone’s version of a record that both hold', async () => {
    const renamed = aCase({ title: 'Kettle, second try' });
    const phone = await TestPhone.create({ cases: [renamed] });

    await restore(phone, await backupOf(await aFullPhone()), 'merge');

    expect(await phone.rows('cases')).toEqual([renamed]);
  });

  it('adds new evidence to a case that already exists', async () => {
    const [own, other] = [anEmail({ text: 'Mine' }), anEmail({ text: 'Theirs' })];
    const source = await TestPhone.create({ cases: [aCase()], evidence: [other] });
    const phone = await TestPhone.create({ cases: [aCase()], evidence: [own] });

    await restore(phone, await backupOf(source), 'merge');

    expect(await phone.rows('evidence')).toEqual([own, other]);
  });

  it('does not tick a checklist entry a second time', async () => {
    const email = anEmail();
    const aPhoneWithTick = () => {
      const link = { id: randomUUID(), caseId: CASE_ID, evidenceId: email.id, item: 'order' };
      return TestPhone.create({ cases: [aCase()], evidence: [email], proofLinks: [link] });
    };
    const phone = await aPhoneWithTick();

    await restore(phone, await backupOf(await aPhoneWithTick()), 'merge');

    expect(await phone.rows('proofLinks')).toHaveLength(1);
  });

  it('counts only what it added', async () => {
    const source = await TestPhone.create({
      cases: [aCase(), anotherCase()],
      evidence: [anEmail()],
    });
    const phone = await TestPhone.create({ cases: [aCase()] });

    const outcome = await restore(phone, await backupOf(source), 'merge');

    expect(outcome).toMatchObject({ addedCases: 1, addedRecords: 2 });
  });

  it('keeps this phone’s settings', async () => {
    const phone = await TestPhone.create();
    const before = await getSettings(phone.services);

    await restore(phone, await backupOf(await aFullPhone({ defaultCurrency: 'JPY' })), 'merge');

    expect(await getSettings(phone.services)).toEqual(before);
  });
});

describe.each(['merge', 'replace'] as const)('an import by %s', (mode) => {
  it('schedules tomorrow’s reminder exactly once on a fresh install', async () => {
    const reminder = aReminder();
    const old = await aPhoneThatNotifies({ cases: [aCase()], reminders: [reminder] });
    const fresh = await aPhoneThatNotifies();

    await restore(fresh, await backupOf(old), mode);

    expect(fresh.device.notifications.calls).toEqual([{ call: 'schedule', id: reminder.id }]);
  });

  it('reads an image that was still waiting when the backup was made', async () => {
    const old = await TestPhone.create({ cases: [aCase()] });
    await old.storeFile(jpegShowing('TOTAL 49.99'), { ocrState: 'pending' });
    const fresh = await TestPhone.create();

    await restore(fresh, await backupOf(old), mode);
    await fresh.services.queues.ocrBacklog(async () => {});

    expect(await fresh.rows('evidence')).toMatchObject([{ ocrText: 'TOTAL 49.99' }]);
  });

  it('mends a stored file that has been damaged since the backup', async () => {
    const phone = await aFullPhone();
    const [backup, before] = [await backupOf(phone), await everythingOn(phone)];
    const [photoPath] = phone.device.files.under(FOLDERS.evidence);
    await phone.device.files.writeBytes(photoPath, jpegShowing('TOTAL 00.00'));

    await restore(phone, backup, mode);

    expect(await everythingOn(phone)).toEqual(before);
  });

  it('takes no path from the file', async () => {
    const source = await aFullPhone();
    const [report] = await source.rows('reports');
    const backup = edited(await backupOf(source), (json) => {
      firstRow(json, 'reports').filePath = 'SQLite/claimfolio.db';
    });
    const phone = await TestPhone.create();

    await restore(phone, backup, mode);

    expect(await phone.rows('reports')).toEqual([report]);
    expect(await phone.device.files.exists(inDocuments(report.filePath))).toBe(true);
  });

  it('succeeds although the notifications cannot be set', async () => {
    const phone = await aPhoneThatNotifies();
    jest.spyOn(phone.device.notifications, 'scheduled').mockRejectedValue(new Error('No service'));

    const outcome = await restore(phone, await backupOf(await aFullPhone()), mode);

    expect(outcome).toMatchObject({ status: 'imported' });
  });

  it('reports steady progress', async () => {
    const job = aJob();

    await restore(await TestPhone.create(), await backupOf(await aFullPhone()), mode, job);

    expectSteadyProgress(job);
  });

  it('uses up the staged backup', async () => {
    const phone = await TestPhone.create();

    await restore(phone, await backupOf(await aFullPhone()), mode);

    expect(phone.device.files.under(FOLDERS.scratch)).toEqual([]);
  });
});
