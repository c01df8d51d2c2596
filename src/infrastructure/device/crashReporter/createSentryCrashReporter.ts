import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import type { CrashReporter } from './CrashReporter';
import { sanitizeErrorEvent } from './sanitizeErrorEvent';

/** Also reports uncaught errors and unhandled rejections. Does nothing when `dsn` is empty. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  if (dsn === '') {
    return { captureError: () => undefined };
  }

  Sentry.init({
    dsn,
    release: `mensio@${Constants.expoConfig?.version}`,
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
