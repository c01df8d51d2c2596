import { aesDecryptAsync } from 'expo-crypto';
import { createExpoCryptography } from './createExpoCryptography';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: jest.fn() },
}));

it.each([0, 16])('returns only the plaintext when %i zero bytes follow it', async (zeroCount) => {
  const plaintext = [1, 2, 0];
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(...plaintext, ...Array(zeroCount).fill(0)));
  const cipher = await createExpoCryptography().createCipher(new Uint8Array(32));

  const bytes = await cipher.decryptBytes(new Uint8Array(12 + 3 + 16), new Uint8Array(0));

  expect([...bytes]).toEqual(plaintext);
});
