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

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encryptBytes(plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
      return sealedData.combined();
    },
    async decryptBytes(sealedMessage, additionalData) {
      const sealedData = AESSealedData.fromCombined(sealedMessage);
      const output = await aesDecryptAsync(sealedData, key, { additionalData });
      // Android returns its whole output buffer, which older versions size to include the tag.
      return output.subarray(0, sealedMessage.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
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
