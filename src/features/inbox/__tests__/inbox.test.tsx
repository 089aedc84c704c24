import { act } from '@testing-library/react-native';

import { aCase, CASE_ID } from 'test/builders';
import { RECEIPT } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';
import { launchOn, leaveFor, openApp, screen, settle, tap, type } from 'test/user';

function share(phone, texts = []) {
  const files = [phone.device.files.outside('shot.jpg', RECEIPT)];
  phone.device.inbox.take.mockResolvedValueOnce({ files, texts });
}

async function shareIntoOpenApp(texts = [], url = '/') {
  const phone = await openApp({ cases: [aCase()] }, url);
  share(phone, texts);
  await leaveFor(phone, 1000);
  return phone;
}

describe('sharing into the app', () => {
  it('puts files and text into the chosen case', async () => {
    const phone = await shareIntoOpenApp(['https://shop.example/order/1']);

    await tap(/Broken kettle/);

    expect(await phone.rows('evidence')).toMatchObject([
      { caseId: CASE_ID, fileName: 'shot.jpg' },
      { caseId: CASE_ID, text: 'https://shop.example/order/1' },
    ]);
  });

  it('can start a new case', async () => {
    await shareIntoOpenApp();
    await tap('Start a new case');
    await type('Title', 'Wrong size');

    await tap('Save');

    expect(screen.getByRole('button', { name: /shot.jpg/ })).toBeOnTheScreen();
  });

  it('can fill in the new case from a shared receipt', async () => {
    await shareIntoOpenApp();
    await tap('Start a new case');

    await tap('Fill in from it');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('49.99');
  });

  it('leaves only the list behind the new case', async () => {
    await shareIntoOpenApp();
    await tap('Start a new case');
    await type('Title', 'Wrong size');
    await tap('Save');

    await tap('Back');

    expect(screen.getByRole('heading', { name: 'Cases' })).toBeOnTheScreen();
  });

  it('notices a share that arrives while the app is in view', async () => {
    const phone = await openApp();
    share(phone);

    await act(async () => phone.device.inbox.onShare.mock.lastCall[0]());
    await settle();

    expect(screen.getByText('Choose a case for 1 file.')).toBeOnTheScreen();
  });

  it('waits for the lock', async () => {
    const phone = await TestPhone.create({ settings: { lockEnabled: true } });
    phone.device.security.authenticate.mockResolvedValueOnce(false);
    share(phone);
    await launchOn(phone);
    expect(screen).toHavePathname('/');

    await tap('Unlock');

    expect(screen.getByText('Add to a case')).toBeOnTheScreen();
  });

  it('keeps a draft that was open underneath', async () => {
    const phone = await openApp({}, '/new-case');
    await type('Title', 'Half a thought');
    share(phone);
    await leaveFor(phone, 1000);

    await tap('Close');
    await tap('Leave');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
  });

  it('forgets a share that the user walked away from', async () => {
    const phone = await shareIntoOpenApp();
    await tap('Close');
    await tap('Leave');

    share(phone);
    await leaveFor(phone, 1000);

    expect(screen.getByText('Choose a case for 1 file.')).toBeOnTheScreen();
  });
});
