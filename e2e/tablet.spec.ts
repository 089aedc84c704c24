import { expect, test } from './support/test';

test.use({ viewport: { width: 1180, height: 820 } });

test.beforeEach(async ({ user, page }) => {
  await page.goto('/?sample');
  await user.taps(/Charged after cancelling/);
});

test('the open case stands to the right of the list', async ({ user }) => {
  const row = await user.sees(/Streaming trial/).boundingBox();
  const title = await user.sees('Charged after cancelling', 'heading').boundingBox();

  expect(title.x).toBeGreaterThan(row.x + row.width);
});

test('a draft survives turning the tablet upright', async ({ user, page }) => {
  await user.taps('More actions', 'Edit');
  await user.types({ Notes: 'Half a thought' });

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(user.sees(/Streaming trial/)).toBeHidden();
  await expect(user.sees('Notes', 'textbox')).toHaveValue('Half a thought');
});
