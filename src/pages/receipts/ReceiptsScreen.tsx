import type { FlashListRef } from '@shopify/flash-list';
import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import GalleryImport from 'iconsax-react-nativejs/dist/cjs/GalleryImport';
import Scan from 'iconsax-react-nativejs/dist/cjs/Scan';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { ArchivedMonthBanner } from '../../components/ArchivedMonthBanner';
import { Button } from '../../components/Button';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Header } from '../../components/screen/Header';
import { MonthSwitcher } from '../../components/screen/MonthSwitcher';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useIsActionRowTight } from '../../components/screen/useIsActionRowTight';
import type { Receipt } from '../../domain/receipt/Receipt';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import { usePermission } from '../../hooks/usePermission';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useMonthReceiptsQuery } from '../../redux/queries/receiptQueries';
import { ReceiptImporter } from './ReceiptImporter';
import { ReceiptList } from './ReceiptList';

export function ReceiptsScreen(): ReactNode {
  const { t, formatMonth } = useLocalization();
  const navigation = useAppNavigation();
  const month = useSelectedMonth();
  const isArchived = useIsMonthArchived(month);
  const monthReceipts = useDeferredValue(getQueryData(useMonthReceiptsQuery(month)));
  const cameraPermission = usePermission('camera');
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);
  const isActionRowTight = useIsActionRowTight([
    t('receipts.actions.import'),
    t('receipts.actions.scan'),
  ]);
  const listRef = useRef<FlashListRef<Receipt>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [monthReceipts?.month]);

  async function handleScan(): Promise<void> {
    if (await cameraPermission.requestPermission()) {
      navigation.navigate('ReceiptScanner', { month });
    } else {
      listRef.current?.scrollToTop({ animated: true });
    }
  }

  const permissionBanner = cameraPermission.status === 'denied' && (
    <PermissionBanner
      icon={CameraSlash}
      title={t('receipts.permission.title')}
      message={t('receipts.permission.message')}
    />
  );
  const actions = (
    <>
      <Button
        label={t('receipts.actions.import')}
        icon={GalleryImport}
        isIconOnly={isActionRowTight}
        onPress={() => setIsImportSheetOpen(true)}
      />
      <Button
        label={t('receipts.actions.scan')}
        icon={Scan}
        variant="primary"
        onPress={handleScan}
      />
    </>
  );
  return (
    <>
      <ScreenFrame
        header={
          <Header
            title={t('common.tabs.Receipts')}
            subtitle={capitalizeFirstLetter(formatMonth(month, 'withYear'))}
          >
            <MonthSwitcher />
          </Header>
        }
        footer={!isArchived && actions}
        isLoading={!monthReceipts}
        isStale={monthReceipts?.month !== month}
        renderContent={({ contentStyle, onScroll }) =>
          monthReceipts && (
            <ReceiptList
              {...monthReceipts}
              listRef={listRef}
              banner={isArchived ? <ArchivedMonthBanner month={month} /> : permissionBanner}
              contentStyle={contentStyle}
              onScroll={onScroll}
            />
          )
        }
      />
      <ReceiptImporter
        month={month}
        isSheetOpen={isImportSheetOpen}
        onSheetClose={() => setIsImportSheetOpen(false)}
      />
    </>
  );
}
