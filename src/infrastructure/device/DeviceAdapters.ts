import type { Camera } from './camera/Camera';
import type { Clock } from './clock/Clock';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { Cryptography } from './cryptography/Cryptography';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { FilePicker } from './filePicker/FilePicker';
import type { FileStorage } from './fileStorage/FileStorage';
import type { Haptics } from './haptics/Haptics';
import type { ImageProcessor } from './imageProcessor/ImageProcessor';
import type { Lifecycle } from './lifecycle/Lifecycle';
import type { LocaleProvider } from './localeProvider/LocaleProvider';
import type { Notifications } from './notifications/Notifications';
import type { PdfRenderer } from './pdfRenderer/PdfRenderer';
import type { Permissions } from './permissions/Permissions';
import type { Recognizer } from './recognizer/Recognizer';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { Sharing } from './sharing/Sharing';
import type { Sqlite } from './sqlite/Sqlite';
import type { SystemUi } from './systemUi/SystemUi';
import type { WatchBridge } from './watchBridge/WatchBridge';

export interface BuildConfiguration {
  appVersion: string;
  /** Empty when the build names no sync server. */
  defaultSyncServerUrl: string;
  /** A development build may use a sync server without HTTPS. */
  isDevelopmentBuild: boolean;
}

/** Everything that only a phone can do. The entry point passes one implementation to `App`. */
export interface DeviceAdapters {
  buildConfiguration: BuildConfiguration;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  dateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  lifecycle: Lifecycle;
  localeProvider: LocaleProvider;
  notifications: Notifications;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  recognizer: Recognizer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  sqlite: Sqlite;
  systemUi: SystemUi;
  watchBridge: WatchBridge;
}
