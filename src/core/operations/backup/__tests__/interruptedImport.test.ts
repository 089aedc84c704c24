import { sweepOrphans } from '@/core/operations/files/sweepOrphans';
import { anotherCase } from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { aFullPhone, aJobCancelledAt, backupOf, everythingOn, restore } from './backupKit';

const FILE_WRITES = ['copyIn', 'copy', 'move', 'writeBytes', 'appendText', 'appendBase64'];
const DATABASE_WRITES = ['run', 'exec'];

/** Numbers the phone's writes from zero, and fails the chosen ones. Gives the count so far. */
function failWrites(
  { device, services }: TestPhone,
  fileCalls: string[],
  fails: (step: number) => boolean,
) {
  // It comes after the commit, and changes no data.
  jest.spyOn(services.storage, 'scrub').mockResolvedValue();
  let steps = 0;
  const intercept = (part, method: string) => {
    const original = part[method].bind(part);
    jest.spyOn(part, method).mockImplementation(async (...args) => {
      if (fails(steps++)) throw new Error('The write failed.');
      return original(...args);
    });
  };
  for (const method of fileCalls) intercept(device.files, method);
  for (const method of DATABASE_WRITES) intercept(device.database, method);
  return () => steps;
}

/** After a kill, SQLite drops an open transaction and the app sweeps stray files. */
async function relaunch({ device, services }: TestPhone) {
  jest.restoreAllMocks();
  await Promise.allSettled([device.database.exec('ROLLBACK')]);
  await sweepOrphans(services);
}

describe.each(['merge', 'replace'] as const)('an interrupted import by %s', (mode) => {
  let earlierBackup: string;
  let backup: string;

  // The phone and the backup share a case with its files, and each has one that the other lacks.
  beforeAll(async () => {
    const shared = await backupOf(await aFullPhone());
    const withOwnCase = async () => {
      const claim = anotherCase();
      const phone = await TestPhone.create({ cases: [claim] });
      await phone.storeFile(jpegShowing(claim.id), { caseId: claim.id });
      await restore(phone, shared, 'merge');
      return backupOf(phone);
    };
    [earlierBackup, backup] = [await withOwnCase(), await withOwnCase()];
  });

  async function aPhoneInUse() {
    const phone = await TestPhone.create();
    await restore(phone, earlierBackup, 'replace');
    return phone;
  }

  async function rehearse(fileCalls: string[]) {
    const phone = await aPhoneInUse();
    const before = await everythingOn(phone);
    const countSteps = failWrites(phone, fileCalls, () => false);
    await restore(phone, backup, mode);
    return { before, after: await everythingOn(phone), steps: [...Array(countSteps()).keys()] };
  }

  it('leaves the old data intact, whichever write fails', async () => {
    const { before, steps } = await rehearse(FILE_WRITES);
    expect.hasAssertions();

    for (const failing of steps) {
      const phone = await aPhoneInUse();
      failWrites(phone, FILE_WRITES, (step) => step === failing);

      await expect(restore(phone, backup, mode)).rejects.toThrow('The write failed.');

      expect(await everythingOn(phone)).toEqual(before);
    }
  });

  it('leaves the old data or the new, whole, wherever the app is killed', async () => {
    const fileCalls = [...FILE_WRITES, 'remove'];
    const { before, after, steps } = await rehearse(fileCalls);
    expect.hasAssertions();

    for (const killedAt of steps) {
      const phone = await aPhoneInUse();
      failWrites(phone, fileCalls, (step) => step >= killedAt);

      await Promise.allSettled([restore(phone, backup, mode)]);
      await relaunch(phone);

      expect([before, after]).toContainEqual(await everythingOn(phone));
    }
  });

  it.each([0, 0.2, 0.3, 1])('leaves the old data intact when cancelled at %d', async (fraction) => {
    const phone = await aPhoneInUse();
    const before = await everythingOn(phone);

    const outcome = await restore(phone, backup, mode, aJobCancelledAt(fraction));

    expect(outcome).toEqual({ status: 'cancelled' });
    expect(await everythingOn(phone)).toEqual(before);
  });
});
