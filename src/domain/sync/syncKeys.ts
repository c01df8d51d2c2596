import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, hex, utf8 } from '@scure/base';

export const SYNC_KEY_BYTE_COUNT = 32;

interface DerivedKeys {
  token: string;
  encryptionKey: Uint8Array;
  idKey: Uint8Array;
}

function deriveKey(syncKey: Uint8Array, purpose: string): Uint8Array {
  const info = utf8.decode(`mensio/sync/v1/${purpose}`);
  return hkdf(sha256, syncKey, undefined, info, SYNC_KEY_BYTE_COUNT);
}

export function deriveKeys(syncKey: Uint8Array): DerivedKeys {
  return {
    token: hex.encode(deriveKey(syncKey, 'token')),
    encryptionKey: deriveKey(syncKey, 'encryption'),
    idKey: deriveKey(syncKey, 'id'),
  };
}

/** Returns an id that is the same on every device and reveals nothing of `name` to the server. */
export function deriveOpaqueId(idKey: Uint8Array, name: string): string {
  return base64urlnopad.encode(hmac(sha256, idKey, utf8.decode(name)));
}
