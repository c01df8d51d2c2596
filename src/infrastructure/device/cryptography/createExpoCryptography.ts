import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Cipher, Cryptography } from './Cryptography';

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encryptBytes(plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
      return sealedData.combined();
    },
    async decryptBytes(sealedMessage, additionalData) {
      return aesDecryptAsync(AESSealedData.fromCombined(sealedMessage), key, { additionalData });
    },
  };
}

export function createExpoCryptography(): Cryptography {
  return {
    createUuid: randomUUID,
    // The getRandomBytes of expo-crypto can fall back to Math.random in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    calculateSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
    createCipher,
  };
}
