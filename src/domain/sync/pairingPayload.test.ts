import { formatPairingPayload, parsePairingPayload } from './pairingPayload';

const DETAILS = { serverUrl: 'https://example.com/mensio', recoveryCode: 'ABCD-EFGH' };
const PAYLOAD = 'MENSIO-SYNC-1 ABCD-EFGH https://example.com/mensio';

it('formats the recovery code and the address', () => {
  expect(formatPairingPayload(DETAILS)).toBe(PAYLOAD);
});

it('parses the recovery code and the address', () => {
  expect(parsePairingPayload(PAYLOAD)).toEqual(DETAILS);
});

it.each(['', 'https://example.com', 'MENSIO-SYNC-1 ABCD-EFGH', 'three other words'])(
  'ignores the QR code "%s"',
  (text) => {
    expect(parsePairingPayload(text)).toBeNull();
  },
);
