import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactNode } from 'react';
import { Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function NewExpenseButton({ month }: { month: IsoMonth }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Row justify="center">
      <TextButton
        icon={Add}
        label={t('receipts.import.expense')}
        onPress={() => navigation.navigate('NewExpense', { month })}
      />
    </Row>
  );
}
