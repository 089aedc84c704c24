import { LOCALES } from 'test/fakes/FakeSystem';
import { openApp, screen, tap, type } from 'test/user';

describe('settings', () => {
  it('start with the phone’s currency and region', async () => {
    await openApp({ locale: LOCALES.uk }, '/settings');

    expect(screen.getAllByText(/^(GBP|United Kingdom)$/)).toHaveLength(2);
  });

  it('give a new case the default currency', async () => {
    await openApp({}, '/settings');
    await tap(/^Default currency/);
    await tap(/USD/, 'radio');
    await tap('Back');

    await tap('Create your first case');

    expect(screen.getByRole('button', { name: 'Currency: USD' })).toBeOnTheScreen();
  });

  it('question an e-mail address that cannot be one', async () => {
    await openApp({}, '/settings/details');
    await type('E-mail', 'alex at example');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/name@example.com/);
  });

  it('show the version in About', async () => {
    await openApp({}, '/settings/about');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });
});
