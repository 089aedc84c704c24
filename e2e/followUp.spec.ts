import { expect, test } from './support/test';

test('three calls with a promise each all appear in the follow-up letter', async ({ user }) => {
  await user.createsFirstCase({ Title: 'No internet', Company: 'Fibrenet' });
  await user.logsCall('Ana', 'An engineer', 'No thanks');
  await user.logsCall('Ben', 'A new router', 'No thanks');
  await user.logsCall('Cleo', 'A month free', 'No thanks');

  await user.sees('Messages', 'tab').click();
  await user.taps('Write a message', 'Support follow-up');

  await expect(user.reads(/^Dear Fibrenet/)).toHaveText(
    /Ana, on \d.*An engineer.*Ben, on \d.*A new router.*Cleo, on \d.*A month free/s,
  );
});

test('a reminder fires, and a tap on it opens its case', async ({ user, page }) => {
  await page.clock.install();
  await user.createsFirstCase({ Title: 'No internet' });
  await user.logsCall('Ana', 'An engineer', 'Remind me');
  await expect(user.reads('You will be reminded tomorrow at 09:00.')).toBeVisible();
  await user.taps('Back');

  await page.clock.fastForward('48:00:00');
  await page.getByRole('status').getByText('Ana promised: An engineer').click();

  await expect(user.sees('No internet', 'heading')).toBeVisible();
});
