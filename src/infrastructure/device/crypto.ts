import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Crypto } from '@/core/interfaces/System';

// `digest` takes no shared memory. A view proves that without copying a large file.
function unshared(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const { buffer, byteOffset, length } = bytes;
  return buffer instanceof ArrayBuffer ? new Uint8Array(buffer, byteOffset, length) : bytes.slice();
}

export const expoCrypto: Crypto = {
  randomId: () => randomUUID(),

  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, unshared(bytes));
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
