import { act } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { aCase, CASE_ID } from 'test/builders';
import { TestPhone } from 'test/TestPhone';
import { caseUrl, launchOn, leaveFor, openApp, screen, settle, tap, type } from 'test/user';

const WITH_LOCK = { cases: [aCase()], settings: { lockEnabled: true } };

const EVEN_HIDDEN = { includeHiddenElements: true };

function isTransparent(element) {
  if (!element) return false;
  return StyleSheet.flatten(element.props.style)?.opacity === 0 || isTransparent(element.parent);
}

function isLocked() {
  return screen.queryByText('Claimfolio is locked') !== null;
}

/** Launches the app, and cancels the prompt that it shows. */
async function launchLocked(url = '/') {
  const phone = await TestPhone.create(WITH_LOCK);
  phone.device.security.authenticate.mockResolvedValueOnce(false);
  await launchOn(phone, url);
  return phone;
}

/** Unlocks at launch, and will cancel the next prompt. */
async function launchUnlocked(url = '/') {
  const phone = await openApp(WITH_LOCK, url);
  phone.device.security.authenticate.mockResolvedValueOnce(false);
  return phone;
}

describe('the lock', () => {
  it.each([
    [59_000, false],
    [60_000, true],
    [-1000, true],
  ])('after an absence of %i ms is locked: %s', async (absence, locked) => {
    const phone = await launchUnlocked();

    await leaveFor(phone, absence);

    expect(isLocked()).toBe(locked);
  });

  it('never asks while it is off', async () => {
    const phone = await openApp();

    await leaveFor(phone, 3_600_000);

    expect(phone.device.security.authenticate).not.toHaveBeenCalled();
  });

  it('stays locked after a cancelled prompt and a short absence', async () => {
    const phone = await launchLocked();

    await leaveFor(phone, 5000);

    expect(isLocked()).toBe(true);
  });

  it('is not got past by a deep link', async () => {
    await launchLocked(caseUrl());

    expect(screen.queryByText('Broken kettle')).toBeNull();
  });

  it('holds a notification tap until it is unlocked', async () => {
    const phone = await launchLocked();
    await act(async () => phone.device.notifications.tap(CASE_ID));
    await settle();
    expect(screen).toHavePathname('/');

    await tap('Unlock');

    expect(screen.getByRole('heading', { name: 'Broken kettle' })).toBeOnTheScreen();
  });

  it('leaves nothing under it to be seen', async () => {
    await launchLocked();

    expect(isTransparent(screen.getByText('Broken kettle', EVEN_HIDDEN))).toBe(true);
  });

  it('leaves nothing under it for a keyboard to press', async () => {
    await launchLocked('/settings');

    expect(screen.getByText('Export backup', EVEN_HIDDEN)).toBeDisabled();
  });

  it('covers the app as soon as it is left', async () => {
    const phone = await launchUnlocked();

    await act(async () => phone.device.system.moveTo('background'));

    expect(isTransparent(screen.getByText('Broken kettle', EVEN_HIDDEN))).toBe(true);
  });

  it('shows one prompt at a time', async () => {
    const { authenticate } = (await launchLocked()).device.security;
    authenticate.mockClear().mockReturnValue(new Promise(() => {}));

    await tap('Unlock');
    await tap('Unlock');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  it('keeps a draft that it covered', async () => {
    const phone = await launchUnlocked('/new-case');
    await type('Title', 'Half a thought');
    await leaveFor(phone, 120_000);

    await tap('Unlock');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
  });

  it('hides a sheet that was open', async () => {
    const phone = await launchUnlocked(caseUrl());
    await tap('More actions');

    await leaveFor(phone, 120_000);

    expect(screen.queryByText('Broken kettle')).toBeNull();
  });

  it('closes a date picker', async () => {
    const phone = await launchUnlocked('/new-case');
    await tap(/^Deadline/);

    await leaveFor(phone, 120_000);

    expect(screen.queryByLabelText('Type a date', EVEN_HIDDEN)).toBeNull();
  });

  it('opens and says why when the phone has lost its passcode', async () => {
    const phone = await TestPhone.create(WITH_LOCK);
    phone.device.security.method = 'none';

    await launchOn(phone);

    expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
  });
});

describe('the lock’s switch', () => {
  const flip = () => tap(/^Lock the app/, 'switch');

  it('hides the app in the switcher once it is on', async () => {
    const phone = await openApp({}, '/settings');

    await flip();

    expect(phone.device.security.isHiddenInAppSwitcher).toBe(true);
  });

  it('stays on when authentication fails', async () => {
    await launchUnlocked('/settings');

    await flip();

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('cannot be turned on without a passcode', async () => {
    const phone = await openApp({}, '/settings');
    phone.device.security.method = 'none';

    await flip();

    expect(screen.getByText(/Set a passcode for this phone first/)).toBeOnTheScreen();
  });
});
