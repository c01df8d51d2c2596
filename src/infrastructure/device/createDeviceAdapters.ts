import Constants from 'expo-constants';
import type { DeviceAdapters } from './DeviceAdapters';
import { ExpoCameraPreview } from './camera/ExpoCameraPreview';
import { createSentryCrashReporter } from './crashReporter/createSentryCrashReporter';
import { createExpoCryptography } from './cryptography/createExpoCryptography';
import { createNativeDateTimePicker } from './dateTimePicker/createNativeDateTimePicker';
import { createExpoFilePicker } from './filePicker/createExpoFilePicker';
import { createExpoFileStorage } from './fileStorage/createExpoFileStorage';
import { createExpoHaptics } from './haptics/createExpoHaptics';
import { createExpoImageProcessor } from './imageProcessor/createExpoImageProcessor';
import { createAppStateLifecycle } from './lifecycle/createAppStateLifecycle';
import { createExpoLocaleProvider } from './localeProvider/createExpoLocaleProvider';
import { createExpoNotifications } from './notifications/createExpoNotifications';
import { createExpoPdfRenderer } from './pdfRenderer/createExpoPdfRenderer';
import { createExpoPermissions } from './permissions/createExpoPermissions';
import { createExpoRecognizer } from './recognizer/createExpoRecognizer';
import { createExpoSecureStorage } from './secureStorage/createExpoSecureStorage';
import { createExpoSharing } from './sharing/createExpoSharing';
import { createExpoSqlite } from './sqlite/createExpoSqlite';
import { createNativeSystemUi } from './systemUi/createNativeSystemUi';
import { createNativeWatchBridge } from './watchBridge/createNativeWatchBridge';

export function createDeviceAdapters(): DeviceAdapters {
  const { version = '', extra } = Constants.expoConfig ?? {};
  return {
    buildConfiguration: {
      appVersion: version,
      defaultSyncServerUrl: extra?.syncServerUrl ?? '',
      isDevelopmentBuild: __DEV__,
    },
    camera: { Preview: ExpoCameraPreview },
    clock: { getCurrentTime: Date.now },
    crashReporter: createSentryCrashReporter(extra?.sentryDsn ?? ''),
    cryptography: createExpoCryptography(),
    dateTimePicker: createNativeDateTimePicker(),
    filePicker: createExpoFilePicker(),
    fileStorage: createExpoFileStorage(),
    haptics: createExpoHaptics(),
    imageProcessor: createExpoImageProcessor(),
    lifecycle: createAppStateLifecycle(),
    localeProvider: createExpoLocaleProvider(),
    notifications: createExpoNotifications(),
    pdfRenderer: createExpoPdfRenderer(),
    permissions: createExpoPermissions(),
    recognizer: createExpoRecognizer(),
    secureStorage: createExpoSecureStorage(),
    sharing: createExpoSharing(),
    sqlite: createExpoSqlite(),
    systemUi: createNativeSystemUi(),
    watchBridge: createNativeWatchBridge(),
  };
}
