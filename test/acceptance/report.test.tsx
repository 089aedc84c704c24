import { aCase, aMessage, aPromise, sha256Of } from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';
import { caseUrl, launchOn, screen, tap } from 'test/user';

describe('Acceptance 7: PDF export', () => {
  async function exportCase() {
    const phone = await TestPhone.create({
      cases: [aCase()],
      promises: [aPromise()],
      messages: [aMessage()],
    });
    for (const ocrText of ['TOTAL 49.99', 'Model K-200']) {
      await phone.storeFile(jpegShowing(ocrText), { ocrText, ocrState: 'done' });
    }
    await launchOn(phone, caseUrl('timeline'));
    await tap('Export PDF');
    await tap('Generate');
    return phone;
  }

  it('prints every section', async () => {
    const printed = (await exportCase()).device.printer.printed.join();

    const sections = [
      'Broken kettle',
      '€49.99',
      'Promises',
      'Timeline',
      'Exhibit 1',
      'Exhibit 2',
      'TOTAL 49.99',
      'Please refund my payment.',
      'How to verify',
    ];
    expect(sections.filter((section) => !printed.includes(section))).toEqual([]);
  });

  it('opens the PDF in the system’s viewer', async () => {
    const phone = await exportCase();

    await tap('Open');

    expect(phone.device.sharing.viewPdf).toHaveBeenCalledWith(
      expect.stringMatching(/Corner-Store-2027-01-07\.pdf$/),
    );
  });

  it('shows the hash that a computer finds for the shared file', async () => {
    const phone = await exportCase();

    await tap('Share');

    const inGroups = sha256Of(await phone.lastSharedFile())
      .match(/.{8}/g)
      .join(' ');
    expect(screen.getByText(inGroups)).toBeOnTheScreen();
  });

  it('logs the export', async () => {
    await exportCase();

    await tap('Done');

    expect(screen.getByText(/^PDF exported/)).toBeOnTheScreen();
  });
});
