import type { BrowserAdapters } from '../adapters/browser/createBrowserAdapters';
import type { SyncFault } from '../sync/SyncFault';

/**
 * `empty` is a new installation, and `onboarded` is the same after onboarding. `conflicts` is
 * `sample` after a second device's offline edits.
 */
export const DATA_SETS = ['empty', 'onboarded', 'sample', 'conflicts'] as const;

export type DataSet = (typeof DATA_SETS)[number];

/** Opening the preview with `?data=<DataSet>` replaces its data before the app starts. */
export const DATA_SET_PARAMETER = 'data';

/** Controls the simulated phone. The panel, the e2e tests and the scripts all use it. */
export interface PreviewApi {
  adapters: BrowserAdapters;
  /** Reloads the page. */
  loadDataSet(dataSet: DataSet): void;
  setSyncFault(fault: SyncFault): Promise<void>;
  /** Returns the `data:` URL of a JPEG. */
  drawReceiptImage(lines: string[]): string;
}

declare global {
  interface Window {
    /** Defined once the requested data set is stored. */
    mensioPreview: PreviewApi;
  }
}
