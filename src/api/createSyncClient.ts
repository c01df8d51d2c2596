import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { SyncError } from '../domain/sync/SyncError';
import {
  MEDIA_CONTENT_TYPE,
  type EncryptedRecord,
  type PullResponse,
  type PushResponse,
} from './syncProtocol';
import { toSyncError } from './toSyncError';

const REQUEST_TIMEOUT_MS = 15_000;
/** Android applies the timeout to the whole transfer, which can be several megabytes. */
const TRANSFER_TIMEOUT_MS = 180_000;
const CURSOR_AFTER_ALL_RECORDS = '9999-12-31T23:59:59.999Z';

/** Every method rejects with a `SyncError`. */
export interface SyncClient {
  /** A small request with a short timeout. Returns `null` for an unused token. */
  fetchAccountId(): Promise<string | null>;
  pullPage(since: string | null): Promise<PullResponse>;
  pushRecords(records: EncryptedRecord[]): Promise<PushResponse>;
  hasMedia(mediaId: string): Promise<boolean>;
  /** Returns `null` when the server lacks the media. */
  getMedia(mediaId: string): Promise<Uint8Array | null>;
  putMedia(mediaId: string, content: Uint8Array): Promise<void>;
  deleteMedia(mediaId: string): Promise<void>;
  eraseAccount(): Promise<void>;
}

/** A captive portal or a web site at a mistyped address can respond to any request with 200. */
function expectStatus(...statuses: number[]): AxiosRequestConfig {
  return { validateStatus: (status) => statuses.includes(status) };
}

export function createSyncClient(
  serverUrl: string,
  token: string,
  signal?: AbortSignal,
): SyncClient {
  const http = axios.create({
    baseURL: serverUrl,
    headers: { Authorization: `Bearer ${token}` },
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  http.interceptors.response.use(null, (error: AxiosError) => Promise.reject(toSyncError(error)));

  async function requestPage(since: string | null, timeout: number): Promise<PullResponse> {
    const { data } = await http.get<PullResponse | null>('/sync', { params: { since }, timeout });
    if (!Array.isArray(data?.records) || typeof data.nextSince !== 'string') {
      throw new SyncError('invalidResponse');
    }
    return data;
  }

  return {
    async fetchAccountId() {
      return (await requestPage(CURSOR_AFTER_ALL_RECORDS, REQUEST_TIMEOUT_MS)).accountId;
    },

    pullPage: (since) => requestPage(since, TRANSFER_TIMEOUT_MS),

    async pushRecords(records) {
      const options = { timeout: TRANSFER_TIMEOUT_MS };
      const { data } = await http.post<PushResponse | null>('/sync', { records }, options);
      if (typeof data?.accountId !== 'string') {
        throw new SyncError('invalidResponse');
      }
      return data;
    },

    async hasMedia(mediaId) {
      const { status } = await http.head(`/media/${mediaId}`, expectStatus(200, 404));
      return status === 200;
    },

    async getMedia(mediaId) {
      const { status, data } = await http.get<ArrayBuffer>(`/media/${mediaId}`, {
        ...expectStatus(200, 404),
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return status === 200 ? new Uint8Array(data) : null;
    },

    async putMedia(mediaId, content) {
      // axios sends the whole buffer behind a typed array, so the bytes are copied into their own.
      await http.put(`/media/${mediaId}`, new Uint8Array(content).buffer, {
        ...expectStatus(204),
        headers: { 'Content-Type': MEDIA_CONTENT_TYPE },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },

    async deleteMedia(mediaId) {
      await http.delete(`/media/${mediaId}`, expectStatus(204));
    },

    async eraseAccount() {
      await http.delete('/sync', expectStatus(204));
    },
  };
}
