import { aCase, CASE_ID } from 'test/builders';
import { setDate } from 'test/clock';
import { TestPhone } from 'test/TestPhone';

import { deleteReport } from '../deleteReport';
import { listReports } from '../listReports';
import { shareReport } from '../shareReport';

import { exportFrom } from './exportFrom';

describe('earlier reports', () => {
  it('are listed newest first', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });
    const older = await exportFrom(phone);
    setDate(new Date(2027, 0, 8));
    const newer = await exportFrom(phone);

    expect(await listReports(phone.services, CASE_ID)).toEqual([newer.report, older.report]);
  });

  it.each(['Northside Fitness', 'Żółć Магазин 東京', 'The Very Long Company '.repeat(5)])(
    'are shared under the name that the app shows, for %s',
    async (company) => {
      const phone = await TestPhone.create({ cases: [aCase({ company })] });
      const { report } = await exportFrom(phone);

      await shareReport(phone.services, report);

      const [path] = phone.device.sharing.shareFile.mock.lastCall;
      expect(path.split('/').at(-1)).toBe(report.fileName);
    },
  );

  it('lose both record and file when deleted', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });
    const { report } = await exportFrom(phone);

    await deleteReport(phone.services, report);

    expect(await phone.rows('reports')).toEqual([]);
    expect(phone.device.files.under('documents/reports')).toEqual([]);
  });
});
