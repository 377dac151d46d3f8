import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cipher, CipherKey } from '@/src/infrastructure/device/storage';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

async function importKey(hex: string): Promise<CipherKey> {
  const key = Buffer.from(hex, 'hex');
  if (key.length !== KEY_BYTES) throw new Error('Invalid AES key size');

  const open = (sealed: Uint8Array, associatedData: Uint8Array) => {
    const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
    aes.setAAD(associatedData).setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([aes.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), aes.final()]);
  };

  return {
    async seal(plain, associatedData) {
      const nonce = randomBytes(NONCE_BYTES);
      const aes = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
      return new Uint8Array(Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]));
    },
    open: async (sealed, associatedData) => new Uint8Array(open(sealed, associatedData)),
    openAsBase64: async (sealed, associatedData) => open(sealed, associatedData).toString('base64'),
  };
}

/** Stands in for expo-crypto, which has no AES outside a phone or a browser. */
export const createCipher = (): Cipher => ({
  generateKey: async () => randomBytes(KEY_BYTES).toString('hex'),
  importKey,
  randomBytes: async (count) => new Uint8Array(randomBytes(count)),
  randomId: () => randomUUID(),
});
