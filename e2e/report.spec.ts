import { pdfOf, photoOf, poppler, sha256OfFile } from './support/files';
import { expect, test } from './support/test';

const COMPANY = 'Żółć Магазин 東京';
const MARKUP = '<img src="https://example.com/pixel.png">';

test('outside tools agree with the app about a full report', async ({ user }, testInfo) => {
  await user.createsFirstCase({
    Title: 'Broken kettle',
    Company: COMPANY,
    Amount: '49.99',
    Notes: 'Private',
  });
  await user.taps('Add evidence');
  await user.picks(
    'Files',
    await photoOf('receipt.jpg', 'TOTAL 49.99'),
    await photoOf('label.jpg', 'Model K200'),
    await pdfOf('statement.pdf', 'Card statement for January'),
  );
  await user.taps('Add evidence', 'Paste text');
  await user.types({ Text: MARKUP });
  await user.taps('Save');
  await user.logsCall('Dana', 'A full refund', 'No thanks');
  await expect(user.reads('Reading text…')).toHaveCount(0);
  await user.sees('Messages', 'tab').click();
  await user.taps('Write a message', 'Refund request', 'Save', 'Export PDF', 'Generate');
  const pdf = await user.downloads('Share');
  const text = poppler('pdftotext', '-raw', pdf, '-');
  const pages = Number(/Pages:\s+(\d+)/.exec(poppler('pdfinfo', pdf))[1]);

  await test.step('every section is there', () => {
    const sections = [
      'Dispute report',
      '€49.99',
      'Promises',
      'Timeline',
      'Exhibits',
      'Yours faithfully',
      'Exhibit 5',
      'TOTAL 49.99',
      'Card statement for January',
      'How to verify',
    ];
    expect(sections.filter((section) => !text.includes(section))).toEqual([]);
  });

  await test.step('the user’s text prints as it was written', () => {
    expect([COMPANY, MARKUP].filter((written) => !text.includes(written))).toEqual([]);
  });

  await test.step('the private notes are left out', () => {
    expect(text).not.toContain('Private');
  });

  await test.step('the page count is the one on screen', async () => {
    await expect(user.reads(`${pages} pages`)).toBeVisible();
  });

  await test.step('every footer carries the hash of the attachment', () => {
    const attachment = testInfo.outputPath('contents.json');
    poppler('pdfdetach', '-save', '1', '-o', attachment, pdf);
    const stamped = text.split('\f').filter((page) => page.includes(sha256OfFile(attachment)));
    expect(stamped).toHaveLength(pages);
  });
});
