import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Header } from '../../components/screen/Header';
import { MonthSwitcher } from '../../components/screen/MonthSwitcher';
import { useLocalization } from '../../hooks/useLocalization';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReportScreen } from './ReportScreen';

export function PreviewScreen(): ReactNode {
  const { t, formatMonth } = useLocalization();
  const navigation = useAppNavigation();
  const month = useSelectedMonth();
  return (
    <ReportScreen
      month={month}
      header={
        <Header
          title={t('common.tabs.Preview')}
          subtitle={capitalizeFirstLetter(formatMonth(month, 'withYear'))}
        >
          <IconButton
            icon={FolderOpen}
            label={t('archives.title')}
            onPress={() => navigation.navigate('Archives')}
          />
          <MonthSwitcher />
        </Header>
      }
    />
  );
}
