import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import ReceiptEdit from 'iconsax-react-nativejs/dist/cjs/ReceiptEdit';
import type { ReactNode } from 'react';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { MAX_FILES_PER_IMPORT } from '../../domain/limits';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { pickReceiptFiles, type ImportSource } from '../../services/receipts/pickReceiptFiles';
import { useReceiptImport } from './useReceiptImport';

interface ReceiptImporterProps {
  month: IsoMonth;
  isSheetOpen: boolean;
  onSheetClose: () => void;
}

/** The sheet that offers each source of a receipt, and the dialogs of the import that follows. */
export function ReceiptImporter({
  month,
  isSheetOpen,
  onSheetClose,
}: ReceiptImporterProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const pickFiles = useService(pickReceiptFiles);
  const { startImport, importDialog } = useReceiptImport();

  async function handlePick(source: ImportSource): Promise<void> {
    onSheetClose();
    const result = await pickFiles(month, source);
    if (result.isSuccess && result.value) {
      await startImport(result.value);
    }
  }

  function handleNewExpense(): void {
    onSheetClose();
    navigation.navigate('NewExpense', { month });
  }

  return (
    <>
      <Sheet isOpen={isSheetOpen} title={t('receipts.import.title')} onClose={onSheetClose}>
        <DividedList>
          <ListRow
            icon={Gallery}
            title={t('receipts.import.photos')}
            subtitle={t('receipts.import.photosHint', { max: MAX_FILES_PER_IMPORT })}
            onPress={() => handlePick('photos')}
          />
          <ListRow
            icon={FolderOpen}
            title={t('receipts.import.files')}
            subtitle={t('receipts.import.filesHint')}
            onPress={() => handlePick('files')}
          />
          <ListRow
            icon={ReceiptEdit}
            title={t('receipts.import.expense')}
            subtitle={t('receipts.import.expenseHint')}
            onPress={handleNewExpense}
          />
        </DividedList>
      </Sheet>
      {importDialog}
    </>
  );
}
