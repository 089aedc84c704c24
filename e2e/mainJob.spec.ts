import { photoOf, sha256OfFile } from './support/files';
import { expect, test } from './support/test';

test.beforeEach(async ({ user }) => {
  await user.createsFirstCase({ Title: 'Broken kettle', Amount: '49.99' });
  await user.taps('Add evidence');
  await user.picks('Files', await photoOf('receipt.jpg', 'Corner Store', 'TOTAL 49.99'));
  await user.taps(/receipt\.jpg/);
  await expect(user.sees('Text in the image', 'textbox')).toHaveValue(/TOTAL 49\.99/);
});

test('a case with a read receipt exports a PDF whose hash is the one on screen', async ({
  user,
}) => {
  await user.taps('Back', 'Export PDF', 'Generate');

  const pdf = await user.downloads('Share');

  await expect(user.reads(sha256OfFile(pdf).match(/.{8}/g).join(' '))).toBeVisible();
});

test('the text and the photo are still there after a reload', async ({ user, page }) => {
  await page.reload();

  await expect(user.sees('Text in the image', 'textbox')).toHaveValue(/TOTAL 49\.99/);
  await expect(user.sees('Enlarge image').locator('img')).toHaveJSProperty('naturalWidth', 900);
});
