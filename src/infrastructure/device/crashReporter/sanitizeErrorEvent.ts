import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE_NAME =
  Platform.OS === 'android' ? 'app:///index.android.bundle' : 'app:///main.jsbundle';
const ERROR_CLASS_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/**
 * Keeps only positions in the bundle, which the source map resolves to names. Sentry parses the
 * lines of a multi-line message as frames, so `function` and `filename` can hold user data.
 */
function sanitizeStackFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map(({ lineno, colno }) => ({ filename: BUNDLE_FILE_NAME, lineno, colno, in_app: true }));
}

function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_NAME_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: sanitizeStackFrames(stacktrace?.frames ?? []) },
  };
}

/** Rebuilds `event` from an allowlist, so a field added by a later SDK version is not sent. */
export function sanitizeErrorEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
    debug_meta: {
      images: event.debug_meta?.images?.map((image) => ({
        type: 'sourcemap',
        code_file: BUNDLE_FILE_NAME,
        debug_id: image.debug_id,
      })),
    },
  };
}
