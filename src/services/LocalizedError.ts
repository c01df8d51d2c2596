import type { ParseKeys } from 'i18next';

/** An expected failure. The user sees the translation of `messageKey` with `values` inserted. */
export class LocalizedError extends Error {
  readonly messageKey: ParseKeys;
  readonly values: Record<string, string | number>;

  constructor(messageKey: ParseKeys, values: Record<string, string | number> = {}) {
    super(messageKey);
    this.messageKey = messageKey;
    this.values = values;
  }
}

export function hasMessageKey(error: unknown, messageKey: ParseKeys): boolean {
  return error instanceof LocalizedError && error.messageKey === messageKey;
}
