import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher } from '../storage';

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),

  async importKey(hex) {
    const key = await AESEncryptionKey.import(hex, 'hex');
    return {
      seal: async (plain, additionalData) => (await aesEncryptAsync(plain, key, { additionalData })).combined(),
      open: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData, output: 'bytes' }),
      openAsBase64: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData, output: 'base64' }),
    };
  },

  randomBytes: getRandomBytesAsync,
  randomId: () => randomUUID().toLowerCase(),
};
