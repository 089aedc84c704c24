import { RECEIPT } from 'test/sampleFiles';
import { openCaseAt, screen, tap } from 'test/user';

describe('Acceptance 4: OCR on a receipt', () => {
  async function addReceiptTo(phone) {
    phone.willPick({ 'receipt.jpg': RECEIPT });
    await tap('Add evidence');
    await tap('Photo library');
  }

  it('shows a spinner on the tile while the text is read', async () => {
    const phone = await openCaseAt('');
    phone.holdOcr();

    await addReceiptTo(phone);

    expect(screen.getByRole('progressbar', { name: 'Reading text' })).toBeOnTheScreen();
  });

  it('then shows text that holds the total', async () => {
    await addReceiptTo(await openCaseAt(''));

    await tap(/receipt.jpg/);

    expect(screen.getByLabelText('Text in the image')).toHaveDisplayValue(/TOTAL €49.99/);
  });

  it('logs that evidence was added', async () => {
    await addReceiptTo(await openCaseAt(''));

    await tap('Timeline', 'tab');

    expect(screen.getByText('Evidence added: receipt.jpg')).toBeOnTheScreen();
  });
});
