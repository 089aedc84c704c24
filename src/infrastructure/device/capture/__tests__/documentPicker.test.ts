import { getDocumentAsync } from 'expo-document-picker';

import { putFile, textAt } from '../../__tests__/support/phone';
import { pickAnyFile, pickDocuments } from '../documentPicker';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

function answerWith(asset) {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
}

describe('the file picker', () => {
  it("leaves the user's own file where it is on Android", async () => {
    answerWith({ uri: 'content://downloads/document/7', name: 'Invoice.pdf' });

    expect(await pickDocuments()).toEqual([
      {
        uri: 'content://downloads/document/7',
        name: 'Invoice.pdf',
        sizeBytes: null,
        takenOn: null,
      },
    ]);
  });

  it('takes over the copy that iOS makes', async () => {
    const uri = putFile('file:///mock/tmp/Inbox/Invoice%20%2312.pdf', '%PDF');
    answerWith({ uri, name: 'Invoice #12.pdf', size: 4 });

    const [file] = await pickDocuments();

    expect([textAt(uri), textAt(file.uri)]).toEqual([null, '%PDF']);
  });

  it.each([
    ['evidence', pickDocuments, { type: ['application/pdf', 'image/*'], multiple: true }],
    ['a backup', pickAnyFile, { type: '*/*' }],
  ])('asks for %s without a copy in the cache', async (_, pick, options) => {
    await pick();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ ...options, copyToCacheDirectory: false });
  });

  it('gives nothing when the user backs out', async () => {
    expect(await pickAnyFile()).toBeNull();
  });
});
