import { hex } from '@scure/base';
import { deriveKeys, deriveOpaqueId } from './syncKeys';

// A change to any expected value here would separate existing devices from their account.
const KEYS = deriveKeys(Uint8Array.from({ length: 32 }, (_, index) => index));

it('derives the bearer token', () => {
  expect(KEYS.token).toBe('d1f8f0185da36a0f930516ca14bed97f62db2a3107c34e05a1d21f79191b9d56');
});

it('derives the encryption key', () => {
  expect(hex.encode(KEYS.encryptionKey)).toBe(
    '63a5b9d26ec01b4b1b718daf3d0b588e8522811d8763e6367a0fcb98a15912cf',
  );
});

it('derives a record id', () => {
  expect(deriveOpaqueId(KEYS.idKey, 'record/dayEntry/2027-03-18')).toBe(
    'X4OvkvO17HDF01upjxwta_qAacyIj0FXMW_1FLdyoIE',
  );
});
