/** AES-256-GCM. A sealed message is the 12-byte nonce, the ciphertext, then the 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealedMessage` or `additionalData` fails authentication. */
  decryptBytes(sealedMessage: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  calculateSha256(bytes: Uint8Array): Promise<Uint8Array>;
  createCipher(key: Uint8Array): Promise<Cipher>;
}
