import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useService } from '../../hooks/useService';
import { recoverPickedPhotos } from '../../services/receipts/pickReceiptFiles';
import { useReceiptImport } from './useReceiptImport';

/** Finishes, on mount, an import during which Android destroyed the app behind the photo picker. */
export function PendingPhotoImport(): ReactNode {
  const recoverPhotos = useService(recoverPickedPhotos);
  const { startImport, importDialog } = useReceiptImport();

  const resumeImport = useEffectEvent(async () => {
    const result = await recoverPhotos();
    if (result.isSuccess && result.value) {
      await startImport(result.value);
    }
  });
  useEffect(() => void resumeImport(), []);

  return importDialog;
}
