import { AxiosError, type AxiosResponse } from 'axios';
import { SyncError } from '../domain/sync/SyncError';
import type { SyncPauseReason } from '../domain/sync/SyncStatus';
import { ACCOUNT_ERASED_CODE } from './syncProtocol';

const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

const REASONS_BY_STATUS: Record<number, SyncPauseReason> = {
  401: 'refused',
  403: 'refused',
  408: 'timeout',
  413: 'requestTooLarge',
  429: 'rateLimited',
  507: 'quotaExceeded',
};

function getResponseReason({ status, data }: AxiosResponse): SyncPauseReason {
  if (status === 401 && data?.code === ACCOUNT_ERASED_CODE) {
    return 'erased';
  }
  return REASONS_BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'invalidResponse');
}

/** The result has no `cause`, because an axios error holds the bearer token. */
export function toSyncError({ response, code }: AxiosError): SyncError {
  if (response) {
    return new SyncError(getResponseReason(response));
  }
  return new SyncError(TIMEOUT_CODES.includes(code) ? 'timeout' : 'network');
}
