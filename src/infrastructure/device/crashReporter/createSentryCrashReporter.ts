import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import type { CrashReporter } from './CrashReporter';
import { sanitizeErrorEvent } from './sanitizeErrorEvent';

/** Returns the names under which Sentry's build step uploads the source maps. */
function getReleaseOptions(): { release: string; dist: string } {
  const { android, version } = Constants.expoConfig ?? {};
  // app.config.ts gives both platforms the same application id and build number.
  return {
    release: `${android?.package}@${version}+${android?.versionCode}`,
    dist: String(android?.versionCode),
  };
}

/** Also reports uncaught errors and unhandled rejections. Does nothing when `dsn` is empty. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  if (dsn === '') {
    return { captureError: () => undefined };
  }

  Sentry.init({
    dsn,
    ...getReleaseOptions(),
    // The native SDK bypasses beforeSend, adds an installation id and caches events on disk.
    enableNative: false,
    // The default integrations add breadcrumbs, sessions and the device name.
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    beforeSend: sanitizeErrorEvent,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
