// Not a URL, so that a camera app does not offer to open the key in a browser.
const PAYLOAD_PREFIX = 'MENSIO-SYNC-1';

/** What another device needs in order to join. */
export interface PairingDetails {
  serverUrl: string;
  recoveryCode: string;
}

/** Returns the text of the pairing QR code. */
export function formatPairingPayload({ serverUrl, recoveryCode }: PairingDetails): string {
  return [PAYLOAD_PREFIX, recoveryCode, serverUrl].join(' ');
}

/** Returns `null` for any other QR code. Joining validates the two values. */
export function parsePairingPayload(text: string): PairingDetails | null {
  const [prefix, recoveryCode, serverUrl] = text.trim().split(' ');
  return prefix === PAYLOAD_PREFIX && recoveryCode && serverUrl
    ? { serverUrl, recoveryCode }
    : null;
}
