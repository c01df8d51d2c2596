import { hex } from '@scure/base';
import type { Cryptography } from '../../infrastructure/device/cryptography/Cryptography';

/** Returns the hexadecimal SHA-256 of `content`. */
export async function calculateChecksum(
  cryptography: Cryptography,
  content: string | Uint8Array,
): Promise<string> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return hex.encode(await cryptography.calculateSha256(bytes));
}
