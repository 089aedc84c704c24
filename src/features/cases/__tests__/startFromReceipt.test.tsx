import { jpegShowing, RECEIPT, textShownIn } from 'test/sampleFiles';
import { choose, openApp, screen, settle, tap, type } from 'test/user';

async function photograph(phone, receipt = RECEIPT) {
  phone.willPick({ 'receipt.jpg': receipt });
  await tap('Start from a receipt');
  await tap('Camera');
}

describe('starting from a receipt', () => {
  it('gives a saved case in three taps and no typing', async () => {
    const phone = await openApp();

    await photograph(phone);
    await tap('Save');

    expect(await phone.rows('cases')).toMatchObject([
      {
        title: 'Refund from Corner Store',
        company: 'Corner Store',
        amountMinor: 4999,
        incidentDate: '2027-01-04',
      },
    ]);
  });

  it('says which values came from the receipt', async () => {
    await photograph(await openApp());

    expect(screen.getByText(/from your receipt: company, amount and date\./)).toBeOnTheScreen();
  });

  it('leaves alone what the user typed while it was reading', async () => {
    const phone = await openApp();
    const finishReading = phone.holdOcr();
    await photograph(phone);
    await type('Amount', '20');

    finishReading(textShownIn(RECEIPT));
    await settle();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  });

  it('does not put a euro total under the currency that the user chose', async () => {
    const phone = await openApp({}, '/new-case');
    await choose('Currency', /GBP/);

    await photograph(phone);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('keeps the photo as the first evidence, with its text', async () => {
    const phone = await openApp();
    await photograph(phone);

    await tap('Save');

    expect(await phone.rows('evidence')).toMatchObject([
      { kind: 'receipt', ocrState: 'done', ocrText: textShownIn(RECEIPT) },
    ]);
  });

  it('counts the photo as the receipt on the proof checklist', async () => {
    const phone = await openApp();
    await photograph(phone);

    await tap('Save');

    expect(await phone.rows('proofLinks')).toMatchObject([{ item: 'receipt' }]);
  });

  it('reads the photo once, even when Save comes before the reading ends', async () => {
    const phone = await openApp();
    const finishReading = phone.holdOcr();
    await photograph(phone);
    await type('Title', 'Kettle');
    await tap('Save');

    finishReading('TOTAL 49.99');
    await settle();

    expect(await phone.rows('evidence')).toMatchObject([{ ocrText: 'TOTAL 49.99' }]);
    expect(phone.device.recognizer.recognize).toHaveBeenCalledTimes(1);
  });

  it('says so when the photo holds nothing to fill in', async () => {
    await photograph(await openApp(), jpegShowing(''));

    expect(screen.getByText(/filled in no details/)).toBeOnTheScreen();
  });

  it('removes the draft photo when the form is left', async () => {
    const phone = await openApp();
    await photograph(phone);
    expect(phone.device.files.under('cache')).toHaveLength(1);

    await tap('Close');
    await tap('Discard');

    expect(phone.device.files.under('cache')).toEqual([]);
  });
});
