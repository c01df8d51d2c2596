import type { AppDriver } from '../createAppDriver';
import { captureArchives } from './captureArchives';
import { captureCatalog } from './captureCatalog';
import { captureConflicts } from './captureConflicts';
import { captureData } from './captureData';
import { captureDay } from './captureDay';
import { captureEmptyStates } from './captureEmptyStates';
import { captureExport } from './captureExport';
import { captureFailures } from './captureFailures';
import { captureImport } from './captureImport';
import { captureLoadingStates } from './captureLoadingStates';
import { captureLongContent } from './captureLongContent';
import { captureMonth } from './captureMonth';
import { captureOnboarding } from './captureOnboarding';
import { capturePreview } from './capturePreview';
import { captureProgressDialogs } from './captureProgressDialogs';
import { captureRates } from './captureRates';
import { captureReceipts } from './captureReceipts';
import { captureSettings } from './captureSettings';
import { captureSync } from './captureSync';
import { captureSyncRecovery } from './captureSyncRecovery';

export type Scenario = (app: AppDriver) => Promise<void>;

/** Each key is a value of `--only` and the prefix of that scenario's file names. */
export const SCENARIOS: Record<string, Scenario> = {
  long: captureLongContent,
  rates: captureRates,
  catalog: captureCatalog,
  empty: captureEmptyStates,
  archives: captureArchives,
  sync: captureSync,
  import: captureImport,
  receipts: captureReceipts,
  month: captureMonth,
  day: captureDay,
  settings: captureSettings,
  preview: capturePreview,
  data: captureData,
  export: captureExport,
  recovery: captureSyncRecovery,
  progress: captureProgressDialogs,
  conflicts: captureConflicts,
  loading: captureLoadingStates,
  onboarding: captureOnboarding,
  failure: captureFailures,
};
