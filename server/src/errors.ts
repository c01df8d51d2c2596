import { ACCOUNT_ERASED_CODE } from '../../src/api/syncProtocol';

/** An expected failure whose status, code and message go to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class InvalidRequestError extends HttpError {
  constructor(message: string) {
    super(400, 'INVALID_REQUEST', message);
  }
}

export class InvalidTokenError extends HttpError {
  constructor() {
    super(401, 'INVALID_TOKEN', 'Authorization must be "Bearer" and 64 hexadecimal characters');
  }
}

export class AccountErasedError extends HttpError {
  constructor() {
    super(401, ACCOUNT_ERASED_CODE, 'The token is revoked because its account was erased');
  }
}

export class QuotaExceededError extends HttpError {
  constructor(quotaBytes: number) {
    super(507, 'QUOTA_EXCEEDED', `The write exceeds the account quota of ${quotaBytes} bytes`);
  }
}
