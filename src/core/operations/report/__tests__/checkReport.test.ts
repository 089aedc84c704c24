import { MEGABYTE } from '@/core/logic/text/wording';
import { aCase, CASE_ID, sha256Of } from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { checkReport } from '../checkReport';

import { bytesOf, exportFrom } from './exportFrom';

describe('checking a report', () => {
  let phone: TestPhone;
  let report;
  let bytes;

  const check = (content, hints = {}) =>
    checkReport(phone.services, {
      ...phone.device.files.outside('renamed.pdf', content),
      ...hints,
    });

  beforeEach(async () => {
    phone = await TestPhone.create({ cases: [aCase()] });
    ({ report } = await exportFrom(phone));
    bytes = await bytesOf(phone, report);
  });

  it('knows one that was exported here, and its case, whatever it is now called', async () => {
    expect(await check(bytes)).toMatchObject({ status: 'genuine', report, claim: { id: CASE_ID } });
  });

  it('does not know one that differs by a byte', async () => {
    const altered = Uint8Array.from([...bytes, 10]);

    expect(await check(altered)).toEqual({ status: 'unknown', sha256: sha256Of(altered) });
  });

  it.each([
    ['a photo', jpegShowing('Receipt')],
    ['an empty file', ''],
  ])('refuses %s', async (_, content) => {
    expect((await check(content)).message).toContain('not a PDF');
  });

  it('refuses a file that the picker says is huge', async () => {
    expect((await check(bytes, { sizeBytes: 900 * MEGABYTE })).message).toContain('too large');
  });

  it('refuses a huge file whose size the picker did not give', async () => {
    jest.spyOn(phone.device.files, 'size').mockResolvedValue(900 * MEGABYTE);

    expect((await check(bytes, { sizeBytes: null })).message).toContain('too large');
  });

  it('keeps no copy of the file', async () => {
    await check(bytes);

    expect(phone.device.files.under('cache/scratch')).toEqual([]);
  });
});
