import RotateRight from 'iconsax-react-nativejs/dist/cjs/RotateRight';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import type { Receipt } from '../../domain/receipt/Receipt';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { rotateReceipt } from '../../services/receipts/rotateReceipt';

export function RotateButton({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLocalization();
  const rotatePhoto = useService(rotateReceipt);
  if (useIsMonthArchived(receipt.month)) {
    return null;
  }
  return (
    <IconButton
      icon={RotateRight}
      label={t('receipts.file.rotate')}
      onPress={() => rotatePhoto(receipt.id)}
    />
  );
}
