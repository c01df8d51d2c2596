import type { CrashReporter } from '../infrastructure/device/crashReporter/CrashReporter';
import { LocalizedError } from './LocalizedError';

/** The messages of SQLite, Android and iOS for a full disk. */
const STORAGE_FULL = /disk is full|ENOSPC|no space left|out of space|enough space|Code=640/i;

function isStorageFull(error: unknown): boolean {
  // Drizzle wraps the driver's error, and its own message quotes the user's text.
  return (
    error instanceof Error &&
    (error.cause ? isStorageFull(error.cause) : STORAGE_FULL.test(error.message))
  );
}

/** Returns the error to show for any failure, and reports an unexpected one. */
export function toLocalizedError(error: unknown, crashReporter: CrashReporter): LocalizedError {
  if (error instanceof LocalizedError) {
    return error;
  }
  if (isStorageFull(error)) {
    return new LocalizedError('common.errors.storageFull');
  }
  crashReporter.captureError(error);
  return new LocalizedError('common.errors.unexpected');
}
