import { aCase, anEmail } from 'test/builders';
import { LOCALES } from 'test/fakes/FakeSystem';
import { PDF_START, RECEIPT, textShownIn } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';
import {
  caseUrl,
  choose,
  launchOn,
  openCaseAt,
  pickDay,
  screen,
  settle,
  tap,
  type,
} from 'test/user';

const ALREADY_READ = { ocrState: 'done', ocrText: textShownIn(RECEIPT) };

async function open(phone, bytes, overrides) {
  const item = await phone.storeFile(Buffer.from(bytes), overrides);
  await launchOn(phone, caseUrl(`evidence/item?evidenceId=${item.id}`));
  return item;
}

async function openReceipt(claim = aCase()) {
  const phone = await TestPhone.create({ cases: [claim] });
  return { phone, item: await open(phone, RECEIPT, ALREADY_READ) };
}

async function openEmail(text, claim = aCase()) {
  const email = anEmail({ text });
  const setup = { cases: [claim], evidence: [email] };
  return { phone: await openCaseAt(`evidence/item?evidenceId=${email.id}`, setup) };
}

describe('evidence detail', () => {
  it('changes the kind, caption and date, and nothing else', async () => {
    const { phone, item } = await openReceipt();
    await choose('Kind', 'Receipt');
    await type('Caption', 'Till receipt');
    await pickDay('Date', '2026-11-30');

    await tap('Save');

    expect(await phone.rows('evidence')).toEqual([
      { ...item, kind: 'receipt', caption: 'Till receipt', date: '2026-11-30' },
    ]);
  });

  it('marks edited text as corrected', async () => {
    const { phone } = await openReceipt();
    await type('Text in the image', 'TOTAL 94.99');

    await tap('Save');

    expect(await phone.rows('evidence')).toMatchObject([
      { ocrText: 'TOTAL 94.99', ocrCorrected: true },
    ]);
  });

  it('shows text whose reading ends while it is open', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });
    const finishReading = phone.holdOcr();
    await open(phone, RECEIPT, { ocrState: 'pending' });

    finishReading('TOTAL 49.99');
    await settle();

    expect(screen.getByLabelText('Text in the image')).toHaveDisplayValue('TOTAL 49.99');
  });

  it('copies the recognised text', async () => {
    const { phone } = await openReceipt();

    await tap('Copy text');

    expect(await phone.device.clipboard.paste()).toBe(textShownIn(RECEIPT));
  });

  it('opens the image with zoom controls', async () => {
    await openReceipt();

    await tap('Enlarge image');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it('warns that the original may carry a location', async () => {
    await openReceipt();

    await tap('Share');

    expect(screen.getByRole('button', { name: 'Share original' })).toHaveTextContent(/location/);
  });

  it('adds a detail that the case lacks with one tap', async () => {
    const { phone } = await openReceipt(aCase({ amountMinor: null }));

    await tap('Add amount to the case');

    expect(await phone.rows('cases')).toMatchObject([{ amountMinor: 4999 }]);
  });

  it('finds the order reference in a pasted e-mail', async () => {
    const { phone } = await openEmail('Thank you for shopping.\nOrder number: ORD-99-44718');

    await tap('Add reference to the case');

    expect(await phone.rows('cases')).toMatchObject([{ reference: 'ORD-99-44718' }]);
  });

  it('keeps the case’s currency for a total without a sign', async () => {
    const { phone } = await openEmail('Total 4800', aCase({ amountMinor: null, currency: 'JPY' }));

    await tap('Add amount to the case');

    expect(await phone.rows('cases')).toMatchObject([{ amountMinor: 4800, currency: 'JPY' }]);
  });

  it('reads a euro receipt’s day first, also in a euro case on an American phone', async () => {
    const phone = await TestPhone.create({ cases: [aCase()], locale: LOCALES.us });
    await open(phone, RECEIPT, ALREADY_READ);

    await tap('Add date to the case');

    expect(await phone.rows('cases')).toMatchObject([{ incidentDate: '2027-01-04' }]);
  });

  it('shows the end of a long e-mail on "Read all"', async () => {
    await openEmail(`${'We value your custom.\n'.repeat(150)}Your refund is refused.`);

    await tap('Read all');

    expect(screen.getByText(/Your refund is refused\.$/)).toBeOnTheScreen();
  });

  it('says when nothing can open a PDF', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });
    phone.device.sharing.viewPdf.mockResolvedValue('noViewer');
    await open(phone, PDF_START, { kind: 'pdf', mimeType: 'application/pdf' });

    await tap('Open');

    expect(screen.getByText('No app on this phone can open a PDF.')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('asks before deleting, and %s leaves %i items', async (answer, left) => {
    const { phone } = await openReceipt();

    await tap('Delete evidence');
    await tap(answer);

    expect(await phone.rows('evidence')).toHaveLength(left);
  });
});
