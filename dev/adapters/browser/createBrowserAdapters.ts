import Constants from 'expo-constants';
import { toIsoDate } from '../../../src/domain/calendar/IsoDate';
import type { DeviceAdapters } from '../../../src/infrastructure/device/DeviceAdapters';
import { createExpoCryptography } from '../../../src/infrastructure/device/cryptography/createExpoCryptography';
import { createExpoFilePicker } from '../../../src/infrastructure/device/filePicker/createExpoFilePicker';
import { createExpoLocaleProvider } from '../../../src/infrastructure/device/localeProvider/createExpoLocaleProvider';
import { drawPurchaseReceipt } from '../../sampleData/drawPurchaseReceipt';
import { UNSCANNED_PURCHASE } from '../../sampleData/samplePurchases';
import { createFakeLifecycle, type FakeLifecycle } from '../createFakeLifecycle';
import { createFakeNotifications, type FakeNotifications } from '../createFakeNotifications';
import { createFakeWatchBridge, type FakeWatchBridge } from '../createFakeWatchBridge';
import { DateTimeInput } from './DateTimeInput';
import { createBrowserImageProcessor } from './createBrowserImageProcessor';
import { createBrowserPdfRenderer } from './createBrowserPdfRenderer';
import { createBrowserPermissions, type BrowserPermissions } from './createBrowserPermissions';
import { createBrowserRecognizer } from './createBrowserRecognizer';
import { createBrowserSqlite } from './createBrowserSqlite';
import { createDownloadSharing } from './createDownloadSharing';
import { createIndexedDbFileStorage } from './createIndexedDbFileStorage';
import { createSimulatedCamera, type SimulatedCamera } from './createSimulatedCamera';
import { getServiceUrl } from './getServiceUrl';

export interface BrowserAdapters extends DeviceAdapters {
  camera: SimulatedCamera;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
  permissions: BrowserPermissions;
  watchBridge: FakeWatchBridge;
}

/** Keeps each production adapter that works in a browser and replaces the others. */
export function createBrowserAdapters(): BrowserAdapters {
  const fileStorage = createIndexedDbFileStorage();
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.emitEvent(document.hidden ? 'background' : 'foreground'),
  );

  return {
    buildConfiguration: {
      appVersion: Constants.expoConfig?.version ?? '',
      defaultSyncServerUrl: getServiceUrl('sync'),
      isDevelopmentBuild: true,
    },
    camera: createSimulatedCamera(() =>
      drawPurchaseReceipt(UNSCANNED_PURCHASE, toIsoDate(Date.now())),
    ),
    clock: { getCurrentTime: () => Date.now() },
    crashReporter: { captureError: (error) => console.error(error) },
    cryptography: createExpoCryptography(),
    dateTimePicker: { presentation: 'inline', Picker: DateTimeInput },
    filePicker: createExpoFilePicker(),
    fileStorage,
    haptics: { playFeedback: () => undefined },
    imageProcessor: createBrowserImageProcessor(fileStorage),
    lifecycle,
    localeProvider: createExpoLocaleProvider(),
    notifications: createFakeNotifications(),
    pdfRenderer: createBrowserPdfRenderer(fileStorage),
    permissions: createBrowserPermissions(lifecycle),
    recognizer: createBrowserRecognizer(fileStorage),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    sharing: createDownloadSharing(fileStorage),
    sqlite: createBrowserSqlite(fileStorage),
    systemUi: { setAppearance: () => undefined },
    watchBridge: createFakeWatchBridge(),
  };
}
