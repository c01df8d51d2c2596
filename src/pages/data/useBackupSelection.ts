import { useEffect, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useProgress, type RunningOperation } from '../../hooks/useProgress';
import { useService } from '../../hooks/useService';
import type { LocalizedError } from '../../services/LocalizedError';
import { CancellationError, type ProgressOptions } from '../../services/Progress';
import type { ServiceContext } from '../../services/ServiceContext';
import { inspectBackup, type BackupSummary } from '../../services/backup/inspectBackup';
import { pickBackupFile } from '../../services/backup/pickBackupFile';
import { discardFile } from '../../services/files/discardFile';
import { toLocalizedError } from '../../services/toLocalizedError';

type Selection =
  | { status: 'none' }
  | { status: 'rejected'; error: LocalizedError }
  | { status: 'verified'; uri: string; summary: BackupSummary };

interface BackupSelection {
  selection: Selection;
  runningInspection: RunningOperation | null;
  selectFile: () => Promise<void>;
}

async function inspectPickedFile(
  context: ServiceContext,
  uri: string,
  options: ProgressOptions,
): Promise<Selection> {
  try {
    return { status: 'verified', uri, summary: await inspectBackup(context, uri, options) };
  } catch (error) {
    await discardFile(context.adapters, uri);
    if (error instanceof CancellationError) {
      return { status: 'none' };
    }
    return { status: 'rejected', error: toLocalizedError(error, context.adapters.crashReporter) };
  }
}

export function useBackupSelection(): BackupSelection {
  const adapters = useAdapters();
  const pickFile = useService(pickBackupFile);
  const inspectFile = useService(inspectPickedFile);
  const { runningOperation, trackProgress } = useProgress();
  const [selection, setSelection] = useState<Selection>({ status: 'none' });

  // The picker's temporary copy is as large as all receipts together.
  useEffect(() => {
    if (selection.status === 'verified') {
      return () => void discardFile(adapters, selection.uri);
    }
  }, [adapters, selection]);

  async function selectFile(): Promise<void> {
    const pickResult = await pickFile();
    if (!pickResult.isSuccess || !pickResult.value) {
      return;
    }
    const { uri } = pickResult.value;
    const result = await trackProgress((options) => inspectFile(uri, options));
    if (result.isSuccess) {
      setSelection(result.value);
    }
  }

  return { selection, runningInspection: runningOperation, selectFile };
}
