import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { SYNC_KEY_BYTE_COUNT } from './syncKeys';

/** The key and its checksum at five bits a character, without separators. */
const RECOVERY_CODE_LENGTH = 56;

const CHECKSUM_BYTE_COUNT = 3;
const SEPARATORS = /[^\p{L}\p{N}]/gu;

/** Crockford's Base32 itself reads O as 0, and I and L as 1. All keys but U are Cyrillic. */
const LOOK_ALIKE_CHARACTERS: Record<string, string> = {
  U: 'V',
  А: 'A',
  В: 'B',
  Е: 'E',
  З: '3',
  І: '1',
  К: 'K',
  М: 'M',
  Н: 'H',
  О: '0',
  Р: 'P',
  С: 'C',
  Т: 'T',
  У: 'Y',
  Х: 'X',
};

/** The text for each code is `sync.recoveryCodeErrors.<errorCode>`. */
type RecoveryCodeResult =
  { syncKey: Uint8Array } | { errorCode: 'required' | 'tooShort' | 'tooLong' | 'typo' };

/** Returns 14 groups of four characters, separated by hyphens. */
export function formatRecoveryCode(syncKey: Uint8Array): string {
  const checksum = sha256(syncKey).subarray(0, CHECKSUM_BYTE_COUNT);
  return base32crockford.encode(concatBytes(syncKey, checksum)).replace(/.{4}(?!$)/g, '$&-');
}

export function parseRecoveryCode(text: string): RecoveryCodeResult {
  const code = [...text.normalize('NFKC').toUpperCase().replace(SEPARATORS, '')]
    .map((character) => LOOK_ALIKE_CHARACTERS[character] ?? character)
    .join('');
  if (code === '') {
    return { errorCode: 'required' };
  }
  if (code.length !== RECOVERY_CODE_LENGTH) {
    return { errorCode: code.length < RECOVERY_CODE_LENGTH ? 'tooShort' : 'tooLong' };
  }
  if (/[^0-9A-Z]/.test(code)) {
    return { errorCode: 'typo' };
  }
  const bytes = base32crockford.decode(code);
  const syncKey = bytes.slice(0, SYNC_KEY_BYTE_COUNT);
  const hash = sha256(syncKey);
  const isValid = bytes.slice(SYNC_KEY_BYTE_COUNT).every((byte, index) => byte === hash[index]);
  return isValid ? { syncKey } : { errorCode: 'typo' };
}
