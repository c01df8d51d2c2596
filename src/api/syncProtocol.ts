// The only module that the app and the server share. docs/sync.md describes the protocol.

export const MAX_PAGE_RECORD_COUNT = 500;
export const MAX_BODY_BYTES = 8 * 1024 * 1024;

/** An upper bound on the JSON around one payload, including its share of the page's own fields. */
const RECORD_ENVELOPE_BYTES = 256;

/** A page whose payloads total at most this length fits in `MAX_BODY_BYTES`. */
export const MAX_PAGE_PAYLOAD_BYTES =
  MAX_BODY_BYTES - MAX_PAGE_RECORD_COUNT * RECORD_ENVELOPE_BYTES;

export const MEDIA_CONTENT_TYPE = 'application/octet-stream';

/** The `code` of the 401 response to a token whose account was erased. */
export const ACCOUNT_ERASED_CODE = 'ACCOUNT_ERASED';

export interface EncryptedRecord {
  id: string;
  /** ISO 8601 time of the edit, by the device's clock. */
  updatedAt: string;
  /** Base64 ciphertext. */
  payload: string;
}

export interface PushRequest {
  records: EncryptedRecord[];
}

export interface PushResponse {
  accountId: string;
}

export interface PullResponse {
  records: EncryptedRecord[];
  /** The `since` parameter of the next request. */
  nextSince: string;
  hasNextPage: boolean;
  /** `null` until the token's first write creates the account. */
  accountId: string | null;
}

export interface ErrorResponse {
  code: string;
  message: string;
}
