import { createFakeLifecycle } from '../../../dev/adapters/createFakeLifecycle';
import { createFakeNotifications } from '../../../dev/adapters/createFakeNotifications';
import { createFakeWatchBridge } from '../../../dev/adapters/createFakeWatchBridge';
import type {
  BuildConfiguration,
  DeviceAdapters,
} from '../../../src/infrastructure/device/DeviceAdapters';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeFilePicker } from './createFakeFilePicker';
import { createFakeImageProcessor } from './createFakeImageProcessor';
import { createFakeLocaleProvider } from './createFakeLocaleProvider';
import { createFakePermissions } from './createFakePermissions';
import { createFakeRecognizer } from './createFakeRecognizer';
import { createMemoryFileStorage } from './createMemoryFileStorage';
import { createMemorySecureStorage } from './createMemorySecureStorage';
import { createNodeCryptography } from './createNodeCryptography';
import { createRecordingAdapters } from './createRecordingAdapters';
import { createSqlJsSqlite } from './createSqlJsSqlite';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/**
 * Returns the adapters of one simulated phone. They import neither React Native nor Jest, so they
 * also run in plain Node. A test forces a failure by replacing a method, with `jest.spyOn`.
 */
export function createFakeAdapters() {
  const fileStorage = createMemoryFileStorage();
  const buildConfiguration: BuildConfiguration = {
    appVersion: '1.0.0',
    defaultSyncServerUrl: '',
    isDevelopmentBuild: true,
  };
  return {
    ...createRecordingAdapters(fileStorage),
    buildConfiguration,
    camera: createFakeCamera(fileStorage),
    clock: createFakeClock(),
    cryptography: createNodeCryptography(),
    dateTimePicker: createFakeDateTimePicker(),
    filePicker: createFakeFilePicker(fileStorage),
    fileStorage,
    haptics: { playFeedback: () => undefined },
    imageProcessor: createFakeImageProcessor(fileStorage),
    lifecycle: createFakeLifecycle(),
    localeProvider: createFakeLocaleProvider(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    recognizer: createFakeRecognizer(fileStorage),
    secureStorage: createMemorySecureStorage(),
    sqlite: createSqlJsSqlite(fileStorage.files),
    watchBridge: createFakeWatchBridge(),
  } satisfies DeviceAdapters;
}
