import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppShell } from '@/shell/AppShell';

import { aCase, CASE_ID } from './builders';
import { TestPhone, type PhoneSetup } from './TestPhone';

type Name = string | RegExp;

export const PHONE = { width: 390, height: 844 };
export const TABLET_ON_ITS_SIDE = { width: 1180, height: 820 };

/** Lets the app finish whatever it has started. */
export async function settle(): Promise<void> {
  // Each pass lets one round of reads, renders and navigation happen.
  for (let pass = 0; pass < 6; pass += 1) await act(() => jest.advanceTimersByTimeAsync(60));
}

export async function turnTo(size: { width: number; height: number }): Promise<void> {
  await act(async () => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
  await settle();
}

/** Starts the app, with its real routes, on a phone that has been set up. */
export async function launchOn(phone: TestPhone, url = '/'): Promise<void> {
  Dimensions.set({ window: { ...PHONE, scale: 2, fontScale: 1 } });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppShell device={phone.device}>{children}</AppShell>,
  });
  await settle();
}

export async function openApp(setup: PhoneSetup = {}, url = '/'): Promise<TestPhone> {
  const phone = await TestPhone.create(setup);
  await launchOn(phone, url);
  return phone;
}

export function caseUrl(screenOfCase = ''): string {
  return `/case/${CASE_ID}/${screenOfCase}`;
}

/** Opens a screen of `aCase()`, unless the setup gives that case otherwise. */
export function openCaseAt(screenOfCase: string, setup: PhoneSetup = {}): Promise<TestPhone> {
  return openApp({ cases: [aCase()], ...setup }, caseUrl(screenOfCase));
}

export async function tap(name: Name, role = 'button'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await settle();
}

export async function choose(field: string, choice: Name): Promise<void> {
  await tap(new RegExp(`^${field}:`));
  await tap(choice, 'radio');
}

export async function pickDay(field: string, day: string): Promise<void> {
  await tap(new RegExp(`^${field}:`));
  await type('Type a date', day);
  await tap('OK');
}

export async function leaveFor(phone: TestPhone, milliseconds: number): Promise<void> {
  await act(async () => phone.device.system.moveTo('background'));
  jest.setSystemTime(Date.now() + milliseconds);
  await act(async () => phone.device.system.moveTo('foreground'));
  await settle();
}

/** The app stays open until this time. */
export async function waitUntil(time: Date): Promise<void> {
  jest.setSystemTime(time);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
}

export { screen };
