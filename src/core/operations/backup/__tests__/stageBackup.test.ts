import * as fc from 'fast-check';

import { FOLDERS } from '@/core/logic/paths';
import { MEGABYTE } from '@/core/logic/text/wording';
import { anotherCase } from 'test/builders';
import { NOW } from 'test/clock';
import { TestPhone } from 'test/TestPhone';

import { discardStagedBackup } from '../discardStagedBackup';
import { stageBackup } from '../stageBackup';

import {
  aFullPhone,
  aJob,
  aJobCancelledAt,
  backupOf,
  edited,
  everythingOn,
  expectSteadyProgress,
  firstRow,
  stage,
} from './backupKit';

describe('stageBackup', () => {
  let backup: string;
  let phone: TestPhone;

  beforeEach(async () => {
    backup = await backupOf(await aFullPhone());
    phone = await TestPhone.create({ cases: [anotherCase()] });
  });

  it('says when the backup was made and what it holds', async () => {
    expect(await stage(phone, backup)).toMatchObject({
      status: 'staged',
      createdAt: NOW.toISOString(),
      counts: { cases: 1, evidence: 2, promises: 1, reminders: 1, messages: 1, reports: 1 },
    });
  });

  it('changes nothing on the phone', async () => {
    const before = await everythingOn(phone);

    await stage(phone, backup);

    expect(await everythingOn(phone)).toEqual(before);
  });

  it('refuses a backup with a missing field, and the data is unchanged', async () => {
    const before = await everythingOn(phone);
    const lacking = edited(backup, (json) => delete firstRow(json, 'cases').currency);

    expect(await stage(phone, lacking)).toEqual({
      status: 'refused',
      message: 'This backup is damaged at entry 2: the case “Broken kettle” has no currency.',
    });
    expect(await everythingOn(phone)).toEqual(before);
  });

  it('refuses a backup cut at any point, and the data is unchanged', async () => {
    const before = await everythingOn(phone);
    const bytes = Buffer.from(backup.trimEnd());

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
        expect(await stage(phone, bytes.subarray(0, length))).toMatchObject({ status: 'refused' });
      }),
    );

    expect(await everythingOn(phone)).toEqual(before);
  });

  it('names the item whose file is damaged', async () => {
    const changed = edited(backup, (json) => {
      const chunk = firstRow(json, 'fileChunks');
      chunk.base64 = `AAAA${chunk.base64.slice(4)}`;
    });

    const { message } = await stage(phone, changed);

    expect(message).toBe(
      'This backup is damaged: the evidence item “Receipt” in the case “Broken kettle” has a damaged file.',
    );
  });

  it('names the report whose file is not in the backup', async () => {
    const lacking = edited(backup, (json) => json.records.pop());

    const { message } = await stage(phone, lacking);

    expect(message).toMatch(/the report “Broken-kettle.pdf” .* is missing its file/);
  });

  it('names text evidence that was changed', async () => {
    const { message } = await stage(phone, backup.replace('49,99 €', '499,99 €'));

    expect(message).toMatch(/“Their reply” .* has been changed since it was added/);
  });

  it('checks for free space before it copies the file', async () => {
    const copyIn = jest.spyOn(phone.device.files, 'copyIn');
    phone.device.files.free = 20 * MEGABYTE;

    const { message } = await stage(phone, backup);

    expect(message).toMatch(/too full/);
    expect(copyIn).not.toHaveBeenCalled();
  });

  it('checks for free space when the picker gave no size', async () => {
    const file = { ...phone.device.files.outside(null, backup), sizeBytes: null };
    phone.device.files.free = 20 * MEGABYTE;

    const { message } = await stageBackup(phone.services, file, aJob());

    expect(message).toMatch(/too full/);
  });

  it('reads only the start of a large file that is no backup', async () => {
    const readBytes = jest.spyOn(phone.device.files, 'readBytes');

    await stage(phone, new Uint8Array(20 * MEGABYTE));

    expect(readBytes.mock.calls).toEqual([[expect.any(String), { offset: 0, length: 256 * 1024 }]]);
  });

  it('reports steady progress', async () => {
    const job = aJob();

    await stage(phone, backup, job);

    expectSteadyProgress(job);
  });

  it('can be cancelled', async () => {
    expect(await stage(phone, backup, aJobCancelledAt(0.5))).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['refused', () => stage(phone, backup.slice(0, -10))],
    ['cancelled', () => stage(phone, backup, aJobCancelledAt(0.5))],
    ['discarded', async () => discardStagedBackup(phone.services, await stage(phone, backup))],
  ])('keeps no files of a backup that is %s', async (_, act) => {
    await act();

    expect(phone.device.files.under(FOLDERS.scratch)).toEqual([]);
  });
});
