import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { concatBytes } from '@noble/hashes/utils.js';
import type {
  Cipher,
  Cryptography,
} from '../../../src/infrastructure/device/cryptography/Cryptography';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

async function createCipher(key: Uint8Array): Promise<Cipher> {
  return {
    async encryptBytes(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(additionalData);
      return concatBytes(nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },
    async decryptBytes(sealedMessage, additionalData) {
      const decipher = createDecipheriv(ALGORITHM, key, sealedMessage.subarray(0, NONCE_BYTE_COUNT))
        .setAAD(additionalData)
        .setAuthTag(sealedMessage.subarray(-TAG_BYTE_COUNT));
      const ciphertext = sealedMessage.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      return concatBytes(decipher.update(ciphertext), decipher.final());
    },
  };
}

export function createNodeCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    calculateSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
    createCipher,
  };
}
