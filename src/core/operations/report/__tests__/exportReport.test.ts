import { PDFDocument } from '@cantoo/pdf-lib';

import { pdfSaying, textsOnPages } from '@/core/logic/report/pdf/__tests__/pdfFiles';
import { MEGABYTE } from '@/core/logic/text/wording';
import { aCase, aPromise, sha256Of } from 'test/builders';
import { setDate } from 'test/clock';
import { LOCALES } from 'test/fakes/FakeSystem';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { bytesOf, exportFrom } from './exportFrom';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create({
    cases: [aCase()],
    promises: [aPromise({ dueOn: '2027-01-20' })],
  });
});

async function traces() {
  const { files } = phone.device;
  return [
    ...files.under('documents/reports'),
    ...files.under('cache/scratch'),
    ...(await phone.rows('reports')),
    ...(await phone.rows('events')),
  ];
}

describe('exporting a report', () => {
  it('records the hash and size of the finished file', async () => {
    const { report } = await exportFrom(phone);

    const bytes = await bytesOf(phone, report);
    expect(await phone.rows('reports')).toMatchObject([
      { sha256: sha256Of(bytes), sizeBytes: bytes.length },
    ]);
  });

  it('logs the export', async () => {
    const { report } = await exportFrom(phone);

    expect(await phone.rows('events')).toMatchObject([
      { type: 'pdfExported', text: 'PDF exported: Corner-Store-2027-01-07.pdf', refId: report.id },
    ]);
  });

  it('attaches the very bytes that the content hash is of', async () => {
    const { report } = await exportFrom(phone);

    const attachments = (await PDFDocument.load(await bytesOf(phone, report))).getAttachments();
    expect(attachments.map(({ name, data }) => [name, sha256Of(data)])).toEqual([
      ['contents.json', report.contentSha256],
    ]);
  });

  it('counts the pages of the finished file', async () => {
    await phone.storeFile(await pdfSaying('One', 'Two'), { mimeType: 'application/pdf' });

    expect((await exportFrom(phone)).report.pageCount).toBe(4);
  });

  it('gives every page a footer with its number and both hashes explained', async () => {
    await phone.storeFile(await pdfSaying('Invoice'), { mimeType: 'application/pdf' });

    const { report } = await exportFrom(phone);

    const pages = await textsOnPages(await bytesOf(phone, report));
    expect(pages.map((texts) => texts.slice(-3))).toEqual(
      [1, 2, 3].map((page) => [
        `Content hash: ${report.contentSha256} (SHA-256 of the attached contents.json)`,
        `Page ${page} of 3`,
        expect.stringContaining('File hash: SHA-256 of this whole PDF'),
      ]),
    );
  });

  it('gives the same content hash on a later day, when a promise has become overdue', async () => {
    const first = await exportFrom(phone);
    setDate(new Date(2027, 2, 1));

    const second = await exportFrom(phone);

    expect(second.report.contentSha256).toBe(first.report.contentSha256);
  });

  it('gives the same content hash on a phone of another region', async () => {
    const other = await TestPhone.create({
      locale: LOCALES.germany,
      cases: [aCase()],
      promises: await phone.rows('promises'),
    });

    const [here, there] = [await exportFrom(phone), await exportFrom(other)];

    expect(there.report.contentSha256).toBe(here.report.contentSha256);
  });

  it.each([
    ['A4 in Germany', LOCALES.germany, { width: 595, height: 842 }],
    ['Letter in the US', LOCALES.us, { width: 612, height: 792 }],
  ])('prints on %s', async (_, locale, size) => {
    const abroad = await TestPhone.create({ locale, cases: [aCase()] });

    const { report } = await exportFrom(abroad);

    expect((await PDFDocument.load(await bytesOf(abroad, report))).getPage(0).getSize()).toEqual(
      size,
    );
  });

  it('reports progress that only rises, up to the end', async () => {
    await phone.storeFile(jpegShowing('Front'));
    await phone.storeFile(jpegShowing('Back'));
    const seen = [];

    await exportFrom(phone, {}, { onProgress: (fraction) => seen.push(fraction) });

    expect(seen).toEqual([...seen.filter((fraction) => fraction < 1).sort(), 1]);
  });
});

describe('with more than 50 MB of PDFs', () => {
  const storePdf = async (caption, megabytes) =>
    phone.storeFile(await pdfSaying(caption), {
      mimeType: 'application/pdf',
      caption,
      sizeBytes: megabytes * MEGABYTE,
    });
  let invoice;

  beforeEach(async () => {
    invoice = await storePdf('Invoice', 10);
    await storePdf('Manual', 24);
    await storePdf('Contract', 17);
  });

  it('refuses, naming the largest', async () => {
    expect(await exportFrom(phone)).toEqual({
      status: 'refused',
      message: expect.stringContaining('the largest is “Manual”, at 24.0 MB'),
    });
  });

  it('counts only those that are ticked', async () => {
    expect((await exportFrom(phone, { evidenceIds: [invoice.id] })).status).toBe('exported');
  });
});

describe('an export that does not finish', () => {
  function cancelledAt(point: number) {
    const signal = { aborted: false };
    return { signal, onProgress: (fraction) => (signal.aborted = fraction >= point) };
  }

  beforeEach(() => phone.storeFile(jpegShowing('Receipt')));

  it.each([0.1, 0.5, 0.9])(
    'leaves nothing when it is cancelled at %d of the way',
    async (point) => {
      const outcome = await exportFrom(phone, {}, cancelledAt(point));

      expect(outcome).toEqual({ status: 'cancelled' });
      expect(await traces()).toEqual([]);
    },
  );

  it('prints no more once it is cancelled', async () => {
    await exportFrom(phone, {}, cancelledAt(0.5));

    expect(phone.device.printer.printed).toEqual([]);
  });

  it('leaves nothing when the printer fails half-way', async () => {
    jest
      .spyOn(phone.device.printer, 'printToPdf')
      .mockImplementation(async (html, paper, target) => {
        await phone.device.files.appendText(target, '%PDF');
        throw new Error('Printing took too long.');
      });

    await expect(exportFrom(phone)).rejects.toThrow('too long');
    expect(await traces()).toEqual([]);
  });

  it('leaves nothing when its event cannot be written', async () => {
    const { events } = await phone.services.storage.read(async (records) => records);
    jest.spyOn(events, 'insert').mockRejectedValue(new Error('Disk full.'));

    await expect(exportFrom(phone)).rejects.toThrow('Disk full.');
    expect(await traces()).toEqual([]);
  });
});
