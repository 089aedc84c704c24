import type { Page } from '@playwright/test';

import { expect, test } from './support/test';
import type { User } from './support/User';

async function enterPasscode(page: Page, user: User) {
  await page.getByRole('textbox', { name: 'Passcode' }).fill('1234');
  await user.taps('Confirm');
}

function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test.beforeEach(async ({ user, page }) => {
  await page.clock.install();
  await user.createsFirstCase({ Title: 'Broken kettle' });
  await user.taps('Back', 'Settings');
  await user.sees(/^Lock the app/, 'switch').click();
  await enterPasscode(page, user);
  await expect(user.sees(/^Lock the app/, 'switch')).toBeChecked();
  await user.taps('Back', /Broken kettle/);
});

test('a launch at a case’s address stays locked when the prompt is cancelled', async ({
  user,
  page,
}) => {
  await page.reload();

  await user.taps('Cancel');

  await expect(page.getByRole('heading')).toHaveText('Claimfolio is locked');
});

test('two minutes away lock the app, and the passcode opens it where it was', async ({
  user,
  page,
}) => {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward('02:00');
  await setVisibility(page, 'visible');
  await expect(user.reads('Claimfolio is locked')).toBeVisible();

  await enterPasscode(page, user);

  await expect(user.sees('Broken kettle', 'heading')).toBeVisible();
});
