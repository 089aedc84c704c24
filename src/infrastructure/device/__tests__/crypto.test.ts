import { assert, asyncProperty, uint8Array } from 'fast-check';

import { sha256Of } from 'test/builders';

import { expoCrypto } from '../crypto';

jest.mock('expo-crypto', () => {
  const { subtle } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, data) => subtle.digest(algorithm, data),
  };
});

describe('hashing on the phone', () => {
  it('gives the hash that a computer gives', async () => {
    await assert(
      asyncProperty(uint8Array(), async (bytes) => {
        expect(await expoCrypto.sha256(bytes)).toBe(sha256Of(bytes));
      }),
    );
  });

  it('hashes a view without the rest of its buffer', async () => {
    const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

    expect(await expoCrypto.sha256(view)).toBe(sha256Of(Uint8Array.of(2, 3)));
  });
});
