import { findPendingReceipt } from '../../infrastructure/database/repositories/receiptRepository';
import type { BackgroundTask } from '../BackgroundTask';
import type { ServiceContext } from '../ServiceContext';
import { createSerialRunner } from '../createSerialRunner';
import { recognizeReceipt } from './recognizeReceipt';

async function recognizePendingReceipts(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const receipt = await context.database.read(findPendingReceipt);
    if (!receipt || signal.aborted) {
      return;
    }
    await recognizeReceipt(context, receipt, signal);
  }
}

/** Returns a function that stops the processing. */
function startProcessing(context: ServiceContext): () => void {
  const controller = new AbortController();
  // After a failed write the receipt stays pending until the next change or launch.
  const { requestRun } = createSerialRunner(
    () => recognizePendingReceipts(context, controller.signal),
    context.adapters.crashReporter.captureError,
  );

  // A write waits for its listeners, so this one must not wait for the run.
  const removeListener = context.database.addChangeListener((topics) => {
    if (topics.includes('receipt') || topics.includes('monthArchive')) {
      requestRun();
    }
  });
  requestRun();

  return () => {
    removeListener();
    controller.abort();
  };
}

/** Recognises `pending` receipts one at a time: at start, and whenever a receipt changes. */
export function createRecognitionQueue(context: ServiceContext): BackgroundTask {
  let stopProcessing: (() => void) | null = null;
  return {
    start() {
      stopProcessing ??= startProcessing(context);
    },
    async stop() {
      stopProcessing?.();
      stopProcessing = null;
      // Database access is serialised, so this read ends after a write that was already queued.
      await context.database.read(async () => undefined);
    },
  };
}
