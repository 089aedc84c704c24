import { wordsIn } from '@/core/logic/report/html/__tests__/wordsIn';
import { encryptedPdf, pdfSaying, textsOnPages } from '@/core/logic/report/pdf/__tests__/pdfFiles';
import { aCase, aMessage, anEmail, anEvent, aPromise } from 'test/builders';
import { DAMAGED_JPEG, jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { bytesOf, exportFrom } from './exportFrom';

const AS_PDF = { kind: 'pdf', mimeType: 'application/pdf' };

let phone: TestPhone;

const printedHtml = () => phone.device.printer.printed.join('');
const printedWords = () => wordsIn(printedHtml());
const imagesIn = (html: string) => html.match(/data:image\/jpeg;base64,[^"]+/g) ?? [];

beforeEach(async () => {
  phone = await TestPhone.create({
    cases: [aCase()],
    promises: [aPromise()],
    messages: [aMessage()],
  });
});

describe('the printed report', () => {
  it('has every section, in order', async () => {
    await phone.storeFile(jpegShowing('Receipt'));

    await exportFrom(phone);

    expect(printedWords()).toMatch(
      /^Dispute report.*Amount outstanding.*Promises.*Timeline.*Exhibits.*Message.*Exhibit 1:.*How to verify/,
    );
  });

  it('prints markup as text, wherever the user typed it', async () => {
    const text = '<img src=x>';
    phone = await TestPhone.create({
      settings: { senderName: text },
      cases: [aCase({ title: text, company: text, reference: text, notes: text })],
      evidence: [anEmail({ caption: text, text, ocrText: text })],
      promises: [aPromise({ promiser: text, content: text })],
      messages: [aMessage({ body: text })],
      events: [anEvent({ text })],
    });

    await exportFrom(phone, { caseNotes: true });

    expect(printedHtml()).toContain('&lt;img src=x&gt;');
    expect(printedHtml()).not.toContain('<img');
  });
});

describe('an image exhibit', () => {
  it('is headed by its caption, date and hash', async () => {
    const { sha256 } = await phone.storeFile(jpegShowing('Receipt'), { caption: 'Till slip' });

    await exportFrom(phone);

    expect(printedWords()).toContain(
      `Exhibit 1: Till slip Photo · 2 December 2026 SHA-256 ${sha256}`,
    );
  });

  it('says when the sender corrected the text read from it', async () => {
    await phone.storeFile(jpegShowing('Receipt'), { ocrText: 'Total 49.99', ocrCorrected: true });

    await exportFrom(phone);

    expect(printedWords()).toContain('corrected by the sender Total 49.99');
  });

  it('has no picture when images are unticked', async () => {
    await phone.storeFile(jpegShowing('Receipt'));

    await exportFrom(phone, { images: false });

    expect(imagesIn(printedHtml())).toEqual([]);
  });

  it('is compressed harder for a smaller file', async () => {
    await phone.storeFile(jpegShowing('Receipt'));

    await exportFrom(phone);
    await exportFrom(phone, { smallerFile: true });

    const [usual, smaller] = phone.device.images.writeJpeg.mock.calls.map(
      ([, , { quality }]) => quality,
    );
    expect(smaller).toBeLessThan(usual);
  });

  it('comes in numbered parts when it is a long screenshot', async () => {
    await phone.storeFile(jpegShowing('Chat'));
    phone.device.images.measure.mockResolvedValue({ width: 700, height: 4200 });

    await exportFrom(phone);

    expect(printedWords()).toMatch(/part 1 of 3.*part 2 of 3.*part 3 of 3/);
  });

  it('is printed exactly once when there are too many for one batch', async () => {
    for (let photo = 0; photo < 30; photo += 1)
      await phone.storeFile(jpegShowing(`Photo ${photo}`));

    await exportFrom(phone);

    expect(phone.device.printer.printed.map((html) => imagesIn(html).length)).toEqual([22, 8]);
    expect(new Set(imagesIn(printedHtml())).size).toBe(30);
  });
});

describe('a PDF exhibit', () => {
  beforeEach(async () => {
    await phone.storeFile(await pdfSaying('One', 'Two'), { ...AS_PDF, caption: 'Statement' });
  });

  it('has its pages in the report, the later ones labelled', async () => {
    const { report } = await exportFrom(phone);

    const pages = await textsOnPages(await bytesOf(phone, report));
    const aboveFooters = pages.map((texts) => texts.slice(0, -3));
    expect(aboveFooters).toEqual([[], ['One'], ['Two', 'Exhibit 1, part 2 of 2'], []]);
  });

  it('has its page count in the index', async () => {
    await exportFrom(phone);

    expect(printedWords()).toContain('1 Statement PDF, 2 pages');
  });
});

describe.each([
  ['the PDF needs a password', () => encryptedPdf('Statement', 'secret'), AS_PDF],
  ['the PDF could not be read', () => Buffer.from('%PDF-1.7 and no more'), AS_PDF],
  ['the image could not be read', () => DAMAGED_JPEG, {}],
])('when %s', (reason, makeFile, type) => {
  let item;

  beforeEach(async () => {
    item = await phone.storeFile(await makeFile(), { ...type, caption: 'Bill' });
  });

  it('the report lists it by name and hash', async () => {
    await exportFrom(phone);

    expect(printedWords()).toMatch(
      new RegExp(`Exhibit 1: Bill .* ${item.sha256} Not shown, because ${reason}`),
    );
  });

  it('the user is told', async () => {
    const { warnings } = await exportFrom(phone);

    expect(warnings).toEqual([
      `Exhibit 1, “Bill”, is listed by name and hash only, because ${reason}.`,
    ]);
  });
});
