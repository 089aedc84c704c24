import { getPendingResultAsync } from 'expo-image-picker';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import { copyAsync, provided } from '../../__tests__/support/legacyFileSystem';
import { emptyFolder, putFile, runOn, textAt } from '../../__tests__/support/phone';
import { uriOf } from '../../files/appFolders';
import { phoneSystem } from '../../system';
import { phoneInbox } from '../inbox';

jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../__tests__/support/legacyFileSystem'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.claimfolio.app' } } }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(async () => null) }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const APP_GROUP = 'file:///mock/group/Library/Caches/expo-sharing';

function share(...payloads) {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
}

function fromAndroidApp(uri, text, shareType = 'file') {
  provided.set(uri, text);
  return { shareType, value: uri };
}

function fromExtension(name, text) {
  return { shareType: 'file', value: putFile(`${APP_GROUP}/1/${name}`, text) };
}

async function takeContents() {
  const { files } = await phoneInbox.take();
  return files.map(({ uri }) => textAt(uri));
}

beforeEach(() => {
  share();
  jest.spyOn(phoneSystem, 'logFault').mockImplementation(() => {});
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    share();
    emptyFolder(APP_GROUP);
  });
});

describe('the inbox on iOS', () => {
  beforeEach(() => runOn('ios'));

  it('hands over words and links as text', async () => {
    share(
      { shareType: 'text', value: 'Refunded' },
      { shareType: 'url', value: 'https://shop.example/7' },
    );

    expect(await phoneInbox.take()).toEqual({
      files: [],
      texts: ['Refunded', 'https://shop.example/7'],
    });
  });

  it("keeps a file after the extension's copy is cleared", async () => {
    share(fromExtension('Invoice.pdf', '%PDF'));

    expect(await takeContents()).toEqual(['%PDF']);
  });

  it('leaves nothing in the app group', async () => {
    const payload = fromExtension('Invoice.pdf', '%PDF');
    share(payload);

    await phoneInbox.take();

    expect(textAt(payload.value)).toBeNull();
  });

  it('spares a share that the extension is still writing', async () => {
    const { value } = fromExtension('Invoice.pdf', '%PDF');

    await phoneInbox.take();

    expect(textAt(value)).toBe('%PDF');
  });

  it('hands a share over once when asked twice at the same time', async () => {
    share(fromExtension('Invoice.pdf', '%PDF'));

    expect(await Promise.all([takeContents(), takeContents()])).toEqual([['%PDF'], []]);
  });

  it.each([
    ['Invoice%20%2312.pdf', 'Invoice #12.pdf'],
    ['0B6E7F4A-51C2-4D0E-9A53-7C1D2E3F4A5B.png', null],
    ['1000012345', null],
  ])('names a file at %s %p', async (lastPart, name) => {
    share(fromExtension(lastPart, '%PDF'));

    expect(await phoneInbox.take()).toMatchObject({ files: [{ name }] });
  });
});

describe('the inbox on Android', () => {
  beforeEach(() => runOn('android'));

  it("copies another app's file", async () => {
    share(fromAndroidApp('content://mail/1', '%PDF'));

    expect(await takeContents()).toEqual(['%PDF']);
  });

  it("does not take a text file's address for its words", async () => {
    share(fromAndroidApp('content://mail/2', 'Dear customer', 'text'));

    expect(await phoneInbox.take()).toMatchObject({ files: [{ sizeBytes: 13 }], texts: [] });
  });

  it('keeps the other files when one cannot be read', async () => {
    share(
      { shareType: 'image', value: 'content://mail/gone' },
      fromAndroidApp('content://mail/1', '%PDF'),
    );

    expect(await takeContents()).toEqual([null, '%PDF']);
  });

  it('hands over no part of a file whose copy broke off', async () => {
    share(fromAndroidApp('content://mail/1', '%PDF'));
    copyAsync.mockImplementationOnce(async ({ to }) => {
      putFile(to, '%P');
      throw new Error('Broken pipe');
    });

    expect(await takeContents()).toEqual([null]);
  });

  it("does not open a path to the app's own database", async () => {
    share({ shareType: 'image', value: putFile(uriOf('documents/SQLite/claimfolio.db'), 'cases') });

    expect(await takeContents()).toEqual([null]);
  });

  it.each([
    'com.claimfolio.app.FileSystemFileProvider',
    '0@com.claimfolio.app.SharingFileProvider',
    'com%2Eclaimfolio%2Eapp.FileSystemFileProvider',
  ])("does not open the app's own provider, named as %s", async (provider) => {
    share(fromAndroidApp(`content://${provider}/expo_files/SQLite/claimfolio.db`, 'cases'));

    expect(await takeContents()).toEqual([null]);
  });

  it('recovers a photo that was taken while the app was killed', async () => {
    const uri = putFile(uriOf('cache/ImagePicker/9F2C.jpeg'), 'photo');
    jest
      .mocked(getPendingResultAsync)
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });

    expect(await takeContents()).toEqual(['photo']);
  });

  it('keeps a share for the next call when that photo cannot be recovered', async () => {
    share(fromAndroidApp('content://mail/1', '%PDF'));
    jest
      .mocked(getPendingResultAsync)
      .mockResolvedValueOnce({ code: 'ERR', message: 'Unreadable' });
    await Promise.allSettled([phoneInbox.take()]);

    expect(await takeContents()).toEqual(['%PDF']);
  });
});

describe('a link that arrives while the app is in view', () => {
  it.each([
    ['claimfolio://expo-sharing', 1],
    ['claimfolio://settings', 0],
  ])('%s counts as %i shares', (url, shares) => {
    const listen = jest.spyOn(Linking, 'addEventListener');
    const onShare = jest.fn();
    phoneInbox.onShare(onShare);

    listen.mock.lastCall[1]({ url });

    expect(onShare).toHaveBeenCalledTimes(shares);
  });
});
