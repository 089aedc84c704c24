import { photoOf, sha256OfFile } from './support/files';
import { expect, test } from './support/test';

test('a backup brings back a deleted case, with its photo byte for byte', async ({ user }) => {
  const photo = await photoOf('receipt.jpg', 'TOTAL 49.99');
  await user.createsFirstCase({ Title: 'Broken kettle' });
  await user.taps('Add evidence');
  await user.picks('Files', photo);
  await expect(user.sees(/receipt\.jpg/)).toBeVisible();
  await user.taps('Back', 'Settings', /^Export backup/);
  const backup = await user.downloads('Save to a folder');
  await user.taps('Back', /Broken kettle/, 'More actions', 'Delete', 'Delete');
  await expect(user.reads('No cases yet')).toBeVisible();

  await user.taps('Settings');
  await user.picks(/^Import backup/, backup);
  await user.taps('Replace', 'Replace everything');
  await expect(user.reads('Backup imported, with 1 case.')).toBeVisible();

  await user.taps('Back', /Broken kettle/, /receipt\.jpg/, 'Share');
  const hashBefore = sha256OfFile(photo);
  expect(sha256OfFile(await user.downloads('Share original'))).toBe(hashBefore);
});
