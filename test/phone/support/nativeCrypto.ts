import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomFillSync, randomUUID } from 'node:crypto';

import { nativeError, nativeModule } from './nativeSide';

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const sealedOf = (bytes) => ({ bytes, combined: async () => new Uint8Array(bytes) });

nativeModule('ExpoCrypto', { getRandomValues: randomFillSync, randomUUID: () => randomUUID().toUpperCase() });

nativeModule('ExpoCryptoAES', {
  EncryptionKey: class {
    static generate = async () => keyOf(randomBytes(32));
    static import = async (text, encoding) => keyOf(Buffer.from(text, encoding));
  },
  SealedData: class {
    static fromCombined(bytes) {
      if (typeof bytes === 'string' || bytes.length < 28) throw nativeError('ERR_INVALID_SEALED_DATA');
      return sealedOf(bytes);
    }
  },
  async encryptAsync(plain, key, { additionalData }) {
    const nonce = randomBytes(12);
    const aes = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(Buffer.from(additionalData, 'base64'));
    return sealedOf(Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]));
  },
  async decryptAsync({ bytes }, key, { additionalData, output }) {
    const aes = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12));
    aes.setAAD(Buffer.from(additionalData, 'base64')).setAuthTag(bytes.subarray(-16));
    const plain = Buffer.concat([aes.update(bytes.subarray(12, -16)), aes.final()]);
    return output === 'base64' ? plain.toString('base64') : new Uint8Array(plain);
  },
});
